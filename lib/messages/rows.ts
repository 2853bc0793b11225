import { isSameDay } from 'date-fns/isSameDay';
import { MINUTE } from '../time';
import type { Draft } from '../compose/types';
import type { Author } from '../post/types';
import type { History, Message } from './types';

/** Messages from one person this close together read as one turn, with one name and one time. */
const TURN_GAP_MS = 5 * MINUTE;

export interface MessageRow {
  kind: 'message';
  id: string;
  message: Message;
  sender: Author | null;
  startsDay: boolean;
  startsTurn: boolean;
  endsTurn: boolean;
}

export type ConversationRow = MessageRow | { kind: 'unsent'; id: string; draft: Draft };

const continues = (earlier?: Message, later?: Message) =>
  earlier &&
  later &&
  earlier.senderId === later.senderId &&
  later.createdAt - earlier.createdAt < TURN_GAP_MS &&
  isSameDay(earlier.createdAt, later.createdAt);

/** Days are the device's own. What has not been sent yet comes last. */
export function conversationRows(
  { messages, senders }: Pick<History, 'messages' | 'senders'>,
  unsent: readonly Draft[],
): ConversationRow[] {
  const sent = messages.map((message, index): MessageRow => {
    const previous = messages[index - 1];
    return {
      kind: 'message',
      id: message.id,
      message,
      sender: senders.find((person) => person.id === message.senderId) ?? null,
      startsDay: !previous || !isSameDay(previous.createdAt, message.createdAt),
      startsTurn: !continues(previous, message),
      endsTurn: !continues(message, messages[index + 1]),
    };
  });
  return [...sent, ...unsent.map((draft) => ({ kind: 'unsent' as const, id: draft.id, draft }))];
}

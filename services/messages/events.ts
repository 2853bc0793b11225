import type { Transaction } from '@/db/database';
import { putCorrespondents, putMessages } from '@/db/messages/write';
import { normalConversationId } from '@/lib/messages/conversationId';
import type { MessageEvent } from '../network/messages';

const peopleIn = (event: MessageEvent) =>
  [event.sender, ...event.participants].filter((person) => person.id);

export async function storeEvents(tx: Transaction, userId: string, page: readonly MessageEvent[]) {
  if (page.length === 0) return;
  const events = page.map((event) => ({
    ...event,
    conversationId: normalConversationId(event.conversationId),
    senderId: event.sender.id,
  }));
  const sightings = events.flatMap((event) =>
    peopleIn(event).map(({ id }) => ({
      conversationId: event.conversationId,
      userId: id,
      present: !(event.kind === 'leave' && event.participants.some((person) => person.id === id)),
      at: event.createdAt,
    })),
  );
  const messages = events.filter((event) => event.kind === 'message');
  // A participant who came without a name is left for `nameParticipants`.
  const described = events.flatMap((event) =>
    peopleIn(event).filter((person) => person.handle || person === event.sender),
  );
  await putCorrespondents(tx, described);
  await putMessages(tx, userId, messages, sightings);
}

import { compareIds } from '../../../lib/post/ids';
import { addUser, LOGINS } from './logins';
import { addMedia, mediaOf, type NewMedia } from './media';
import { idOf, newId } from './state';
import { appendLinks, newShortUrl, shortenLinks } from './text';
import type { Message, UserRef, World } from './types';
import { findUser } from './users';

export interface NewMessage {
  /** An unknown handle becomes an account. */
  from: UserRef;
  /** The full-access login, unless this or `conversationId` says otherwise. */
  to?: UserRef;
  conversationId?: string;
  type?: Message['type'];
  text?: string;
  photo?: boolean | NewMedia;
  mediaIds?: string[];
  at?: number;
}

const memberId = (world: World, ref: UserRef) =>
  (findUser(world, ref) ?? addUser(world, { handle: idOf(ref) })).id;

export const pairId = (a: string, b: string) => [a, b].sort(compareIds).join('-');

function openPair(world: World, a: string, b: string) {
  world.conversations.set(pairId(a, b), [a, b]);
  return pairId(a, b);
}

export function addMessage(world: World, input: NewMessage): Message {
  const { to = LOGINS.full.handle, type = 'MessageCreate', at = world.now(), photo } = input;
  const senderId = memberId(world, input.from);
  const id = newId(world, at);
  const media = photo
    ? [addMedia(world, photo === true ? {} : photo)]
    : mediaOf(world, { mediaIds: input.mediaIds ?? [] });
  for (const item of media) item.messageId = id;
  const added = media.map((item) => ({
    short: newShortUrl(world),
    expanded: `https://x.com/messages/media/${id}`,
    mediaKey: item.key,
  }));
  const message: Message = {
    id,
    type,
    conversationId: input.conversationId ?? openPair(world, senderId, memberId(world, to)),
    senderId,
    createdAt: at,
    ...appendLinks(shortenLinks(world, input.text ?? ''), added),
    mediaIds: media.map((item) => item.id),
    participantIds: type === 'MessageCreate' ? undefined : [senderId],
  };
  world.messages.push(message);
  return message;
}

/** Starts a group, which its first member invites the others to, and returns its id. */
export function addGroup(world: World, members: [UserRef, ...UserRef[]], at = world.now()) {
  const conversationId = newId(world, at);
  const ids = members.map((member) => memberId(world, member));
  world.conversations.set(conversationId, ids);
  const event = addMessage(world, {
    from: members[0],
    conversationId,
    type: 'ParticipantsJoin',
    at,
  });
  event.participantIds = ids.slice(1);
  return conversationId;
}

import { and, eq, lt, sql } from 'drizzle-orm';
import { rosterAfter, type Roster, type Sighting } from '@/lib/messages/roster';
import type { Message } from '@/lib/messages/types';
import type { Author } from '@/lib/post/types';
import { insertMany, isAmong } from '../bulk';
import type { Transaction } from '../database';
import { conversations, correspondents, messages } from '../schema/messages';
import { inboxCursor, NO_CURSOR } from './cursor';

export async function putCorrespondents(tx: Transaction, people: readonly Author[]) {
  await insertMany(tx, correspondents, people, ['handle', 'name', 'avatarUrl']);
  tx.announce('conversation');
}

/** Stores messages read from the network, and who was seen in their conversations. */
export async function putMessages(
  tx: Transaction,
  userId: string,
  list: readonly Message[],
  sightings: readonly Sighting[],
) {
  await insertMany(tx, messages, list, ['text', 'entities', 'media', 'createdAt']);
  await recount(tx, userId, await putSightings(tx, userId, sightings));
}

/** Stores a message that the outbox sent. The network's own copy of it always wins. */
export async function putSentMessage(tx: Transaction, message: Message) {
  const { conversationId, senderId: userId, createdAt: at } = message;
  await insertMany(tx, messages, [{ ...message, sentHere: true }], ['sentHere']);
  await putMessages(tx, userId, [], [{ conversationId, userId, at, present: true }]);
}

export async function markRead(tx: Transaction, userId: string, id: string, upTo: number) {
  await tx
    .update(conversations)
    .set({ readUpTo: upTo })
    .where(and(eq(conversations.id, id), lt(conversations.readUpTo, upTo)));
  await recount(tx, userId, [id]);
}

/** Forgets what was read from the network. Unsent messages stay in the outbox. */
export async function clearMessages(tx: Transaction) {
  for (const table of [messages, conversations, correspondents]) await tx.delete(table);
  await inboxCursor.write(tx, NO_CURSOR);
  tx.announce('conversation');
}

/** Returns the ids of the conversations concerned. */
async function putSightings(tx: Transaction, userId: string, sightings: readonly Sighting[]) {
  const ids = [...new Set(sightings.map((sighting) => sighting.conversationId))];
  const known = await tx.select().from(conversations).where(isAmong(conversations.id, ids));
  const rosters = new Map<string, Roster>(known.map((row) => [row.id, row]));
  for (const sighting of sightings) {
    const id = sighting.conversationId;
    rosters.set(id, rosterAfter(rosters.get(id), sighting, userId));
  }
  const rows = [...rosters].map(([id, roster]) => ({ id, ...roster }));
  await insertMany(tx, conversations, rows, ['participantIds', 'seenAt']);
  return ids;
}

/**
 * An answer written on another device shows that the user had read that far. One that left this
 * outbox does not: it may have waited offline while more arrived.
 */
async function recount(tx: Transaction, userId: string, ids: readonly string[]) {
  const within = sql`from ${messages} where conversationId = ${conversations.id}`;
  const answeredAt = sql`(select createdAt ${within} and senderId = ${userId} and not sentHere
                          order by createdAt desc limit 1)`;
  await tx.run(sql`
    update ${conversations} set
      (lastMessageId, lastMessageAt) =
        (select id, createdAt ${within} order by createdAt desc, id desc limit 1),
      unreadCount = (select count(*) ${within} and senderId != ${userId}
                     and createdAt > max(readUpTo, coalesce(${answeredAt}, 0)))
    where ${isAmong(conversations.id, ids)}`);
  tx.announce('conversation');
}

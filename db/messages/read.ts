import { and, desc, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { partnerIn } from '@/lib/messages/conversationId';
import type { Conversation, History, Message } from '@/lib/messages/types';
import { isAmong } from '../bulk';
import type { Reader } from '../database';
import { conversations, correspondents, messages } from '../schema/messages';

/** Loads people once, and returns a way to pick any of them in order. */
async function directoryOf(reader: Reader, everyone: readonly string[]) {
  const rows = await reader
    .select()
    .from(correspondents)
    .where(isAmong(correspondents.id, everyone));
  const byId = new Map(rows.map((person) => [person.id, person]));
  return (ids: readonly string[]) => ids.flatMap((id) => byId.get(id) ?? []);
}

export async function listConversations(reader: Reader, limit: number): Promise<Conversation[]> {
  const { id, participantIds, unreadCount } = getTableColumns(conversations);
  const rows = await reader
    .select({ id, participantIds, unreadCount, lastMessage: messages })
    .from(conversations)
    .innerJoin(messages, eq(messages.id, conversations.lastMessageId))
    .where(gt(conversations.lastMessageAt, 0))
    .orderBy(desc(conversations.lastMessageAt), desc(conversations.lastMessageId))
    .limit(limit);
  const pick = await directoryOf(
    reader,
    rows.flatMap((row) => row.participantIds),
  );
  return rows.map(({ participantIds, ...row }) => ({ ...row, people: pick(participantIds) }));
}

/** The latest messages of a conversation, which need not have begun yet. */
export async function readHistory(
  reader: Reader,
  { id, userId, limit }: { id: string; userId: string; limit: number },
): Promise<History> {
  const [conversation] = await reader.select().from(conversations).where(eq(conversations.id, id));
  const latest = await reader
    .select()
    .from(messages)
    .where(eq(messages.conversationId, id))
    .orderBy(desc(messages.createdAt), desc(messages.id))
    .limit(limit);
  const partnerId = partnerIn(id, userId);
  const participantIds = partnerId ? [partnerId] : (conversation?.participantIds ?? []);
  const senderIds = [...new Set(latest.map((message) => message.senderId))];
  const pick = await directoryOf(reader, [...participantIds, ...senderIds]);
  return {
    people: pick(participantIds),
    senders: pick(senderIds),
    messages: latest.reverse(),
    unreadCount: conversation?.unreadCount ?? 0,
  };
}

/** The user's messages that no draft of this device is known to account for. */
export const unclaimedMessages = (
  reader: Reader,
  { conversationId, senderId }: Pick<Message, 'conversationId' | 'senderId'>,
): Promise<Message[]> =>
  reader
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        eq(messages.senderId, senderId),
        eq(messages.sentHere, false),
      ),
    );

/** Participants who have not written yet, so that no event has named them. */
export async function unnamedParticipants(reader: Reader): Promise<string[]> {
  const rows = await reader.values<[string]>(sql`
    select distinct value from ${conversations}, json_each(${conversations.participantIds})
    where value not in (select id from ${correspondents})`);
  return rows.map(([id]) => id);
}

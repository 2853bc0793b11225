import { gt, sql } from 'drizzle-orm';
import type { Reader } from '../database';
import { conversations } from '../schema/messages';

export async function countUnreadMessages(reader: Reader): Promise<number> {
  const [row] = await reader
    .select({ total: sql<number | null>`sum(${conversations.unreadCount})` })
    .from(conversations)
    .where(gt(conversations.unreadCount, 0));
  return row?.total ?? 0;
}

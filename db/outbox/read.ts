import { and, desc, eq, gt, isNull } from 'drizzle-orm';
import type { Target } from '@/lib/compose/draft';
import type { Draft } from '@/lib/compose/types';
import type { Reader } from '../database';
import { drafts } from '../schema/compose';

export async function findDraft(reader: Reader, id: string): Promise<Draft | null> {
  const [draft] = await reader.select().from(drafts).where(eq(drafts.id, id));
  return draft ?? null;
}

export const listDrafts = (reader: Reader): Promise<Draft[]> =>
  reader.select().from(drafts).orderBy(desc(drafts.updatedAt));

/** Drafts on which Post or Send was pressed, in that order. */
export const listSubmitted = (reader: Reader): Promise<Draft[]> =>
  reader.select().from(drafts).where(gt(drafts.queuedAt, 0)).orderBy(drafts.queuedAt);

/** The reply or message that the user was last writing there. */
export async function findUnfinished(
  reader: Reader,
  { replyToId, conversationId }: Target,
): Promise<Draft | null> {
  const there = replyToId
    ? eq(drafts.replyToId, replyToId)
    : conversationId && eq(drafts.conversationId, conversationId);
  if (!there) return null;
  const [draft] = await reader
    .select()
    .from(drafts)
    .where(and(isNull(drafts.queuedAt), there))
    .orderBy(desc(drafts.updatedAt))
    .limit(1);
  return draft ?? null;
}

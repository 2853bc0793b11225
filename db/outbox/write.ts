import { eq, max, ne } from 'drizzle-orm';
import type { Draft, DraftContent } from '@/lib/compose/types';
import type { Transaction } from '../database';
import { drafts } from '../schema/compose';

/** Announced for a keystroke, so that only the views that show unsent text read again. */
export const TYPING = { type: 'draft', id: 'typing' } as const;

/** Stores what the user wrote, out of the queue. A draft that is being sent is left alone. */
export async function putDraft(tx: Transaction, content: DraftContent, now: number) {
  const { id, conversationId, replyToId, text, photos, location } = content;
  const state = { status: 'draft', queuedAt: null, failure: null, updatedAt: now } as const;
  const set = { text, photos, location, ...state };
  await tx
    .insert(drafts)
    .values({ id, conversationId, replyToId, ...set })
    .onConflictDoUpdate({ target: drafts.id, set, setWhere: ne(drafts.status, 'sending') });
  tx.announce(TYPING.type, [TYPING.id]);
}

export async function updateDraft(tx: Transaction, id: string, change: Partial<Draft>) {
  await tx.update(drafts).set(change).where(eq(drafts.id, id));
  tx.announce('draft');
}

/** Puts a draft last in the queue, even if the clock has gone back. */
export async function queueDraft(tx: Transaction, id: string, now: number) {
  const [last] = await tx.select({ at: max(drafts.queuedAt) }).from(drafts);
  const queuedAt = Math.max(now, (last?.at ?? 0) + 1);
  await updateDraft(tx, id, { status: 'draft', queuedAt, failure: null });
}

export async function deleteDraft(tx: Transaction, id: string) {
  await tx.delete(drafts).where(eq(drafts.id, id));
  tx.announce('draft');
}

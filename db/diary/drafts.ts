import { and, eq } from 'drizzle-orm';
import { insertMany, isAmong } from '../bulk';
import type { Reader, Transaction } from '../database';
import { noteDrafts } from '../schema/diary';

export type NoteDraft = typeof noteDrafts.$inferSelect;

export const draftsOf = (reader: Reader, entryId: string) =>
  reader.select().from(noteDrafts).where(eq(noteDrafts.entryId, entryId));

/** An empty draft is no draft. Nothing is announced: the field that wrote it has the text. */
export async function writeDraft(tx: Transaction, draft: NoteDraft) {
  if (draft.body) return insertMany(tx, noteDrafts, [draft], ['body']);
  await tx
    .delete(noteDrafts)
    .where(
      and(eq(noteDrafts.entryId, draft.entryId), eq(noteDrafts.annotationId, draft.annotationId)),
    );
}

export async function dropDrafts(tx: Transaction, entryIds: readonly string[]) {
  await tx.delete(noteDrafts).where(isAmong(noteDrafts.entryId, entryIds));
}

import { and, eq, sql } from 'drizzle-orm';
import { isAmong } from '../bulk';
import type { Transaction } from '../database';
import { annotatedEntries, annotations, entries } from '../schema/diary';

/**
 * Follows a change to these entries or their annotations, which sync may bring in either order.
 * `allNew` says that the entries have only just arrived, so that none is listed.
 */
export async function relistAnnotated(
  tx: Transaction,
  entryIds: readonly string[],
  { allNew = false } = {},
) {
  if (!allNew) await tx.delete(annotatedEntries).where(isAmong(annotatedEntries.entryId, entryIds));
  await tx.insert(annotatedEntries).select(
    tx
      .selectDistinct({
        entryId: entries.id,
        archivedAt: entries.archivedAt,
        postId: entries.postId,
      })
      .from(annotations)
      .crossJoin(entries)
      .where(
        and(
          isAmong(annotations.diaryEntryId, entryIds),
          eq(entries.id, annotations.diaryEntryId),
          sql`not ${annotations.deleted} and not ${entries.deleted}`,
        ),
      ),
  );
}

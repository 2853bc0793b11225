import { and, eq, exists, isNotNull, sql, type SQL } from 'drizzle-orm';
import { anniversariesOf } from '@/lib/diary/calendar';
import type { DiaryFilter } from '@/lib/diary/types';
import type { Reader } from '../database';
import { collectionItems } from '../schema/collections';
import { annotations, entries } from '../schema/diary';

/** A table of one date's earlier years, to be joined on `inSpan`. */
export const spansOf = (day: number) =>
  sql`json_each(${JSON.stringify(anniversariesOf(day))}) as span`;

export const inSpan = sql`${entries.archivedAt} >= span.value ->> 0 and ${entries.archivedAt} < span.value ->> 1`;

/** A filter as a test of one row of `entries`. */
export function passes(reader: Reader, filter: DiaryFilter): SQL | undefined {
  const one = () => reader.select({ one: sql`1` });
  switch (filter.kind) {
    case 'all':
      return undefined;
    case 'kept':
      return isNotNull(entries.keptAt);
    case 'notes':
      return exists(
        one()
          .from(annotations)
          .where(and(eq(annotations.diaryEntryId, entries.id), eq(annotations.deleted, false))),
      );
    case 'collection':
      return exists(
        one()
          .from(collectionItems)
          // The plus makes SQLite go by the post, and not through the whole collection.
          .where(
            sql`${collectionItems.postId} = ${entries.postId}
                and +${collectionItems.collectionId} = ${filter.id} and not ${collectionItems.deleted}`,
          ),
      );
    case 'anniversary':
      return exists(one().from(spansOf(filter.day)).where(inSpan));
  }
}

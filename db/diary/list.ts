import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { DiaryFilter } from '@/lib/diary/types';
import type { Reader } from '../database';
import { collectionItems } from '../schema/collections';
import { annotatedEntries, entries } from '../schema/diary';
import { inSpan, passes, spansOf } from './filters';

/** A place in a list. Lists run from the highest rank down, and a page starts after a place. */
export interface Place {
  rank: number;
  postId: string;
}

export interface PageRequest {
  filter: DiaryFilter;
  after: Place | null;
  limit: number;
}

const TOP: Place = { rank: Number.MAX_SAFE_INTEGER, postId: '' };

const isAfter = (rank: SQLiteColumn, postId: SQLiteColumn, place: Place | null) =>
  place ? sql`(${rank}, ${postId}) < (${place.rank}, ${place.postId})` : undefined;

// Unlike `deleted = 0`, this cannot tempt SQLite to walk the whole diary in order of time.
const isLive = sql`not ${entries.deleted}`;

/** Reaches a filter's entries by the index that holds only them. */
function within(reader: Reader, filter: DiaryFilter): SQL | undefined {
  if (filter.kind === 'anniversary')
    return sql`${entries.postId} in (
      select ${entries.postId} from ${spansOf(filter.day)} cross join ${entries}
      where ${entries.deleted} = 0 and ${inSpan})`;
  return and(eq(entries.deleted, false), passes(reader, filter));
}

/** Newest archived first; a collection lists what it took last first. */
export function listPlaces(
  reader: Reader,
  { filter, after, limit }: PageRequest,
): Promise<Place[]> {
  if (filter.kind === 'collection') {
    const { collectionId, deleted, addedAt, postId } = collectionItems;
    return reader
      .select({ rank: addedAt, postId })
      .from(collectionItems)
      .innerJoin(entries, and(eq(entries.postId, postId), isLive))
      .where(and(eq(collectionId, filter.id), eq(deleted, false), isAfter(addedAt, postId, after)))
      .orderBy(desc(addedAt), desc(postId))
      .limit(limit);
  }
  if (filter.kind === 'notes') {
    const { archivedAt, postId } = annotatedEntries;
    return reader
      .select({ rank: archivedAt, postId })
      .from(annotatedEntries)
      .where(isAfter(archivedAt, postId, after ?? TOP))
      .orderBy(desc(archivedAt), desc(postId))
      .limit(limit);
  }
  const { archivedAt, postId } = entries;
  return reader
    .select({ rank: archivedAt, postId })
    .from(entries)
    .where(and(within(reader, filter), isAfter(archivedAt, postId, after)))
    .orderBy(desc(archivedAt), desc(postId))
    .limit(limit);
}

export const countAnniversaries = (reader: Reader, day: number) =>
  reader.$count(entries, within(reader, { kind: 'anniversary', day }));

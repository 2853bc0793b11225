import { and, eq, sql } from 'drizzle-orm';
import type { Reader } from '../database';
import { passes } from '../diary/filters';
import { annotationsByEntry, membershipsOf } from '../diary/read';
import { entries, type Entry } from '../schema/diary';

const inScope = (reader: Reader, id: string | undefined) =>
  and(
    eq(entries.deleted, false),
    passes(reader, id ? { kind: 'collection', id } : { kind: 'all' }),
  );

export const countToExport = (reader: Reader, collectionId?: string) =>
  reader.$count(entries, inScope(reader, collectionId));

interface Range {
  collectionId?: string;
  after?: Pick<Entry, 'archivedAt' | 'postId'>;
  limit: number;
}

/** Oldest first: an entry that is archived anew during an export moves ahead of it, never behind. */
export async function entriesToExport(reader: Reader, { collectionId, after, limit }: Range) {
  const { archivedAt, postId } = entries;
  const later = after && sql`(${archivedAt}, ${postId}) > (${after.archivedAt}, ${after.postId})`;
  const rows = await reader
    .select()
    .from(entries)
    .where(and(inScope(reader, collectionId), later))
    .orderBy(archivedAt, postId)
    .limit(limit);
  const notes = await annotationsByEntry(
    reader,
    rows.map((row) => row.id),
  );
  const items = (
    await membershipsOf(
      reader,
      rows.map((row) => row.postId),
    )
  ).filter((item) => !item.deleted && (!collectionId || item.collectionId === collectionId));
  return rows.map((entry) => ({
    entry,
    notes: notes.get(entry.id) ?? [],
    items: items.filter((item) => item.postId === entry.postId),
  }));
}

export type WholeEntry = Awaited<ReturnType<typeof entriesToExport>>[number];

import { and, eq, exists, sql } from 'drizzle-orm';
import { isAmong } from '../bulk';
import type { Reader } from '../database';
import { annotationsByEntry, membershipsOf } from '../diary/read';
import { collectionItems, collections } from '../schema/collections';
import { annotations, entries, images, type Entry } from '../schema/diary';

function inScope(reader: Reader, collectionId: string | undefined) {
  if (!collectionId) return eq(entries.deleted, false);
  const membership = reader
    .select({ id: collectionItems.id })
    .from(collectionItems)
    .where(
      and(
        eq(collectionItems.postId, entries.postId),
        // The plus sign keeps SQLite from reading the whole collection for every entry.
        sql`+${collectionItems.collectionId} = ${collectionId} and not ${collectionItems.deleted}`,
      ),
    );
  return and(eq(entries.deleted, false), exists(membership));
}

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

/** Tombstones included. */
export const findAnnotations = (reader: Reader, ids: readonly string[]) =>
  reader.select().from(annotations).where(isAmong(annotations.id, ids));

/** Tombstones included. */
export const findCollections = (reader: Reader, ids: readonly string[]) =>
  reader.select().from(collections).where(isAmong(collections.id, ids));

/** Those of these images that a record names and this device has no bytes for. */
export const lackingAmong = (reader: Reader, keys: readonly string[]) =>
  reader
    .select()
    .from(images)
    .where(and(isAmong(images.key, keys), sql`not ${images.stored} and not ${images.unused}`));

import { and, asc, eq } from 'drizzle-orm';
import { isAmong } from '../bulk';
import type { Reader } from '../database';
import { collectionItems } from '../schema/collections';
import { annotations, entries, type Annotation, type Entry } from '../schema/diary';

export const entriesOf = (reader: Reader, postIds: readonly string[]) =>
  reader.select().from(entries).where(isAmong(entries.postId, postIds));

/** A post's entry, or its tombstone. */
export async function findEntry(reader: Reader, postId: string): Promise<Entry | null> {
  const [entry] = await entriesOf(reader, [postId]);
  return entry ?? null;
}

/** The live annotations of these entries, oldest first. */
export const annotationsOf = (reader: Reader, entryIds: readonly string[]) =>
  reader
    .select()
    .from(annotations)
    .where(and(isAmong(annotations.diaryEntryId, entryIds), eq(annotations.deleted, false)))
    .orderBy(asc(annotations.createdAt), asc(annotations.id));

/** Tombstones included. */
export const findAnnotations = (reader: Reader, ids: readonly string[]) =>
  reader.select().from(annotations).where(isAmong(annotations.id, ids));

export async function findAnnotation(reader: Reader, id: string): Promise<Annotation | null> {
  const [annotation] = await findAnnotations(reader, [id]);
  return annotation ?? null;
}

/** A post's memberships of collections, tombstones included. */
export const membershipsOf = (reader: Reader, postIds: readonly string[]) =>
  reader.select().from(collectionItems).where(isAmong(collectionItems.postId, postIds));

export async function annotationsByEntry(reader: Reader, entryIds: readonly string[]) {
  const byEntry = new Map(entryIds.map((id) => [id, [] as Annotation[]]));
  for (const annotation of await annotationsOf(reader, entryIds))
    byEntry.get(annotation.diaryEntryId)?.push(annotation);
  return byEntry;
}

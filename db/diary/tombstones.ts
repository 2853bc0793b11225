import { entryIdOf, revised, type Writer } from '@/lib/records';
import { takeOutOfCollections } from '../collections/write';
import type { Transaction } from '../database';
import type { Annotation } from '../schema/diary';
import { dropDrafts } from './drafts';
import { annotationsOf, entriesOf } from './read';
import { putAnnotations, putEntries } from './write';

export const tombstoneOf = (writer: Writer, annotation: Annotation): Annotation =>
  revised(writer, annotation, { deleted: true, body: null, imageSyncKey: null });

/**
 * Deletes these posts' entries, with the annotations and memberships that this device can see.
 * A tombstone keeps its snapshot, since a note from another device may yet bring the entry back.
 */
export async function deleteEntries(tx: Transaction, writer: Writer, postIds: readonly string[]) {
  const entryIds = postIds.map(entryIdOf);
  const live = (await entriesOf(tx, postIds)).filter((entry) => !entry.deleted);
  await putEntries(
    tx,
    live.map((entry) => revised(writer, entry, { deleted: true, heldUntil: null })),
  );
  const annotations = await annotationsOf(tx, entryIds);
  await putAnnotations(
    tx,
    annotations.map((annotation) => tombstoneOf(writer, annotation)),
  );
  await takeOutOfCollections(tx, writer, postIds);
  await dropDrafts(tx, entryIds);
}

import { findCollections, findItems } from '@/db/collections/read';
import { putCollections, putItems } from '@/db/collections/write';
import type { Transaction } from '@/db/database';
import { annotationsByEntry, entriesOf, findAnnotations } from '@/db/diary/read';
import { putAnnotations, putEntries } from '@/db/diary/write';
import type { Annotation, Entry } from '@/db/schema/diary';
import { storable } from '@/lib/diary/notes';
import { entryIdOf, membershipIdOf, type Writer } from '@/lib/records';
import type { Tally } from '@/lib/transfer/types';
import type { ExportedCollection, ExportedEntry } from '../format';

// `theirs` is a record in the export, and `ours` the diary's record of the same id, if it has one.

type Theirs = Pick<ExportedEntry, 'updatedAt' | 'extra'>;
type Ours = Pick<Entry, 'updatedAt' | 'deleted' | 'seq' | 'extra'> | undefined;

const byId = <Row extends { id: string }>(rows: Row[]) => new Map(rows.map((row) => [row.id, row]));

const isLive = (ours: Ours) => ours?.deleted === false;

/**
 * Stamped just late enough to beat what it replaces, and never with the time of the restore, so
 * that it loses to any later edit that this device has yet to hear of.
 */
const restored = (writer: Writer, theirs: Theirs, ours: Ours) => ({
  updatedAt: Math.max(theirs.updatedAt, ours ? ours.updatedAt + 1 : 0),
  device: writer.deviceId,
  unsent: true,
  deleted: false,
  seq: ours?.seq ?? null,
  extra: theirs.extra ?? ours?.extra ?? null,
});

export async function mergeCollections(
  tx: Transaction,
  writer: Writer,
  exported: readonly ExportedCollection[],
): Promise<Tally> {
  const local = byId(
    await findCollections(
      tx,
      exported.map(({ id }) => id),
    ),
  );
  const rows = exported.flatMap((theirs) => {
    const ours = local.get(theirs.id);
    const later = ours && ours.updatedAt >= theirs.updatedAt ? ours : theirs;
    return later === ours && isLive(ours) ? [] : { ...later, ...restored(writer, theirs, ours) };
  });
  if (rows.length > 0) await putCollections(tx, rows);
  const edited = exported.filter(({ id, updatedAt }) => {
    const ours = local.get(id);
    return ours && isLive(ours) && ours.updatedAt > updatedAt;
  });
  return { collections: rows.length, editedSince: edited.length };
}

export async function mergeEntries(
  tx: Transaction,
  writer: Writer,
  exported: readonly ExportedEntry[],
): Promise<Tally> {
  const local = byId(
    await entriesOf(
      tx,
      exported.map(({ post }) => post.firstId),
    ),
  );
  const rows = exported.flatMap((theirs): Entry[] => {
    const { post, archivedAt, keptAt } = theirs;
    const id = entryIdOf(post.firstId);
    const ours = local.get(id);
    // A snapshot is frozen. All that can be newer about an entry is that it was kept by hand.
    const keptSince = ours?.keptAt === null && keptAt !== null && theirs.updatedAt > ours.updatedAt;
    if (isLive(ours) && !keptSince) return [];

    const pictures = theirs.pictures.map(({ url, key, size }) => ({ url, key, size }));
    // Our own copies stay, since the export may lack the bytes of its.
    if (keptSince)
      pictures.unshift(
        ...ours.pictures.filter((own) => !pictures.some(({ key }) => key === own.key)),
      );
    const entry = { id, postId: post.firstId, postSnapshot: post, archivedAt, keptAt, pictures };
    return [{ ...entry, heldUntil: null, ...restored(writer, theirs, ours) }];
  });
  await putEntries(tx, rows);
  return { entries: rows.length, known: exported.length - rows.length };
}

/** An edit replaces a note with another of the same `createdAt`, which outlives the tombstone. */
function notesToRestore({ notes }: ExportedEntry, live: readonly Annotation[]) {
  const gone = notes.filter((note) => !live.some(({ id }) => id === note.id));
  const unseen = live.filter((note) => !notes.some(({ id }) => id === note.id));
  const deleted = gone.filter(({ createdAt, updatedAt }) => {
    const edits = unseen.filter(
      (edit) => edit.createdAt === createdAt && edit.updatedAt > updatedAt,
    );
    // Of two versions that stood side by side, nothing says which one a single edit replaced.
    return edits.length < gone.filter((note) => note.createdAt === createdAt).length;
  });
  return { deleted, edited: gone.length - deleted.length };
}

export async function mergeNotes(
  tx: Transaction,
  writer: Writer,
  exported: readonly ExportedEntry[],
): Promise<Tally> {
  const live = await annotationsByEntry(
    tx,
    exported.map(({ post }) => entryIdOf(post.firstId)),
  );
  const local = byId(
    await findAnnotations(
      tx,
      exported.flatMap(({ notes }) => notes.map(({ id }) => id)),
    ),
  );
  let editedSince = 0;
  const rows = exported.flatMap((entry) => {
    const diaryEntryId = entryIdOf(entry.post.firstId);
    const { deleted, edited } = notesToRestore(entry, live.get(diaryEntryId) ?? []);
    editedSince += edited;
    return deleted.map((theirs): Annotation => ({
      id: theirs.id,
      diaryEntryId,
      kind: theirs.photo ? 'image' : 'text',
      imageSyncKey: theirs.photo?.key ?? null,
      body: theirs.text && storable(theirs.text),
      createdAt: theirs.createdAt,
      ...restored(writer, theirs, local.get(theirs.id)),
    }));
  });
  await putAnnotations(tx, rows);
  return { notes: rows.length, editedSince };
}

export async function mergeMemberships(
  tx: Transaction,
  writer: Writer,
  exported: readonly ExportedEntry[],
): Promise<Tally> {
  const items = exported.flatMap(({ post: { firstId: postId }, collections }) =>
    collections.map((item) => ({
      ...item,
      id: membershipIdOf(item.id, postId),
      collectionId: item.id,
      postId,
    })),
  );
  const local = byId(
    await findItems(
      tx,
      items.map(({ id }) => id),
    ),
  );
  const homes = byId(
    await findCollections(
      tx,
      items.map(({ collectionId }) => collectionId),
    ),
  );
  const rows = items
    .filter(({ id, collectionId }) => isLive(homes.get(collectionId)) && !isLive(local.get(id)))
    .map((theirs) => ({ ...theirs, ...restored(writer, theirs, local.get(theirs.id)) }));
  await putItems(tx, rows);
  return { filed: rows.length };
}

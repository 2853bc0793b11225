import { sql } from 'drizzle-orm';
import { isAmong, putMany, selectEach } from '../bulk';
import { keepingCounts } from '../collections/counts';
import type { Transaction } from '../database';
import { annotations, entries, type Annotation, type Entry } from '../schema/diary';
import { searchBacklog } from '../schema/diarySearch';
import { relistAnnotated } from './annotated';
import { moveDiaryCount } from './count';
import { trackImages } from './images';

// Every change to an entry or an annotation comes through here, which keeps the image rows, the
// counts, the search index and the screens in step. Each call is a few statements, however many
// rows it has.

const idsOf = (rows: readonly { id: string }[]) => rows.map((row) => row.id);

const pictureKeysOf = (rows: readonly Pick<Entry, 'pictures'>[]) =>
  rows.flatMap((row) => row.pictures.map((picture) => picture.key));

const photoKeysOf = (rows: readonly Pick<Annotation, 'imageSyncKey'>[]) =>
  rows.flatMap((row) => row.imageSyncKey ?? []);

async function touchEntries(tx: Transaction, entryIds: readonly string[], { allNew = false } = {}) {
  await tx.run(sql`insert or ignore into ${searchBacklog} ${selectEach(entryIds)}`);
  await relistAnnotated(tx, entryIds, { allNew });
  tx.announce('entry', entryIds);
  tx.announce('diary');
}

/** Sync gives snapshots as the JSON text that they came in. */
export type EntryToPut = Omit<Entry, 'postSnapshot'> & {
  postSnapshot: Entry['postSnapshot'] | string;
};

/** Inserts or replaces whole entries, tombstones included. The caller decides who wins. */
export async function putEntries(tx: Transaction, rows: readonly EntryToPut[]) {
  if (rows.length === 0) return;
  const replaced = await tx
    .select({ id: entries.id, deleted: entries.deleted, pictures: entries.pictures })
    .from(entries)
    .where(isAmong(entries.id, idsOf(rows)));
  const postIds = rows.map((row) => row.postId);
  const allNew = replaced.length === 0;
  await keepingCounts(tx, postIds, () => putMany(tx, entries, rows), { allNew });
  await moveDiaryCount(tx, replaced, rows);
  await trackImages(
    tx,
    pictureKeysOf(replaced),
    rows.flatMap(({ pictures, unsent }) =>
      pictures.map(({ key, url, size }) => ({ key, sourceUrl: url, size, uploaded: !unsent })),
    ),
  );
  await touchEntries(tx, idsOf(rows), { allNew });
  tx.announce('marks', postIds);
  if (rows.some((row) => row.unsent)) tx.announce('unsent');
}

/** Inserts or replaces whole annotations. Their entries need not have arrived yet. */
export async function putAnnotations(tx: Transaction, rows: readonly Annotation[]) {
  if (rows.length === 0) return;
  const replaced = await tx
    .select({ imageSyncKey: annotations.imageSyncKey })
    .from(annotations)
    .where(isAmong(annotations.id, idsOf(rows)));
  await putMany(tx, annotations, rows);
  await trackImages(
    tx,
    photoKeysOf(replaced),
    rows.flatMap(({ imageSyncKey: key, deleted, unsent }) =>
      key && !deleted ? [{ key, sourceUrl: null, size: 'full', uploaded: !unsent }] : [],
    ),
  );
  await touchEntries(
    tx,
    rows.map((row) => row.diaryEntryId),
  );
  if (rows.some((row) => row.unsent)) tx.announce('unsent');
}

/** Removes entries without a tombstone. Their annotations and memberships are left as they are. */
export async function removeEntries(tx: Transaction, ids: readonly string[]) {
  const named = isAmong(entries.id, ids);
  const { id, postId, deleted, pictures } = entries;
  const removed = await tx.select({ id, postId, deleted, pictures }).from(entries).where(named);
  if (removed.length === 0) return;
  const postIds = removed.map((row) => row.postId);
  await keepingCounts(tx, postIds, () => tx.delete(entries).where(named));
  await moveDiaryCount(tx, removed, []);
  await trackImages(tx, pictureKeysOf(removed), []);
  await touchEntries(tx, idsOf(removed));
  tx.announce('marks', postIds);
}

/** Removes annotations without a tombstone. */
export async function removeAnnotations(tx: Transaction, ids: readonly string[]) {
  const removed = await tx
    .delete(annotations)
    .where(isAmong(annotations.id, ids))
    .returning({ diaryEntryId: annotations.diaryEntryId, imageSyncKey: annotations.imageSyncKey });
  if (removed.length === 0) return;
  await trackImages(tx, photoKeysOf(removed), []);
  await touchEntries(
    tx,
    removed.map((row) => row.diaryEntryId),
  );
}

import { entryIdOf, revised, type Writer } from '@/lib/records';
import { isAmong, putMany } from '../bulk';
import type { Transaction } from '../database';
import {
  collectionItems,
  collectionOffers,
  collectionRuns,
  collections,
  type Collection,
  type CollectionItem,
  type CollectionRun,
} from '../schema/collections';
import { keepingCounts } from './counts';

const distinct = (values: string[]) => [...new Set(values)];

function announceItems(tx: Transaction, rows: readonly CollectionItem[]) {
  tx.announce('collection');
  tx.announce('entry', distinct(rows.map((row) => entryIdOf(row.postId))));
  tx.announce('diary');
}

export async function putCollections(tx: Transaction, rows: readonly Collection[]) {
  if (rows.length === 0) return;
  await putMany(tx, collections, rows);
  await forgetRuns(
    tx,
    rows.flatMap((row) => (row.deleted ? row.id : [])),
  );
  tx.announce('collection');
  if (rows.some((row) => row.unsent)) tx.announce('unsent');
}

export async function putItems(tx: Transaction, rows: readonly CollectionItem[]) {
  if (rows.length === 0) return;
  const postIds = distinct(rows.map((row) => row.postId));
  await keepingCounts(tx, postIds, () => putMany(tx, collectionItems, rows));
  announceItems(tx, rows);
  if (rows.some((row) => row.unsent)) tx.announce('unsent');
}

export async function putRuns(tx: Transaction, rows: readonly CollectionRun[]) {
  await putMany(tx, collectionRuns, rows);
  tx.announce('collection');
}

/** Takes posts out of every collection. The tombstones keep automatic runs from adding them again. */
export async function takeOutOfCollections(
  tx: Transaction,
  writer: Writer,
  postIds: readonly string[],
) {
  const rows = await tx
    .select()
    .from(collectionItems)
    .where(isAmong(collectionItems.postId, postIds));
  const live = rows.filter((row) => !row.deleted);
  await putItems(
    tx,
    live.map((row) => revised(writer, row, { deleted: true })),
  );
}

/** Drops all that this device alone knows of collections that are gone. */
async function forgetRuns(tx: Transaction, ids: readonly string[]) {
  if (ids.length === 0) return;
  await tx.delete(collectionRuns).where(isAmong(collectionRuns.collectionId, ids));
  await tx.delete(collectionOffers).where(isAmong(collectionOffers.collectionId, ids));
}

/** Removes collections outright, leaving no tombstone. */
export async function removeCollections(tx: Transaction, ids: readonly string[]) {
  if (ids.length === 0) return;
  await tx.delete(collections).where(isAmong(collections.id, ids));
  await forgetRuns(tx, ids);
  tx.announce('collection');
}

/** Removes items outright, leaving no tombstone. */
export async function removeItems(tx: Transaction, ids: readonly string[]) {
  const named = isAmong(collectionItems.id, ids);
  const rows = await tx.select().from(collectionItems).where(named);
  if (rows.length === 0) return;
  const postIds = distinct(rows.map((row) => row.postId));
  await keepingCounts(tx, postIds, () => tx.delete(collectionItems).where(named));
  announceItems(tx, rows);
}

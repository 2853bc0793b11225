import { and, desc, eq, gt, isNotNull, lt, lte, min, sql } from 'drizzle-orm';
import { insertMany, isAmong } from '../bulk';
import type { Reader, Transaction } from '../database';
import { images } from '../schema/diary';
import { markStored } from './images';

export type Image = typeof images.$inferSelect;

const awaitsCopy = and(
  eq(images.unused, false),
  eq(images.stored, false),
  eq(images.uploaded, false),
  isNotNull(images.sourceUrl),
);

/** The latest first, so that a swipe's pictures never wait behind a large import's. */
export const picturesToCopy = (reader: Reader, now: number, limit: number) =>
  reader
    .select()
    .from(images)
    .where(and(awaitsCopy, lte(images.retryAt, now)))
    .orderBy(desc(images.retryAt), desc(sql`rowid`))
    .limit(limit);

export async function nextCopyTime(reader: Reader): Promise<number | null> {
  const [next] = await reader
    .select({ at: min(images.retryAt) })
    .from(images)
    .where(awaitsCopy);
  return next?.at ?? null;
}

export async function markCopied(tx: Transaction, keys: readonly string[]) {
  if (keys.length === 0) return;
  // An entry undone during its download has lost its rows, and the bytes would never be removed.
  await insertMany(
    tx,
    images,
    keys.map((key) => ({ key, unused: true })),
  );
  await markStored(tx, keys);
  tx.announce('unsent');
}

export async function postponeCopy(tx: Transaction, { key, failures }: Image, retryAt: number) {
  await tx
    .update(images)
    .set({ failures: failures + 1, retryAt })
    .where(eq(images.key, key));
}

/** Ends the wait of the pictures that have failed fewer than `failures` times. */
export async function hastenCopies(tx: Transaction, failures: number) {
  await tx
    .update(images)
    .set({ retryAt: 0 })
    .where(and(awaitsCopy, gt(images.retryAt, 0), lt(images.failures, failures)));
}

export const unusedImages = (reader: Reader, limit: number) =>
  reader.select({ key: images.key }).from(images).where(eq(images.unused, true)).limit(limit);

export async function forgetImages(tx: Transaction, keys: readonly string[]) {
  await tx.delete(images).where(isAmong(images.key, keys));
}

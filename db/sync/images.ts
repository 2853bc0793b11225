import { and, eq, isNotNull, isNull, lte, not, sql } from 'drizzle-orm';
import { DAY, SECOND } from '@/lib/time';
import { isAmong } from '../bulk';
import type { Reader, Transaction } from '../database';
import { images } from '../schema/diary';

const FIRST_RETRY_MS = 10 * SECOND;
const LONGEST_RETRY_MS = DAY;

const inState = (stored: boolean, uploaded: boolean) =>
  and(eq(images.unused, false), eq(images.stored, stored), eq(images.uploaded, uploaded));

/** The user's own photos come before copies of a post's pictures. */
const photosFirst = isNotNull(images.sourceUrl);

export async function imagesToUpload(reader: Reader, skip: readonly string[], limit: number) {
  const rows = await reader
    .select({ key: images.key })
    .from(images)
    .where(and(inState(true, false), not(isAmong(images.key, skip))))
    .orderBy(photosFirst)
    .limit(limit);
  return rows.map((row) => row.key);
}

export async function imagesToDownload(reader: Reader, now: number, limit: number) {
  const rows = await reader
    .select({ key: images.key })
    .from(images)
    .where(and(inState(false, true), lte(images.retryAt, now)))
    // The latest to arrive belong to the entries at the top of the diary.
    .orderBy(photosFirst, sql`rowid desc`)
    .limit(limit);
  return rows.map((row) => row.key);
}

export async function markUploaded(tx: Transaction, keys: readonly string[]) {
  await tx.update(images).set({ uploaded: true }).where(isAmong(images.key, keys));
}

/** The server turned out to lack these. Those whose bytes are here are uploaded again. */
export async function uploadAgain(tx: Transaction, keys: readonly string[]) {
  if (keys.length === 0) return;
  await tx
    .update(images)
    .set({ uploaded: false })
    .where(and(isAmong(images.key, keys), eq(images.stored, true)));
}

/** The bytes have gone from this device: a picture is copied again, a photo asked of the server. */
export async function markVanished(tx: Transaction, keys: readonly string[]) {
  await tx
    .update(images)
    .set({ stored: false, uploaded: isNull(images.sourceUrl) })
    .where(isAmong(images.key, keys));
  tx.announce('image', keys);
}

/** The server does not have these yet. Each wait is twice the last. */
export async function postponeDownloads(tx: Transaction, keys: readonly string[], now: number) {
  const wait = sql`min(${FIRST_RETRY_MS} << min(${images.failures}, 20), ${LONGEST_RETRY_MS})`;
  await tx
    .update(images)
    .set({ failures: sql`${images.failures} + 1`, retryAt: sql`${now} + ${wait}` })
    .where(isAmong(images.key, keys));
}

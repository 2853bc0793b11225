import { and, eq, notExists, sql } from 'drizzle-orm';
import { insertMany, isAmong } from '../bulk';
import type { Reader, Transaction } from '../database';
import { annotations, images } from '../schema/diary';

type NamedImage = Pick<typeof images.$inferSelect, 'key' | 'sourceUrl' | 'size' | 'uploaded'>;

/** Follows a change of records, from the keys that they named to the images that they name now. */
export async function trackImages(
  tx: Transaction,
  before: readonly string[],
  after: readonly NamedImage[],
) {
  const rows = after.map((image) => ({ ...image, unused: false }));
  await insertMany(tx, images, rows, ['unused']);

  const named = new Set(after.map((image) => image.key));
  const dropped = before.filter((key) => !named.has(key));
  if (dropped.length === 0) return;
  // Every edit of a photo's caption is an annotation of its own, and they share one image.
  const sharers = tx
    .select({ id: annotations.id })
    .from(annotations)
    .where(and(eq(annotations.imageSyncKey, images.key), eq(annotations.deleted, false)));
  await tx
    .update(images)
    .set({ unused: true })
    .where(and(isAmong(images.key, dropped), notExists(sharers)));
}

/** Call it once the bytes are in the image store and a record names them. */
export async function markStored(tx: Transaction, keys: readonly string[]) {
  await tx
    .update(images)
    .set({ stored: true, failures: 0, retryAt: 0 })
    .where(isAmong(images.key, keys));
  tx.announce('image', keys);
}

export async function storedAmong(reader: Reader, keys: readonly string[]): Promise<string[]> {
  const rows = await reader
    .select({ key: images.key })
    .from(images)
    .where(and(isAmong(images.key, keys), eq(images.stored, true)));
  return rows.map((row) => row.key);
}

/** Those of these images that a record names and this device has no bytes for. */
export const lackingAmong = (reader: Reader, keys: readonly string[]) =>
  reader
    .select()
    .from(images)
    .where(and(isAmong(images.key, keys), sql`not ${images.stored} and not ${images.unused}`));

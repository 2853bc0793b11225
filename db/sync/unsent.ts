import { and, between, count, eq, not, notExists, sql } from 'drizzle-orm';
import { isAmong } from '../bulk';
import type { Reader } from '../database';
import { annotations, entries, images } from '../schema/diary';
import { isUnsent, TABLES, type Kind, type LocalRecord } from './tables';

/** A hold that ends later than this was set before the clock was turned back. */
const LONGEST_HOLD_MS = 60_000;

const isHeld = (now: number) =>
  between(sql`coalesce(${entries.heldUntil}, 0)`, now + 1, now + LONGEST_HOLD_MS);

/** The user's changes that the server does not have yet. A reading position is not one. */
export async function countUnsent(reader: Reader): Promise<number> {
  let total = 0;
  for (const kind of ['collection', 'entry', 'annotation', 'item'] as const) {
    const [row] = await reader.select({ rows: count() }).from(TABLES[kind]).where(isUnsent(kind));
    total += row?.rows ?? 0;
  }
  return total;
}

/** Entries whose Undo is still showing. */
export const heldEntries = (reader: Reader, now: number) =>
  reader
    .select({ id: entries.id, until: sql<number>`${entries.heldUntil}` })
    .from(entries)
    .where(and(isUnsent('entry'), isHeld(now)));

/**
 * The records that are ready to push, in an order that is safe to cut anywhere: an entry goes
 * before its notes, and its tombstone after theirs, or another device would revive it.
 */
export async function readUnsent(
  reader: Reader,
  { now, skip, limit }: { now: number; skip: readonly string[]; limit: number },
): Promise<LocalRecord[]> {
  const photoToUpload = reader
    .select({ key: images.key })
    .from(images)
    .where(and(eq(images.key, annotations.imageSyncKey), eq(images.uploaded, false)));
  // The plus sign keeps SQLite on the index of unsent rows, away from those that start with `deleted`.
  const deleted = sql`+${entries.deleted}`;
  const steps = [
    { kind: 'collection' },
    { kind: 'entry', where: and(not(deleted), not(isHeld(now))) },
    {
      kind: 'annotation',
      where: notExists(photoToUpload),
      order: [annotations.createdAt, annotations.diaryEntryId],
    },
    { kind: 'item' },
    { kind: 'entry', where: and(deleted, not(isHeld(now))) },
    { kind: 'place' },
    { kind: 'foreign' },
  ] satisfies { kind: Kind; where?: unknown; order?: unknown }[];

  const records: LocalRecord[] = [];
  for (const { kind, where, order = [] } of steps) {
    if (records.length === limit) break;
    const table = TABLES[kind];
    const rows = await reader
      .select()
      .from(table)
      .where(and(isUnsent(kind), not(isAmong(table.id, skip)), where))
      .orderBy(...order)
      .limit(limit - records.length);
    records.push(...rows.map((row) => ({ kind, row }) as LocalRecord));
  }
  return records;
}

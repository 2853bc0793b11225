import { and, between, eq, not, notExists, sql } from 'drizzle-orm';
import { MINUTE } from '@/lib/time';
import { isAmong } from '../bulk';
import type { Reader } from '../database';
import { annotations, entries, images } from '../schema/diary';
import { isUnsent, KINDS, TABLES, type Kind, type LocalRecord } from './tables';

/** A hold that ends later than this was set before the clock was turned back. */
const LONGEST_HOLD_MS = MINUTE;

const isHeld = (now: number) =>
  between(sql`coalesce(${entries.heldUntil}, 0)`, now + 1, now + LONGEST_HOLD_MS);

const UNSENT_COUNTS = sql.join(
  KINDS.map((kind) => sql`(select count(*) from ${TABLES[kind]} where ${isUnsent(kind)})`),
  sql`, `,
);

/** One statement, which is all that an idle cycle asks of the synced tables. */
async function countByKind(reader: Reader) {
  const [counts = []] = await reader.values<number[]>(sql`select ${UNSENT_COUNTS}`);
  return (kind: Kind) => counts[KINDS.indexOf(kind)] ?? 0;
}

/** The user's changes that the server does not have yet. A reading position is not one. */
export async function countUnsent(reader: Reader): Promise<number> {
  const count = await countByKind(reader);
  return count('collection') + count('entry') + count('annotation') + count('item');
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
  const count = await countByKind(reader);
  if (!KINDS.some(count)) return [];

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
      // An edit's new note goes just before its tombstone: a page that parts them shows both.
      order: [annotations.createdAt, annotations.diaryEntryId, annotations.deleted],
    },
    { kind: 'item' },
    { kind: 'entry', where: and(deleted, not(isHeld(now))) },
    { kind: 'place' },
    { kind: 'foreign' },
  ] satisfies { kind: Kind; where?: unknown; order?: unknown }[];

  const records: LocalRecord[] = [];
  for (const { kind, where, order = [] } of steps) {
    if (records.length === limit || count(kind) === 0) continue;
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

import { and, eq, exists, gt, inArray, lte, not, sql, type SQL } from 'drizzle-orm';
import type { Writer } from '@/lib/records';
import { deleteIfAny } from '../bulk';
import type { Transaction } from '../database';
import { annotations, entries } from '../schema/diary';
import { unconfirmedRecords } from '../schema/sync';
import { uploadAgain } from './images';
import { isTombstone, KINDS, TABLES, WRITES, type Kind } from './tables';

/** The server was restored from a backup: what it accepted after `lostAfter` must go up again. */
export async function markLost(tx: Transaction, lostAfter: number) {
  const lostEntries = await tx
    .select({ pictures: entries.pictures })
    .from(entries)
    .where(gt(entries.seq, lostAfter));
  const lostNotes = await tx
    .select({ key: annotations.imageSyncKey })
    .from(annotations)
    .where(gt(annotations.seq, lostAfter));
  const named = [...lostEntries.flatMap((entry) => entry.pictures), ...lostNotes];
  await uploadAgain(
    tx,
    named.flatMap(({ key }) => key ?? []),
  );
  for (const table of Object.values(TABLES))
    await tx.update(table).set({ unsent: true, seq: null }).where(gt(table.seq, lostAfter));
}

/** Doubts every record until a page of the full pull confirms it. */
export async function beginFullPull(tx: Transaction) {
  for (const table of Object.values(TABLES))
    await tx.run(sql`insert or ignore into ${unconfirmedRecords} select ${table.id} from ${table}`);
}

export async function confirm(tx: Transaction, ids: readonly string[]) {
  await deleteIfAny(tx, unconfirmedRecords, ids);
}

async function removeClean(tx: Transaction, kind: Kind, where: SQL | undefined) {
  const table = TABLES[kind];
  const rows = await tx
    .select({ id: table.id })
    .from(table)
    .where(and(where, not(table.unsent)));
  if (rows.length === 0) return;
  await WRITES[kind].remove(
    tx,
    rows.map((row) => row.id),
  );
}

/** One millisecond beats the delete, and loses to any later act of the user's. */
async function reviveAnnotated(tx: Transaction, writer: Writer, where: SQL | undefined) {
  const liveNotes = tx
    .select({ id: annotations.id })
    .from(annotations)
    .where(and(eq(annotations.diaryEntryId, entries.id), eq(annotations.deleted, false)));
  const rows = await tx
    .select()
    .from(entries)
    .where(and(where, exists(liveNotes)));
  await WRITES.entry.put(
    tx,
    rows.map((row) => ({
      ...row,
      deleted: false,
      keptAt: row.keptAt ?? row.archivedAt,
      updatedAt: row.updatedAt + 1,
      device: writer.deviceId,
      unsent: true,
    })),
  );
}

/** Drops the clean records that the server lacks, but for an entry that has a live note. */
export async function endFullPull(tx: Transaction, writer: Writer) {
  const unconfirmed = (kind: Kind) =>
    inArray(TABLES[kind].id, tx.select().from(unconfirmedRecords));
  // Purged notes go first, so that they keep no entry alive.
  await removeClean(tx, 'annotation', unconfirmed('annotation'));
  await reviveAnnotated(tx, writer, and(unconfirmed('entry'), not(entries.unsent)));
  for (const kind of KINDS) await removeClean(tx, kind, unconfirmed(kind));
  await tx.delete(unconfirmedRecords);
}

/** After a complete pull: a live note revives its entry, and purged tombstones go. */
export async function repair(tx: Transaction, writer: Writer, purgedThrough: number) {
  await reviveAnnotated(tx, writer, isTombstone('entry'));
  if (purgedThrough === 0) return;
  for (const kind of KINDS)
    await removeClean(tx, kind, and(isTombstone(kind), lte(TABLES[kind].seq, purgedThrough)));
}

import type { Transaction } from '@/db/database';
import { uploadAgain } from '@/db/sync/images';
import { beginFullPull, confirm, endFullPull, markLost, repair } from '@/db/sync/repair';
import { fullPullProgress, syncCursor } from '@/db/sync/state';
import { KINDS, WRITES, type Kind, type PulledRecord, type RowsToPut } from '@/db/sync/tables';
import { heldEntries } from '@/db/sync/unsent';
import { acknowledge, readVersions } from '@/db/sync/versions';
import type { Writer } from '@/lib/records';
import { isNewer, type Page } from '@/protocol/sync';

export interface ReadPage extends Omit<Page, 'records'> {
  records: PulledRecord[];
  /** This device has never had one before. */
  first: boolean;
}

/** A clean record takes the server's version. An unsent one is kept only if it is newer. */
async function merge<K extends Kind>(tx: Transaction, kind: K, records: readonly PulledRecord[]) {
  const rows = records
    .filter((record) => record.kind === kind)
    .map(({ row }) => row as RowsToPut[K]);
  if (rows.length === 0) return;
  const ids = rows.map((row) => row.id);
  const versions = await readVersions(tx, kind, ids);
  const winners = rows.filter((theirs) => {
    const ours = versions.get(theirs.id);
    if (!ours) return true;
    if (ours.unsent) return !isNewer(ours, theirs);
    // A full pull repeats nearly everything, and rewriting it would rebuild the search index.
    return ours.seq !== theirs.seq || ours.updatedAt !== theirs.updatedAt;
  });
  await WRITES[kind].put(tx, winners);
  if (kind !== 'foreign') await WRITES.foreign.remove(tx, ids);
}

/** Undo puts back the row from before the swipe, which would erase what a page did meanwhile. */
async function disturbsUndo(tx: Transaction, page: ReadPage, now: number) {
  const held = new Set((await heldEntries(tx, now)).map((entry) => entry.id));
  if (held.size === 0) return false;
  const endsFullPull = !page.more && (await fullPullProgress.read(tx)) !== null;
  return page.reset !== null || endsFullPull || page.records.some(({ row }) => held.has(row.id));
}

/** Stores a page with its cursor. False, with nothing changed, when it must wait for an Undo. */
export async function applyPage(tx: Transaction, writer: Writer, page: ReadPage) {
  if (await disturbsUndo(tx, page, writer.now())) return false;
  const { records, first, receipt, reset, more, progress } = page;
  const full = first || reset !== null || (await fullPullProgress.read(tx)) !== null;
  if (receipt) await acknowledge(tx, receipt);
  if (reset?.lostAfter != null) await markLost(tx, reset.lostAfter);
  if (reset) await beginFullPull(tx);

  for (const kind of KINDS) await merge(tx, kind, records);
  await uploadAgain(tx, page.missingImages);
  if (full)
    await confirm(
      tx,
      records.map(({ row }) => row.id),
    );

  if (full && !more) await endFullPull(tx, writer);
  if (!more) await repair(tx, writer, page.purgedThrough);
  if (full) await fullPullProgress.write(tx, more ? progress : null);
  await syncCursor.write(tx, page.cursor);
  tx.announce('sync');
  return true;
}

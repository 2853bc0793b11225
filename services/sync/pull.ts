import type { Transaction } from '@/db/database';
import { uploadAgain } from '@/db/sync/images';
import { beginFullPull, confirm, endFullPull, markLost, repair } from '@/db/sync/repair';
import { fullPullProgress, syncCursor } from '@/db/sync/state';
import { KINDS, WRITES, type Kind, type LocalRecord, type Rows } from '@/db/sync/tables';
import { heldEntries } from '@/db/sync/unsent';
import { acknowledge, readVersions } from '@/db/sync/versions';
import type { Writer } from '@/lib/records';
import { isNewer, type Page } from '@/protocol/sync';
import { fromEnvelope } from './envelopes';
import type { Cycle } from './types';

/** A clean record takes the server's version. An unsent one is kept only if it is newer. */
async function merge<K extends Kind>(tx: Transaction, kind: K, records: readonly LocalRecord[]) {
  const rows = records.flatMap((record) => (record.kind === kind ? [record.row as Rows[K]] : []));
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
async function disturbsUndo(tx: Transaction, page: Page, now: number) {
  const held = new Set((await heldEntries(tx, now)).map((entry) => entry.id));
  if (held.size === 0) return false;
  const endsFullPull = !page.more && (await fullPullProgress.read(tx)) !== null;
  return page.reset !== null || endsFullPull || page.records.some(({ id }) => held.has(id));
}

async function applyPage(tx: Transaction, writer: Writer, page: Page, first: boolean) {
  const { receipt, reset, more, progress } = page;
  const full = first || reset !== null || (await fullPullProgress.read(tx)) !== null;
  if (receipt) await acknowledge(tx, receipt);
  if (reset?.lostAfter != null) await markLost(tx, reset.lostAfter);
  if (reset) await beginFullPull(tx);

  const records = page.records.map(fromEnvelope);
  for (const kind of KINDS) await merge(tx, kind, records);
  await uploadAgain(tx, page.missingImages);
  if (full)
    await confirm(
      tx,
      page.records.map(({ id }) => id),
    );

  if (full && !more) await endFullPull(tx, writer);
  if (!more) await repair(tx, writer, page.purgedThrough);
  if (full) await fullPullProgress.write(tx, more ? progress : null);
  await syncCursor.write(tx, page.cursor);
  tx.announce('sync');
}

/** Pulls to the end and repairs. False when it stopped short to wait for an Undo to pass. */
export async function pull({ context, backend }: Cycle): Promise<boolean> {
  let since = await context.db.read(syncCursor.read);
  let coming: Promise<Page> | null = backend.pull(since);
  while (coming) {
    const page: Page = await coming;
    // Any write, receipt or purge changes the cursor, so the same one means nothing happened.
    if (page.cursor === since && !page.reset) break;

    // The next page travels while this one is written. Its failure surfaces when it is awaited.
    coming = page.more ? backend.pull(page.cursor) : null;
    coming?.catch(() => {});
    const first = since === null;
    const applied = await context.db.write(async (tx) => {
      if (await disturbsUndo(tx, page, context.now())) return false;
      await applyPage(tx, context, page, first);
      return true;
    });
    if (!applied) return false;
    since = page.cursor;
  }
  return true;
}

import { rm } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import type { Backend } from '../backend';
import type { Store } from '../store';
import { changeAccount, type Account } from './account';
import { imagePath, removeAbandonedFiles } from './imageFiles';
import { forgetImageUses } from './imageUses';

const KEPT_MS = 30 * millisecondsInDay;
const ROWS_AT_ONCE = 500;

const sizeOf = (rows: readonly { size: number }[]) => rows.reduce((sum, row) => sum + row.size, 0);

/** Works off what is due in short transactions, one account at a time, letting requests in between. */
async function drain(
  store: Store,
  findDue: () => Promise<{ account_id: string; name: string }[]>,
  work: (tx: Store, account: Account, names: string[]) => Promise<void>,
) {
  for (let due = await findDue(); due.length > 0; due = await findDue()) {
    for (const accountId of new Set(due.map((row) => row.account_id))) {
      const names = due.filter((row) => row.account_id === accountId).map((row) => row.name);
      await changeAccount(store, accountId, (tx, account) => work(tx, account, names));
      await setImmediate();
    }
  }
}

const purgeTombstones = ({ store }: Backend, before: number) =>
  drain(
    store,
    () =>
      store
        .selectFrom('sync_records')
        .select(['account_id', 'id as name'])
        .where('deleted_at', '<=', before)
        .orderBy('deleted_at')
        .limit(ROWS_AT_ONCE)
        .execute(),
    async (tx, account, ids) => {
      const purged = await tx
        .deleteFrom('sync_records')
        .where('account_id', '=', account.account_id)
        .where('id', 'in', ids)
        .where('deleted_at', '<=', before)
        .returning(['id', 'seq', 'size'])
        .execute();
      await forgetImageUses(
        tx,
        account.account_id,
        purged.map((row) => row.id),
      );
      account.purged_through = Math.max(account.purged_through, ...purged.map((row) => row.seq));
      account.record_bytes -= sizeOf(purged);
    },
  );

const purgeImages = ({ store, settings }: Backend, before: number) =>
  drain(
    store,
    () =>
      store
        .selectFrom('sync_images')
        .select(['account_id', 'key as name'])
        .where('suspect', '=', sql.lit(1))
        .where('uploaded_at', '<=', before)
        .limit(ROWS_AT_ONCE)
        .execute(),
    async (tx, account, keys) => {
      const { account_id } = account;
      const used = tx
        .selectFrom('sync_image_uses')
        .select('key')
        .where('account_id', '=', account_id)
        .where('key', 'in', keys);
      const orphans = await tx
        .deleteFrom('sync_images')
        .where('account_id', '=', account_id)
        .where('key', 'in', keys)
        .where('key', 'not in', used)
        .where('uploaded_at', '<=', before)
        .returning(['key', 'size'])
        .execute();
      await tx
        .updateTable('sync_images')
        .set({ suspect: 0 })
        .where('account_id', '=', account_id)
        .where('key', 'in', keys)
        .execute();
      account.image_bytes -= sizeOf(orphans);
      // Under the account's lock, so that a new upload of the same key cannot be removed.
      for (const { key } of orphans)
        await rm(imagePath(settings.dataDir, account_id, key), { force: true });
    },
  );

/** Removes tombstones and unused images after 30 days. Several processes may run it at once. */
export async function purge(backend: Backend) {
  const now = backend.now();
  await purgeTombstones(backend, now - KEPT_MS);
  await purgeImages(backend, now - KEPT_MS);
  await removeAbandonedFiles(backend.settings.dataDir, now);
}

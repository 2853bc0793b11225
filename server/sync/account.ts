import type { Backend } from '../backend';
import type { Store } from '../store';
import type { SyncTables } from './tables';

const GB = 1024 ** 3;

/** Counted apart, so that an account full of photos still takes notes. */
export const ACCOUNT_LIMITS = { recordBytes: 2 * GB, imageBytes: 50 * GB };

export interface SyncBackend extends Backend {
  startedAt: number;
}

export type Account = SyncTables['sync_accounts'];

export const emptyAccount = (account_id: string): Account => ({
  account_id,
  head: 0,
  purged_through: 0,
  start_time: 0,
  start_seq: 0,
  record_bytes: 0,
  image_bytes: 0,
});

/**
 * Runs `work` in a transaction that holds the account's row, and saves its changes to that row.
 * Writers in other processes wait here, so sequence numbers commit in the order they are given.
 */
export function changeAccount<T>(
  store: Store,
  accountId: string,
  work: (tx: Store, account: Account) => Promise<T>,
): Promise<T> {
  return store.transaction().execute(async (tx) => {
    const account = await tx
      .insertInto('sync_accounts')
      .values(emptyAccount(accountId))
      .onConflict((conflict) =>
        conflict
          .column('account_id')
          .doUpdateSet(({ ref }) => ({ head: ref('sync_accounts.head') })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    const result = await work(tx, account);
    const { account_id, ...changed } = account;
    await tx
      .updateTable('sync_accounts')
      .set(changed)
      .where('account_id', '=', account_id)
      .execute();
    return result;
  });
}

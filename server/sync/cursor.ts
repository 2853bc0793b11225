import type { Page } from '@/protocol/sync';
import { Refusal } from '../errors';
import type { Store } from '../store';
import type { Account } from './account';

export interface Cursor {
  /** The device has every record up to this number. */
  seq: number;
  /** The head when its last full pull began: it holds nothing that was deleted before then. */
  floor: number;
  /** The head when it last heard: it holds no higher number. */
  head: number;
  purgedThrough: number;
  /** The start of the server that `head` came from. */
  startTime: number;
  startSeq: number;
}

const FIELDS = ['seq', 'floor', 'head', 'purgedThrough', 'startTime', 'startSeq'] as const;

export const formatCursor = (cursor: Cursor) => FIELDS.map((name) => cursor[name]).join('.');

export function parseCursor(text: string): Cursor {
  if (!/^\d{1,15}(\.\d{1,15}){5}$/.test(text)) throw new Refusal(400, 'badCursor');
  const numbers = text.split('.').map(Number);
  return Object.fromEntries(FIELDS.map((name, at) => [name, numbers[at]])) as Record<
    keyof Cursor,
    number
  >;
}

export const historyOf = (account: Account) => ({
  head: account.head,
  startTime: account.start_time,
  startSeq: account.start_seq,
});

/**
 * Logs the server's start for an account, before its first write since then. Until that write the
 * head has not moved, so this equals logging every account at the start, and costs the start nothing.
 */
export async function logStart(tx: Store, account: Account, startedAt: number) {
  if (startedAt <= account.start_time) return;
  account.start_time = startedAt;
  account.start_seq = account.head;
  await tx
    .insertInto('sync_starts')
    .values({ account_id: account.account_id, time: startedAt, seq: account.head })
    .execute();
}

/** The highest number that means the same write to this cursor and to this database. */
async function sharedHistory(store: Store, account: Account, cursor: Cursor): Promise<number> {
  if (cursor.startTime === account.start_time) return account.head;
  const [first, second] = await store
    .selectFrom('sync_starts')
    .select(['time', 'seq'])
    .where('account_id', '=', account.account_id)
    .where('time', '>=', cursor.startTime)
    .orderBy('time')
    .limit(2)
    .execute();
  // A start that this database never logged may lie in another history altogether.
  if (first?.time !== cursor.startTime || first.seq !== cursor.startSeq) return 0;
  return second?.seq ?? account.head;
}

/** Null when the cursor can be continued. Otherwise the device must pull in full. */
export async function resetFor(
  store: Store,
  account: Account,
  cursor: Cursor,
): Promise<Page['reset']> {
  const shared = await sharedHistory(store, account, cursor);
  if (cursor.head > shared) return { lostAfter: shared };
  const missedTombstones = Math.max(cursor.seq, cursor.floor) < account.purged_through;
  return missedTombstones ? { lostAfter: null } : null;
}

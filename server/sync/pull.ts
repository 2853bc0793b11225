import type { Page, PullQuery, Receipt } from '@/protocol/sync';
import type { Store } from '../store';
import { emptyAccount } from './account';
import { formatCursor, historyOf, parseCursor, resetFor } from './cursor';
import { missingImages } from './imageUses';

const PAGE_RECORDS = 1000;
const PAGE_BYTES = 2 * 1024 * 1024;

async function readAccount(store: Store, accountId: string, device = '') {
  const row = await store
    .selectFrom('sync_accounts')
    .selectAll()
    .select((query) =>
      query
        .selectFrom('sync_receipts')
        .select('receipt')
        .where('account_id', '=', accountId)
        .where('device', '=', device)
        .as('receipt'),
    )
    .where('account_id', '=', accountId)
    .executeTakeFirst();
  return row ?? { ...emptyAccount(accountId), receipt: null };
}

/** One page of the records in a range of numbers, and the number that it reaches. */
async function readRecords(store: Store, accountId: string, after: number, head: number) {
  const upTo = (seq: number) =>
    store
      .selectFrom('sync_records')
      .where('account_id', '=', accountId)
      .where('seq', '>', after)
      .where('seq', '<=', seq)
      .orderBy('seq');

  const sizes = await upTo(head)
    .select(['seq', 'size'])
    .limit(PAGE_RECORDS + 1)
    .execute();
  let bytes = 0;
  const overflow = sizes.find(
    ({ size }, at) => (bytes += size) > PAGE_BYTES || at === PAGE_RECORDS,
  );
  const seq = overflow ? overflow.seq - 1 : head;
  const rows = await upTo(seq).select('envelope').execute();
  const missing = await missingImages(store, accountId, upTo(seq).select('id'));
  return { seq, envelopes: rows.map((row) => row.envelope), missing };
}

/** A `Page` as JSON. Envelopes are stored as JSON too, and go out without being parsed. */
export async function pull(store: Store, accountId: string, query: PullQuery): Promise<string> {
  const before = await readAccount(store, accountId, query.device);
  const { head, purged_through: purgedThrough } = before;
  const given = query.since ? parseCursor(query.since) : null;
  const reset = given && (await resetFor(store, before, given));
  const from = given && !reset ? given : { seq: 0, floor: head };

  const idle = from.seq === head;
  const { seq, envelopes, missing } = idle
    ? { seq: head, envelopes: [], missing: [] }
    : await readRecords(store, accountId, from.seq, head);
  const account = idle ? before : await readAccount(store, accountId, query.device);
  // A purge between these reads may have taken a tombstone that this page should carry.
  if (account.purged_through !== purgedThrough) return pull(store, accountId, query);

  const rest: Omit<Page, 'records'> = {
    cursor: formatCursor({ ...historyOf(account), seq, floor: from.floor, purgedThrough }),
    // Against the later head: a record rewritten meanwhile has left the range, and is still owed.
    more: seq < account.head,
    progress: seq < account.head ? seq / account.head : 1,
    purgedThrough,
    missingImages: missing,
    receipt: account.receipt ? (JSON.parse(account.receipt) as Receipt) : null,
    reset,
  };
  return `{"records":[${envelopes.join()}],${JSON.stringify(rest).slice(1)}`;
}

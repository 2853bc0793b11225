import type { SelectQueryBuilder } from 'kysely';
import type { Envelope } from '@/protocol/sync';
import type { Store } from '../store';
import type { Tables } from '../store/tables';

/** Keeps a statement under either database's limit on parameters. */
const USES_PER_INSERT = 5000;

/** Remembers which images the records name, and returns the keys that have no bytes here. */
export async function noteImageUses(tx: Store, account_id: string, records: readonly Envelope[]) {
  const uses = records.flatMap(({ id, mediaKeys }) =>
    [...new Set(mediaKeys)].map((key) => ({ account_id, record_id: id, key })),
  );
  if (uses.length === 0) return [];
  while (uses.length > 0)
    await tx.insertInto('sync_image_uses').values(uses.splice(0, USES_PER_INSERT)).execute();

  return missingImages(
    tx,
    account_id,
    records.map(({ id }) => id),
  );
}

/** The keys that these records name and that have no bytes here. */
export async function missingImages(
  store: Store,
  accountId: string,
  recordIds: string[] | SelectQueryBuilder<Tables, 'sync_records', { id: string }>,
) {
  const missing = await store
    .selectFrom('sync_image_uses as use')
    .leftJoin('sync_images as image', (join) =>
      join.onRef('image.account_id', '=', 'use.account_id').onRef('image.key', '=', 'use.key'),
    )
    .select('use.key')
    .where('use.account_id', '=', accountId)
    .where('use.record_id', 'in', recordIds)
    .where('image.key', 'is', null)
    .execute();
  return missing.map(({ key }) => key);
}

/** The records were replaced or purged, which may have left their images without a use. */
export async function forgetImageUses(tx: Store, accountId: string, recordIds: readonly string[]) {
  if (recordIds.length === 0) return;
  const keys = tx
    .selectFrom('sync_image_uses')
    .select('key')
    .where('account_id', '=', accountId)
    .where('record_id', 'in', recordIds);
  await tx
    .updateTable('sync_images')
    .set({ suspect: 1 })
    .where('account_id', '=', accountId)
    .where('key', 'in', keys)
    .execute();
  await tx
    .deleteFrom('sync_image_uses')
    .where('account_id', '=', accountId)
    .where('record_id', 'in', recordIds)
    .execute();
}

import { isNewer, type NumberedEnvelope, type Refusal } from '@/protocol/sync';
import type { Store } from '../store';
import { ACCOUNT_LIMITS, type Account } from './account';
import { forgetImageUses, noteImageUses } from './imageUses';
import type { SyncTables } from './tables';

/** Stores each envelope that is not older than the version held. */
export async function storeRecords(
  tx: Store,
  account: Account,
  envelopes: NumberedEnvelope[],
  now: number,
) {
  if (envelopes.length === 0) return { refused: [], missingImages: [] };
  const { account_id } = account;
  const held = await tx
    .selectFrom('sync_records')
    .select(['id', 'updated_at as updatedAt', 'device', 'size'])
    .where('account_id', '=', account_id)
    .where(
      'id',
      'in',
      envelopes.map(({ id }) => id),
    )
    .execute();
  const heldById = new Map(held.map((row) => [row.id, row]));

  const rows: SyncTables['sync_records'][] = [];
  const accepted: NumberedEnvelope[] = [];
  const refused: Refusal[] = [];
  for (const envelope of envelopes) {
    const { id, seq, updatedAt, device, deleted } = envelope;
    const previous = heldById.get(id);
    if (previous && isNewer(previous, envelope)) continue;

    const json = JSON.stringify(envelope);
    const size = Buffer.byteLength(json);
    const bytes = account.record_bytes + size - (previous?.size ?? 0);
    // A full account still takes deletes, which are how it gets room again.
    if (bytes > ACCOUNT_LIMITS.recordBytes && !(previous && deleted)) {
      refused.push({ id, reason: 'accountFull' });
      continue;
    }
    account.record_bytes = bytes;
    accepted.push(envelope);
    const deleted_at = deleted ? now : null;
    rows.push({
      account_id,
      id,
      seq,
      updated_at: updatedAt,
      device,
      deleted_at,
      size,
      envelope: json,
    });
  }
  if (rows.length === 0) return { refused, missingImages: [] };

  await tx
    .insertInto('sync_records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['account_id', 'id']).doUpdateSet(({ ref }) => ({
        seq: ref('excluded.seq'),
        updated_at: ref('excluded.updated_at'),
        device: ref('excluded.device'),
        deleted_at: ref('excluded.deleted_at'),
        size: ref('excluded.size'),
        envelope: ref('excluded.envelope'),
      })),
    )
    .execute();
  const replaced = rows.map(({ id }) => id).filter((id) => heldById.has(id));
  await forgetImageUses(tx, account_id, replaced);
  return { refused, missingImages: await noteImageUses(tx, account_id, accepted) };
}

import { setTimeout as sleep } from 'node:timers/promises';
import type { Backend } from '../backend';
import { Refusal } from '../errors';
import { requestTokens, revokeToken, type NetworkTokens } from '../network/oauth';
import type { Store } from '../store';
import type { Tables } from '../store/tables';

export interface Grant {
  accessToken: string;
  scopes: string[];
  generation: number;
  /** Whether the network issued the token just now. */
  renewed: boolean;
}

type GrantRow = Tables['grants'];

const EXPIRY_MARGIN_MS = 60_000;
const LOCK_POLL_MS = 50;

function sealed({ vault, now }: Backend, accountId: string, tokens: NetworkTokens) {
  return {
    access_token: vault.seal(tokens.access_token, accountId),
    refresh_token: vault.seal(tokens.refresh_token, accountId),
    expires_at: now() + tokens.expires_in * 1000,
    locked_until: 0,
  };
}

/** Tokens sealed under an earlier `SERVER_SECRET` are lost, and a new sign-in replaces them. */
function unseal({ vault }: Backend, row: GrantRow, column: 'access_token' | 'refresh_token') {
  const token = vault.open(row[column], row.account_id);
  if (token === null) throw new Refusal(401, 'signedOut');
  return token;
}

const toGrant = (backend: Backend, row: GrantRow, renewed: boolean): Grant => ({
  accessToken: unseal(backend, row, 'access_token'),
  scopes: row.scopes.split(' '),
  generation: row.generation,
  renewed,
});

const findRow = ({ store }: Backend, accountId: string) =>
  store
    .selectFrom('grants')
    .selectAll()
    .where('account_id', '=', accountId)
    .executeTakeFirstOrThrow(() => new Refusal(401, 'signedOut'));

/** A new sign-in replaces the account's earlier tokens, for all of its devices. */
export async function saveGrant(
  backend: Backend,
  accountId: string,
  tokens: NetworkTokens,
  scopes: string,
) {
  const values = { ...sealed(backend, accountId, tokens), scopes };
  const row = await backend.store
    .insertInto('grants')
    .values({ ...values, account_id: accountId, generation: 1 })
    .onConflict((conflict) =>
      conflict
        .column('account_id')
        .doUpdateSet((eb) => ({ ...values, generation: eb('grants.generation', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return toGrant(backend, row, true);
}

/** The grant as stored, expired or not, so that sync never depends on the network being up. */
export const storedGrant = async (backend: Backend, accountId: string) =>
  toGrant(backend, await findRow(backend, accountId), false);

/** A grant that has not expired and is not the `rejected` one, refreshed if need be. */
export async function usableGrant(
  backend: Backend,
  accountId: string,
  rejected?: number,
): Promise<Grant> {
  for (;;) {
    const row = await findRow(backend, accountId);
    const isLive = row.expires_at - EXPIRY_MARGIN_MS > backend.now();
    if (isLive && row.generation !== rejected) return toGrant(backend, row, false);

    const renewed = await renewUnderLock(backend, row);
    if (renewed) return toGrant(backend, renewed, true);
    await sleep(LOCK_POLL_MS);
  }
}

/**
 * A refresh token works once. The lock is a lease on the row, so it holds across processes,
 * outlives a crash only briefly, and keeps no transaction open while the network answers.
 * Returns nothing when another caller got there first, or when the grant is gone.
 */
async function renewUnderLock(backend: Backend, row: GrantRow): Promise<GrantRow | undefined> {
  const { store, settings, now } = backend;
  const update = store
    .updateTable('grants')
    .where('account_id', '=', row.account_id)
    .where('generation', '=', row.generation)
    .returningAll();

  const lease = update
    .set({ locked_until: now() + settings.upstreamTimeoutMs * 2 })
    .where('locked_until', '<=', now());
  if (!(await lease.executeTakeFirst())) return undefined;

  try {
    const tokens = await requestTokens(settings, {
      grant_type: 'refresh_token',
      refresh_token: unseal(backend, row, 'refresh_token'),
    });
    if (!tokens) {
      await dropRefused(backend, row);
      return undefined;
    }
    const next = { ...sealed(backend, row.account_id, tokens), generation: row.generation + 1 };
    return await update.set(next).executeTakeFirst();
  } catch (error) {
    await update.set({ locked_until: 0 }).execute();
    throw error;
  }
}

export const deleteGrant = (tx: Store, accountId: string) =>
  tx.deleteFrom('grants').where('account_id', '=', accountId).returningAll();

/** Tells the network that a deleted grant's tokens are no longer wanted. */
export async function revokeGrant({ vault, settings }: Backend, row: GrantRow) {
  for (const column of ['refresh_token', 'access_token'] as const) {
    const token = vault.open(row[column], row.account_id);
    if (token) await revokeToken(settings, token);
  }
}

/** Revoking the app at the network signs every device out, a stolen one included. */
function dropRefused({ store }: Backend, row: GrantRow) {
  return store.transaction().execute(async (tx) => {
    const dropped = await deleteGrant(tx, row.account_id)
      .where('generation', '=', row.generation)
      .executeTakeFirst();
    if (dropped) await tx.deleteFrom('sessions').where('account_id', '=', row.account_id).execute();
  });
}

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import type { Client } from '@/protocol/auth';
import type { Backend } from '../backend';
import { hashToken, newToken } from '../crypto';
import type { Store } from '../store';
import { deleteGrant, revokeGrant } from './grants';

export interface Session {
  id: string;
  accountId: string;
}

const TOKEN_LIFE_MS = 2 * millisecondsInHour;
/** As long as the network's own refresh tokens last. */
export const IDLE_LIFE_MS = 180 * millisecondsInDay;

export async function createSession({ store, now }: Backend, accountId: string, client: Client) {
  const tokens = { sessionToken: newToken(), refreshToken: newToken() };
  await store
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      account_id: accountId,
      client,
      token_hash: hashToken(tokens.sessionToken),
      refresh_hash: hashToken(tokens.refreshToken),
      refreshed_at: now(),
    })
    .execute();
  return tokens;
}

export const findBySessionToken = ({ store, now }: Backend, token: string) =>
  store
    .selectFrom('sessions')
    .select(['id', 'account_id as accountId'])
    .where('token_hash', '=', hashToken(token))
    .where('refreshed_at', '>', now() - TOKEN_LIFE_MS)
    .executeTakeFirst();

export const findByRefreshToken = ({ store, now }: Backend, token: string) =>
  store
    .selectFrom('sessions')
    .select(['id', 'account_id as accountId', 'client'])
    .where('refresh_hash', '=', hashToken(token))
    .where('refreshed_at', '>', now() - IDLE_LIFE_MS)
    .executeTakeFirst();

/** The refresh token stays as it is: were it to change, a lost reply would sign the device out. */
export async function renewSessionToken({ store, now }: Backend, session: Session) {
  const token = newToken();
  await store
    .updateTable('sessions')
    .set({ token_hash: hashToken(token), refreshed_at: now() })
    .where('id', '=', session.id)
    .execute();
  return token;
}

/** Makes an account's sign-ins, sign-outs and erasure take turns, by writing its row. */
export const lockAccount = (tx: Store, id: string) =>
  tx.updateTable('accounts').set({ id }).where('id', '=', id).execute();

/** Ends one device's session. The account's last one takes the network's grant with it. */
export async function endSession(backend: Backend, { id, accountId }: Session) {
  const grant = await backend.store.transaction().execute(async (tx) => {
    await lockAccount(tx, accountId);
    await tx.deleteFrom('sessions').where('id', '=', id).execute();
    const others = tx.selectFrom('sessions').select('id').where('account_id', '=', accountId);
    return deleteGrant(tx, accountId)
      .where((eb) => eb.not(eb.exists(others)))
      .executeTakeFirst();
  });
  if (grant) await revokeGrant(backend, grant);
}

export async function endIdleSessions(backend: Backend): Promise<void> {
  const idle = await backend.store
    .selectFrom('sessions')
    .select(['id', 'account_id as accountId'])
    .where('refreshed_at', '<=', backend.now() - IDLE_LIFE_MS)
    .execute();
  for (const session of idle) await endSession(backend, session);
}

import type { Client, SessionReply, SignInRequest, User } from '@/protocol/auth';
import type { Backend } from '../backend';
import { publicConfig } from '../config';
import { Refusal } from '../errors';
import { identify, requestTokens, revokeToken, type NetworkTokens } from '../network/oauth';
import { bindHandle, isAllowed } from './allowedUsers';
import { saveGrant, storedGrant, usableGrant, type Grant } from './grants';
import { createSession, endSession, findByRefreshToken, renewSessionToken } from './sessions';

/** A browser has nowhere safe to keep the network's token, so it never sees it. */
const shownTo = (client: Client, { accessToken, ...rest }: Grant) =>
  client === 'phone' ? { ...rest, accessToken } : rest;

/** Exchanges a sign-in code and starts a session for the account that it belongs to. */
export async function signIn(backend: Backend, { code, verifier, client }: SignInRequest) {
  const { settings } = backend;
  const tokens = await requestTokens(settings, {
    grant_type: 'authorization_code',
    code,
    code_verifier: verifier,
    redirect_uri: publicConfig(backend).redirectUri,
  });
  if (!tokens) throw new Refusal(400, 'codeRefused');

  const user = await identify(settings, tokens.access_token);
  await bindHandle(backend, user);
  if (!(await isAllowed(backend, user.id))) {
    await revokeToken(settings, tokens.refresh_token);
    throw new Refusal(403, 'notAllowed');
  }
  return admit(backend, user, tokens, client);
}

/** Saves the account, its grant and a new session, all or nothing. */
export function admit(backend: Backend, user: User, tokens: NetworkTokens, client: Client) {
  const config = publicConfig(backend);
  return backend.store.transaction().execute(async (store) => {
    const profile = { handle: user.handle, name: user.name, avatar_url: user.avatarUrl };
    await store
      .insertInto('accounts')
      .values({ id: user.id, ...profile })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(profile))
      .execute();
    // OAuth leaves `scope` out when all that was asked for was granted.
    const scopes = tokens.scope ?? config.scopes.join(' ');
    const grant = await saveGrant({ ...backend, store }, user.id, tokens, scopes);
    const session = await createSession({ ...backend, store }, user.id, client);
    return { ...session, ...shownTo(client, grant), user, config } satisfies SessionReply;
  });
}

/** Renews the session token, and the network's too when the device says that it was `rejected`. */
export async function refresh(
  backend: Backend,
  refreshToken: string,
  rejected?: number,
): Promise<SessionReply> {
  const session = await findByRefreshToken(backend, refreshToken);
  if (!session) throw new Refusal(401, 'signedOut');
  const { accountId, client } = session;
  if (!(await isAllowed(backend, accountId))) {
    await endSession(backend, session);
    throw new Refusal(401, 'signedOut');
  }

  const grant =
    rejected === undefined
      ? await storedGrant(backend, accountId)
      : await usableGrant(backend, accountId, rejected);
  const user = await backend.store
    .selectFrom('accounts')
    .select(['id', 'handle', 'name', 'avatar_url as avatarUrl'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  const sessionToken = await renewSessionToken(backend, session);
  return { sessionToken, ...shownTo(client, grant), user, config: publicConfig(backend) };
}

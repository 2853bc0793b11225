import { randomBytes } from 'node:crypto';
import { DAY, HOUR, SECOND } from '@/lib/time';
import type { Token, User, World } from '../world/types';

export const CLIENT = { id: 'stand-in-client', secret: 'stand-in-secret' };

export const SCOPES = `tweet.read tweet.write users.read offline.access dm.read dm.write media.write
  like.read like.write follows.read follows.write bookmark.read bookmark.write`.split(/\s+/);

const LIFETIME = { access: 2 * HOUR, refresh: 180 * DAY };

export const newSecret = () => randomBytes(24).toString('base64url');

export function issueTokens(world: World, user: User, asked = SCOPES, grant = newSecret()) {
  const scopes = asked.filter((scope) => user.access !== 'noMessages' || !scope.startsWith('dm.'));
  function issue(kind: Token['kind']) {
    const secret = `x-${kind}-${newSecret()}`;
    const expiresAt = world.now() + LIFETIME[kind];
    world.tokens.set(secret, { kind, grant, userId: user.id, scopes, expiresAt });
    return secret;
  }
  return {
    token_type: 'bearer',
    expires_in: LIFETIME.access / SECOND,
    access_token: issue('access'),
    scope: scopes.join(' '),
    refresh_token: scopes.includes('offline.access') ? issue('refresh') : undefined,
  };
}

/** The access token in an Authorization header, whether or not it has expired. */
export function bearerOf(world: World, header = '') {
  const token = world.tokens.get(/^Bearer (.+)$/i.exec(header)?.[1] ?? '');
  return token?.kind === 'access' ? token : undefined;
}

export function dropTokens(world: World, unwanted: (token: Token) => boolean) {
  for (const [secret, token] of world.tokens) if (unwanted(token)) world.tokens.delete(secret);
}

import { FailureError, failureOf } from '@/lib/failure';
import type { SessionReply } from '@/protocol/auth';
import { GENERATION_HEADER, ROUTES } from '@/protocol/routes';
import { refreshSession } from './auth';
import { send, type Link } from './send';
import type { Call, Session } from './types';
import type { Reply } from './wholeReply';

export interface Credentials extends Omit<SessionReply, 'sessionToken'> {
  /** A browser keeps no token across a reload, so it starts without one. */
  sessionToken?: string;
  /** The session was refused for good. Only a new sign-in helps. */
  lost?: boolean;
  /** It was lost because this device erased the account from the server. */
  erased?: boolean;
}

interface Owner {
  /** Aborts when the account closes. */
  lifetime: AbortSignal;
  onRefreshed(credentials: Credentials): void;
  onLost(): void;
}

/** A reply, with the generation of the network's token if the call carried one. */
type Attempt = (held: Credentials) => Promise<{ reply: Reply; generation?: number }>;

/** A browser may need a session token, then another device's newer grant, then a new one. */
const MOST_ATTEMPTS = 4;

export function createSession(link: Link, initial: Credentials, owner: Owner): Session {
  let current = initial;
  let refreshing: Promise<void> | null = null;
  let { lost } = initial;

  function lose(): never {
    if (!lost) owner.onLost();
    lost = true;
    throw new FailureError({ kind: 'signedOut' });
  }

  async function refresh(rejected?: number) {
    try {
      const request = { refreshToken: current.refreshToken, rejected };
      const reply = await refreshSession(link, request, owner.lifetime);
      // Another tab has signed in as someone else, and the cookie is now theirs.
      if (reply.user.id !== current.user.id) lose();
      current = { ...current, ...reply };
      owner.onRefreshed(current);
    } catch (error) {
      if (failureOf(error).kind === 'signedOut') lose();
      throw error;
    } finally {
      refreshing = null;
    }
  }

  /** Calls that are refused together share one refresh. */
  async function replace(refused: Credentials, rejected?: number) {
    if (refused === current) refreshing ??= refresh(rejected);
    await refreshing;
  }

  async function authorized(attempt: Attempt): Promise<Reply> {
    if (lost) lose();
    if (!current.sessionToken) await replace(current);

    for (let count = 0; count < MOST_ATTEMPTS; count += 1) {
      const held = current;
      const { reply, generation } = await attempt(held);
      if (reply.status !== 401) return reply;
      // Only the refusal of a token issued for this very call, and not replaced since, is final.
      const wasNew = count > 0 && (generation === undefined || held.renewed);
      if (wasNew && held === current && !refreshing) lose();
      await replace(held, generation);
    }
    throw new FailureError({ kind: 'unreachable' });
  }

  const sendAs = (token: string | undefined, url: string, call: Call = {}) =>
    send(
      link,
      url,
      { ...call, headers: { ...call.headers, authorization: `Bearer ${token}` } },
      owner.lifetime,
    );

  const toBackend =
    (path: string, call?: Call): Attempt =>
    async (held) => ({
      reply: await sendAs(held.sessionToken, link.serverUrl() + path, call),
    });

  const direct =
    (path: string, call?: Call): Attempt =>
    async (held) => ({
      reply: await sendAs(held.accessToken, held.config.apiUrl + path, call),
      generation: held.generation,
    });

  const passedThrough =
    (path: string, call?: Call): Attempt =>
    async (held) => {
      const { reply } = await toBackend(ROUTES.passThrough + path, call)(held);
      const generation = reply.headers.get(GENERATION_HEADER);
      if (generation) return { reply, generation: Number(generation) };
      if (reply.status === 401) return { reply };
      // The backend's own trouble, such as its 429, must not pass for the network's answer.
      throw new FailureError({ kind: reply.status === 504 ? 'timeout' : 'unreachable' });
    };

  const toNetwork = link.client === 'phone' ? direct : passedThrough;
  return {
    callBackend: (path, call) => authorized(toBackend(path, call)),
    callNetwork: (path, call) => authorized(toNetwork(path, call)),
    scopes: () => current.scopes,
    config: () => current.config,
  };
}

import type { ZodMiniType } from 'zod/mini';
import { FailureError } from '@/lib/failure';
import {
  configReply,
  sessionReply,
  type RefreshRequest,
  type SignInRequest,
} from '@/protocol/auth';
import { errorReply } from '@/protocol/errors';
import { ROUTES } from '@/protocol/routes';
import { send, type Link } from './send';
import type { Reply } from './wholeReply';
import type { Call } from './types';

const REFUSALS = ['signedOut', 'codeRefused', 'notAllowed', 'clientRefused'] as const;

export const postJson = (body: object): Call => ({
  method: 'POST',
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(body),
});

/** A reply's body, or undefined when it has another shape, as a proxy's error page does. */
export const bodyOf = async <T>(reply: Reply, schema: ZodMiniType<T>) =>
  schema.safeParse(await reply.json().catch(() => null)).data;

/** Only the backend's own word counts as a refusal: a bare 401 may be a proxy's. */
async function read<T>(reply: Reply, schema: ZodMiniType<T>): Promise<T> {
  if (!reply.ok) {
    const code = (await bodyOf(reply, errorReply))?.error;
    throw new FailureError({ kind: REFUSALS.find((kind) => kind === code) ?? 'unreachable' });
  }
  const body = await bodyOf(reply, schema);
  if (!body) throw new FailureError({ kind: 'unreachable' });
  return body;
}

const post = (link: Link, path: string, body: object, lifetime?: AbortSignal) =>
  send(link, link.serverUrl() + path, postJson(body), lifetime);

export const fetchConfig = async (link: Link) =>
  read(await send(link, link.serverUrl() + ROUTES.config, {}), configReply);

export const exchangeCode = async (link: Link, proof: Omit<SignInRequest, 'client'>) =>
  read(await post(link, ROUTES.signIn, { ...proof, client: link.client }), sessionReply);

export const refreshSession = async (link: Link, request: RefreshRequest, lifetime: AbortSignal) =>
  read(await post(link, ROUTES.refresh, request, lifetime), sessionReply);

/** In a browser there is no token to give: the cookie names the session. */
export async function revokeSession(link: Link, refreshToken?: string): Promise<void> {
  const reply = await post(link, ROUTES.signOut, { refreshToken });
  if (!reply.ok) throw new FailureError({ kind: 'unreachable' });
}

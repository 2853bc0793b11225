import { FailureError } from '@/lib/failure';
import type { Secrets } from '@/platform/secrets';
import {
  accountsReply,
  connectRequest,
  readLaterRefusal,
  type ConnectRequest,
} from '@/protocol/readLater';
import { ROUTES } from '@/protocol/routes';
import type { AccountContext } from '../context';
import { bodyOf, postJson } from '../session/auth';
import type { Reply } from '../session/wholeReply';
import type { Call } from '../session/types';
import { keepAccounts, knownAccounts } from './handles';

const LIST_TIMEOUT_MS = 4000;

async function ask({ session }: AccountContext, path: string, call?: Call) {
  const reply = await session.callBackend(ROUTES.readLater + path, call);
  if (reply.ok) return reply;
  const refusal = await bodyOf(reply, readLaterRefusal);
  throw new FailureError(refusal ? { kind: refusal.error } : { kind: 'unreachable' });
}

async function keepListed(context: AccountContext, secrets: Secrets, reply: Reply) {
  const listed = await bodyOf(reply, accountsReply);
  if (!listed) throw new FailureError({ kind: 'unreachable' });
  await keepAccounts(context, secrets, listed.accounts);
  return listed.accounts;
}

/** Learns of accounts that another device connected or removed. */
export const refreshAccounts = async (context: AccountContext, secrets: Secrets) =>
  keepListed(context, secrets, await ask(context, '', { timeoutMs: LIST_TIMEOUT_MS }));

/** The picker waits for the backend only when this device knows of no account. */
export async function accountsToOffer(context: AccountContext, secrets: Secrets) {
  const known = await knownAccounts(context, secrets);
  const fresh = refreshAccounts(context, secrets).catch(() => known);
  return known.length > 0 ? known : fresh;
}

export async function connectAccount(
  context: AccountContext,
  { secrets, form }: { secrets: Secrets; form: ConnectRequest },
) {
  const { data, error } = connectRequest.safeParse(form);
  if (error) {
    const fields = error.issues.map(({ path }) => path[0] as keyof ConnectRequest);
    throw new FailureError({ kind: 'serviceFormInvalid', fields });
  }
  await keepListed(context, secrets, await ask(context, '', postJson(data)));
}

export async function removeAccount(
  context: AccountContext,
  { secrets, handle }: { secrets: Secrets; handle: string },
) {
  await keepListed(context, secrets, await ask(context, `/${handle}`, { method: 'DELETE' }));
}

export async function saveLink(
  context: AccountContext,
  { handle, url }: { handle: string; url: string },
) {
  await ask(context, `/${handle}/links`, postJson({ url }));
}

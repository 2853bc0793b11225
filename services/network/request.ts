import type { Bill } from '@/db/usage/charges';
import { FailureError, type Failure } from '@/lib/failure';
import { isBlockage } from '@/lib/failure/network';
import { wireReply, type WireReply } from '@/lib/post/wire';
import { holdOn } from '@/lib/usage/limits';
import { billingDay, type PricedItem } from '@/lib/usage/prices';
import type { AccountContext } from '../context';
import type { Call } from '../session/types';
import { currentLimits, recordCall } from './ledger';
import { endOfPause } from './limits';
import { readAbsence, readRefusal } from './problems';

export interface CallOptions {
  /** Background or timed work, which counts against the daily budget. */
  automatic?: boolean;
  signal?: AbortSignal;
}

export interface NetworkRequest extends Omit<Call, 'signal'> {
  /** Names the allowance that the network counts this call against. */
  endpoint: string;
  path: string;
  query?: Record<string, string | number | null | undefined>;
  json?: object;
  /** What the path names, so that its absence can be explained. */
  subject?: 'post' | 'user';
  /** What each object under `data` is billed as. */
  reads?: PricedItem;
  /** What the call itself is billed as. */
  action?: PricedItem;
}

/** Every call to the network passes here, to respect its limits and count what it costs. */
export async function request(
  context: AccountContext,
  call: NetworkRequest,
  { automatic = false, signal }: CallOptions = {},
): Promise<WireReply> {
  const { endpoint, subject, action } = call;
  const hold = holdOn(await currentLimits(context), endpoint, context.now());
  if (hold) throw new FailureError(hold);

  const response = await send(context, call, signal);
  const body: unknown = await response.json().catch(() => null);
  const reply = response.ok ? wireReply.safeParse(body).data : undefined;
  const failure = response.ok ? null : readRefusal(response.status, body, subject);
  const outcome = { endpoint, response, failure, now: context.now() };
  const day = billingDay(outcome.now);
  const bill = reply && { day, automatic, action, objects: billedObjects(reply, call.reads) };
  await recordCall(context, { ...outcome, bill });

  if (failure && response.status === 429 && !isBlockage(failure))
    fail({ kind: 'rateLimited', until: endOfPause(outcome) });
  if (!reply) fail(failure ?? { kind: signal?.aborted ? 'cancelled' : 'unreadableReply' });
  // A missing post or account can also come as a 200 that holds nothing but errors.
  if (subject && !reply.data && !reply.meta && reply.errors.length > 0)
    fail({ kind: readAbsence(reply.errors[0], subject) });
  return reply;
}

function fail(failure: Failure): never {
  throw new FailureError(failure);
}

function send(context: AccountContext, call: NetworkRequest, signal: AbortSignal | undefined) {
  const { path, query = {}, json, method, headers, body, timeoutMs } = call;
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value == null ? [] : [[name, String(value)]],
  );
  const content = json
    ? { headers: { 'content-type': 'application/json' }, body: JSON.stringify(json) }
    : { headers, body };
  return context.session.callNetwork(
    pairs.length > 0 ? `${path}?${new URLSearchParams(pairs)}` : path,
    { method, timeoutMs, signal, ...content },
  );
}

/** The network does not say whether included objects are billed, so they count as if they were. */
function billedObjects({ data, includes }: WireReply, reads?: PricedItem): Bill['objects'] {
  const { tweets = [], posts = [], users = [] } = includes ?? {};
  const bill = (item: PricedItem, objects: unknown[]) =>
    objects.flatMap((object): Bill['objects'] => {
      const id = (object as { id?: unknown } | null)?.id;
      return typeof id === 'string' ? [[item, id]] : [];
    });
  return [
    ...(reads ? bill(reads, [data].flat()) : []),
    ...bill('postRead', [...tweets, ...posts]),
    ...bill('userRead', users),
  ];
}

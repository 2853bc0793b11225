import type { Bill } from '@/db/usage/charges';
import { FailureError, type Failure } from '@/lib/failure';
import { isBlockage } from '@/lib/failure/network';
import { wireReply, type WireReply } from '@/lib/post/wire';
import type { Reading } from '@/lib/usage/budget';
import { holdOn } from '@/lib/usage/limits';
import { billingDay, type PricedItem } from '@/lib/usage/prices';
import type { AccountContext } from '../context';
import type { Call } from '../session/types';
import type { Reply } from '../session/wholeReply';
import { withinBudget } from '../usage/budget';
import { currentLimits, recordCall } from './ledger';
import { endOfPause } from './limits';
import { readAbsence, readRefusal } from './problems';

export const LARGEST_PAGE = 100;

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
  reads?: Reading;
  /** How many objects a list is asked for, and the fewest that its endpoint accepts. */
  page?: { wanted: number; smallest: number };
  /** What the call itself is billed as. */
  action?: PricedItem;
}

/** Every call to the network passes here, to respect its limits and count what it costs. */
async function exchange<Content>(
  context: AccountContext,
  call: NetworkRequest,
  { automatic = false, signal }: CallOptions,
  read: (response: Reply) => Promise<{ content: Content; objects: Bill['objects'] }>,
): Promise<Content> {
  const { endpoint, subject, action } = call;
  const hold = holdOn(await currentLimits(context), endpoint, context.now());
  if (hold) fail(hold);

  const response = await send(context, call, signal);
  const reply = response.ok ? await read(response).catch(() => undefined) : undefined;
  const failure = response.ok
    ? null
    : readRefusal(response.status, await response.json().catch(() => null), subject);
  const outcome = { endpoint, response, failure, now: context.now() };
  const bill = reply && { day: billingDay(outcome.now), automatic, action, objects: reply.objects };
  await recordCall(context, { ...outcome, bill });

  if (failure && response.status === 429 && !isBlockage(failure))
    fail({ kind: 'rateLimited', until: endOfPause(outcome) });
  if (!reply) fail(failure ?? { kind: signal?.aborted ? 'cancelled' : 'unreadableReply' });
  return reply.content;
}

/** A call that answers in JSON. An automatic one asks for no more than the budget has room for. */
export async function request(
  context: AccountContext,
  call: NetworkRequest,
  options: CallOptions = {},
): Promise<WireReply> {
  const { subject, reads, page } = call;
  const ask = (room: number) => {
    const size = page && Math.min(room, LARGEST_PAGE, Math.max(page.smallest, page.wanted));
    const sized = { ...call, query: { ...call.query, max_results: size } };
    return exchange(context, sized, options, async (response) => {
      const content = wireReply.parse(await response.json());
      return { content, objects: billedObjects(content, reads) };
    });
  };
  const reply = await (options.automatic && reads
    ? withinBudget(context, { reading: reads, fewest: page?.smallest ?? 1 }, ask)
    : ask(Infinity));
  // A missing post or account can also come as a 200 that holds nothing but errors.
  if (subject && !reply.data && !reply.meta && reply.errors.length > 0)
    fail({ kind: readAbsence(reply.errors[0], subject) });
  return reply;
}

/** A call that answers with a file. */
export const requestBytes = (context: AccountContext, call: NetworkRequest) =>
  exchange(context, call, {}, async (response) => {
    const content = new Uint8Array(await response.arrayBuffer());
    // A hotel's sign-in page answers 200 too.
    const isPage = response.headers.get('content-type')?.startsWith('text/');
    if (isPage || content.length === 0) fail({ kind: 'unreadableReply' });
    return { content, objects: [] };
  });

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

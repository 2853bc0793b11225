import { Mutex } from 'async-mutex';
import { inboxCalls, inboxCursor, NO_CURSOR, type InboxCursor } from '@/db/messages/cursor';
import { FailureError, onFailure } from '@/lib/failure';
import { heldUntil, recentCalls } from '@/lib/messages/pacing';
import { compareIds } from '@/lib/post/ids';
import { perAccount, type AccountContext } from '../context';
import { fetchMessageEvents, type MessageEvent } from '../network/messages';
import type { PageOptions } from '../network/pages';
import type { CallOptions } from '../network/request';
import { storeEvents } from './events';

// Each event is billed and each call is rationed, so pages start small and grow.
const SMALLEST_PAGE = 5;
const GROWTH = 4;
const HISTORY_PAGE = 50;

const turnsOf = perAccount(() => new Mutex());

async function fetchPage(context: AccountContext, options: PageOptions & { limit: number }) {
  if (!context.online.get()) throw new FailureError({ kind: 'offline' });
  await context.db.write(async (tx) => {
    const now = context.now();
    const calls = await inboxCalls.read(tx);
    const until = heldUntil(calls, now);
    if (until) throw new FailureError({ kind: 'inboxResting', until });
    await inboxCalls.write(tx, [...recentCalls(calls, now), now]);
  });
  return fetchMessageEvents(context, options);
}

/** A page commits with the cursor that covers it, so a pull can stop anywhere. */
const commit = (context: AccountContext, events: MessageEvent[], cursor: InboxCursor) =>
  context.db.write(async (tx) => {
    await storeEvents(tx, context.user.id, events);
    await inboxCursor.write(tx, cursor);
  });

async function catchUp(context: AccountContext, options?: CallOptions): Promise<void> {
  for (let limit = SMALLEST_PAGE; ; limit *= GROWTH) {
    const cursor = await context.db.read(inboxCursor.read);
    const knownId = cursor.newestId;
    const { events, nextToken } = await fetchPage(context, {
      ...options,
      limit: knownId ? limit : HISTORY_PAGE,
      pageToken: cursor.catchUp?.token,
    });
    const fresh = events.filter((event) => compareIds(event.id, knownId ?? '0') > 0);
    const newestId = cursor.catchUp?.newestId ?? fresh[0]?.id ?? knownId ?? '0';

    if (!knownId) return commit(context, fresh, { ...cursor, newestId, earlierToken: nextToken });
    if (!nextToken || fresh.length < events.length)
      return commit(context, fresh, { ...cursor, newestId, catchUp: null });
    await commit(context, fresh, { ...cursor, catchUp: { token: nextToken, newestId } });
  }
}

/** Returns once every event that the network had when it was called is stored. */
export const pullMessages = (context: AccountContext, options?: CallOptions) =>
  turnsOf(context).runExclusive(async () => {
    const cursor = await context.db.read(inboxCursor.read);
    const abandon = () => commit(context, [], { ...cursor, catchUp: null });
    if (cursor.catchUp) await catchUp(context, options).catch(onFailure('staleCursor', abandon));
    await catchUp(context, options);
  });

/** Extends the stored history by a page. */
export const pullEarlierMessages = (context: AccountContext) =>
  turnsOf(context).runExclusive(async () => {
    async function extend() {
      const cursor = await context.db.read(inboxCursor.read);
      if (!cursor.earlierToken) return;
      const page = await fetchPage(context, {
        limit: HISTORY_PAGE,
        pageToken: cursor.earlierToken,
      });
      await commit(context, page.events, { ...cursor, earlierToken: page.nextToken });
    }
    // Only paging from the top again yields a new token.
    async function startOver() {
      await catchUp(context);
      await commit(context, [], NO_CURSOR);
      await catchUp(context);
      await extend();
    }
    await extend().catch(onFailure('staleCursor', startOver));
  });

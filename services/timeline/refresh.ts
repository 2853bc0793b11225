import { Mutex } from 'async-mutex';
import type { Transaction } from '@/db/database';
import { cachePosts, pruneLoosePosts } from '@/db/posts';
import { feedCursor, type IdRange } from '@/db/timeline/cursor';
import { feedGaps } from '@/db/timeline/read';
import { addToFeed, closeGap, openGap, pruneFeed } from '@/db/timeline/write';
import { listedId } from '@/lib/post/facts';
import { timeOfId } from '@/lib/post/ids';
import type { Post } from '@/lib/post/types';
import { SECOND } from '@/lib/time';
import type { Feed } from '@/lib/timeline/rows';
import { perAccount, type AccountContext } from '../context';
import { fetchHome, fetchMentions } from '../network/timelines';

interface FeedRequest {
  feed: Feed;
  automatic?: boolean;
  signal?: AbortSignal;
}

/** How long after a newer post an older one can still become visible. */
const LATEST_ARRIVAL_MS = 10 * SECOND;

// One fetch a feed at a time, so that two callers never pay for the same posts.
const turns = perAccount(() => ({ home: new Mutex(), mentions: new Mutex() }));

/** The newest page of a range. `restBelow` is the id under which more of the range remains. */
async function fetchRange(
  context: AccountContext,
  { feed, ...options }: FeedRequest,
  range: Partial<IdRange>,
) {
  const fetchPage = feed === 'home' ? fetchHome : fetchMentions;
  const page = await fetchPage(context, { ...options, ...range });
  const { posts, related } = page;
  return {
    ...page,
    restBelow: page.nextToken ? page.oldestId : null,
    async store(tx: Transaction) {
      await cachePosts(tx, related);
      return addToFeed(tx, feed, posts);
    },
  };
}

/** Fetches a page between two ids. What it does not reach stays as a gap. */
async function fillRange(
  context: AccountContext,
  request: FeedRequest,
  range: IdRange,
  settle: (tx: Transaction) => Promise<void>,
) {
  const { store, restBelow } = await fetchRange(context, request, range);
  return context.db.write(async (tx) => {
    await settle(tx);
    if (restBelow) await openGap(tx, request.feed, { sinceId: range.sinceId, untilId: restBelow });
    return store(tx);
  });
}

/** From the newest id down to a known one, passing at most two posts that would be read again. */
function stretchBelow(newestId: string, knownIds: readonly string[]): IdRange | null {
  const lateFrom = timeOfId(newestId) - LATEST_ARRIVAL_MS;
  const below = knownIds.filter((id) => id !== newestId).slice(0, 3);
  const sinceId = below.find((id) => timeOfId(id) <= lateFrom) ?? below.at(-1);
  return sinceId ? { sinceId, untilId: newestId } : null;
}

/** Fetches what is new and returns it. More than a page leaves a gap, for the reader to fill. */
export function refreshFeed(context: AccountContext, request: FeedRequest): Promise<Post[]> {
  const { feed } = request;
  const cursor = feedCursor(feed);
  return turns(context)[feed].runExclusive(async () => {
    const { newestId: sinceId, unsettled } = await context.db.read(cursor.read);
    // Posts can become visible out of order. Looking again just below the newest finds such a
    // post, and usually costs nothing, since only what is returned is billed.
    const late = unsettled
      ? await fillRange(context, request, unsettled, (tx) => cursor.update(tx, { unsettled: null }))
      : [];

    const { store, newestId, restBelow, posts } = await fetchRange(
      context,
      request,
      sinceId ? { sinceId } : {},
    );
    return context.db.write(async (tx) => {
      await cursor.update(tx, {
        fetched: true,
        ...(!sinceId && { oldestId: restBelow }),
        ...(newestId && {
          newestId,
          unsettled: stretchBelow(newestId, posts.map(listedId).concat(sinceId ?? [])),
        }),
      });
      if (sinceId && restBelow) await openGap(tx, feed, { sinceId, untilId: restBelow });
      const added = await store(tx);
      if (added.length > 0) {
        await pruneFeed(tx, feed);
        await pruneLoosePosts(tx);
      }
      return [...late, ...added];
    });
  });
}

export function fillGap(
  context: AccountContext,
  { feed, untilId }: { feed: Feed; untilId: string },
) {
  return turns(context)[feed].runExclusive(async () => {
    const gaps = await context.db.read((reader) => feedGaps(reader, feed));
    const sinceId = gaps.find((gap) => gap.untilId === untilId)?.sinceId;
    if (sinceId)
      await fillRange(context, { feed }, { sinceId, untilId }, (tx) => closeGap(tx, feed, untilId));
  });
}

export function loadOlder(context: AccountContext, feed: Feed) {
  const cursor = feedCursor(feed);
  return turns(context)[feed].runExclusive(async () => {
    const { oldestId: untilId } = await context.db.read(cursor.read);
    if (!untilId) return;
    const { store, restBelow } = await fetchRange(context, { feed }, { untilId });
    await context.db.write(async (tx) => {
      await store(tx);
      await cursor.update(tx, { oldestId: restBelow });
    });
  });
}

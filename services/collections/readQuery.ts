import type { Gap, SearchCursor } from '@/lib/collections/types';
import { onFailure } from '@/lib/failure';
import { timeOfId } from '@/lib/post/ids';
import { SEARCH_REACH_MS, SMALLEST_SEARCH } from '@/lib/search/reach';
import type { AccountContext } from '../context';
import type { RangeOptions } from '../network/pages';
import type { CallOptions } from '../network/request';
import { searchRecent } from '../network/search';
import { checkMayCall } from '../refresh/permit';

interface Reading {
  query: string;
  cursor: SearchCursor | undefined;
  most: number;
}

/** Reads the newest posts past a query's cursor, and names any stretch that it could not cover. */
export async function readQuery(
  context: AccountContext,
  { query, cursor, most }: Reading,
  options: CallOptions,
) {
  const searchedAt = context.now();
  let sinceId = cursor?.sinceId ?? null;
  const ask = async (range: RangeOptions) => {
    await checkMayCall(context, options);
    return searchRecent(context, query, { ...options, ...range, sinceId });
  };

  let page = await ask({ limit: most }).catch(
    // With a slow clock, an id can be too old for the network while it still looks fresh here.
    onFailure('staleCursor', () => {
      sinceId = null;
      return ask({ limit: most });
    }),
  );
  const posts = [...page.posts];
  let { newestId, oldestId } = page;
  // A page counts as at least the smallest, so that a run of empty ones comes to an end.
  let room = most - Math.max(posts.length, SMALLEST_SEARCH);
  while (page.nextToken && room >= SMALLEST_SEARCH) {
    page = await ask({ limit: room, pageToken: page.nextToken });
    posts.push(...page.posts);
    room -= Math.max(page.posts.length, SMALLEST_SEARCH);
    newestId ??= page.newestId;
    oldestId = page.oldestId ?? oldestId;
  }

  const gaps: Gap[] = [];
  const horizon = searchedAt - SEARCH_REACH_MS;
  const coveredTo = cursor?.searchedAt ?? horizon;
  if (coveredTo < horizon) gaps.push({ cause: 'away', from: coveredTo, to: horizon });
  if (page.nextToken) {
    const to = oldestId ? timeOfId(oldestId) : searchedAt;
    gaps.push({ cause: 'busy', from: Math.min(Math.max(coveredTo, horizon), to), to });
  }
  return { posts, gaps, cursor: { sinceId: newestId ?? sinceId, searchedAt } };
}

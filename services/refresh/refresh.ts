import { lastAutomaticRun, type RunResult } from '@/db/collections/lastRun';
import { forgetUnannounced } from '@/db/collections/runs';
import { FailureError, failureOf, type Failure } from '@/lib/failure';
import { ignoreFailure } from '@/lib/quietly';
import { matchTimeline } from '../collections/matchTimeline';
import type { RunOptions } from '../collections/options';
import { searchNetwork } from '../collections/searchNetwork';
import { perAccount, type AccountContext } from '../context';
import { refreshFeed } from '../timeline/refresh';
import { checkMayCall } from './permit';

export interface RefreshOptions extends RunOptions {
  /** Called once the timeline is stored and matched, before the collections search the network. */
  onTimeline?: (failure: Failure | null) => void;
}

const fetchesOf = perAccount(() => ({ running: 0 }));

/** The engine loads on first use, after the first screen. Sync shows its own failures in Settings. */
export const syncQuietly = (context: AccountContext, signal?: AbortSignal) =>
  ignoreFailure(import('../sync/sync').then(({ syncNow }) => syncNow(context, { signal })));

/** Matches posts that came by scrolling or from a gap, unless a refresh is about to. */
export async function matchBetweenRefreshes(context: AccountContext): Promise<void> {
  if (fetchesOf(context).running === 0) await matchTimeline(context);
}

async function fetchTimeline(context: AccountContext, { automatic, signal }: RunOptions) {
  fetchesOf(context).running += 1;
  try {
    await checkMayCall(context, { automatic, signal });
    const posts = await refreshFeed(context, { feed: 'home', automatic, signal });
    return { newPosts: posts.length, failure: null };
  } catch (error) {
    return { newPosts: 0, failure: failureOf(error) };
  } finally {
    fetchesOf(context).running -= 1;
  }
}

/**
 * The one refresh, in the foreground and the background alike: the timeline, the smart collections
 * and sync. Each step commits by itself and none needs the one before it to have worked.
 * It throws the timeline's failure; collections and sync report theirs in their own places.
 */
export async function refreshAll(
  context: AccountContext,
  { onTimeline, ...options }: RefreshOptions = {},
): Promise<RunResult> {
  const timeline = await fetchTimeline(context, options);
  if (!options.unattended) void syncQuietly(context);
  const matched = await matchTimeline(context, options);
  onTimeline?.(timeline.failure);
  const search = await searchNetwork(context, options);
  const result = {
    at: context.now(),
    newPosts: timeline.newPosts,
    gathered: matched + search.gathered,
    failure:
      timeline.failure ??
      search.failure ??
      (options.signal?.aborted ? ({ kind: 'cancelled' } as const) : null),
  };

  await context.db.write(async (tx) => {
    if (options.automatic) await lastAutomaticRun.write(tx, result);
    if (!options.unattended) await forgetUnannounced(tx);
  });
  if (timeline.failure) throw new FailureError(timeline.failure);
  return result;
}

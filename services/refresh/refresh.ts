import { lastAutomaticRun, type RunResult } from '@/db/collections/lastRun';
import { forgetUnannounced } from '@/db/collections/runs';
import { FailureError, failureOf } from '@/lib/failure';
import { matchTimeline } from '../collections/matchTimeline';
import type { RunOptions } from '../collections/options';
import { searchNetwork } from '../collections/searchNetwork';
import type { AccountContext } from '../context';
import { refreshFeed } from '../timeline/refresh';
import { checkMayCall } from './permit';

async function fetchTimeline(context: AccountContext, { automatic, signal }: RunOptions) {
  try {
    await checkMayCall(context, { automatic, signal });
    const posts = await refreshFeed(context, { feed: 'home', automatic, signal });
    return { newPosts: posts.length, failure: null };
  } catch (error) {
    return { newPosts: 0, failure: failureOf(error) };
  }
}

/**
 * The one refresh, in the foreground and the background alike: the timeline, the smart collections
 * and sync. Each step commits by itself and none needs the one before it to have worked.
 * It throws the timeline's failure; collections and sync report theirs in their own places.
 */
export async function refreshAll(
  context: AccountContext,
  options: RunOptions = {},
): Promise<RunResult> {
  const timeline = await fetchTimeline(context, options);
  const matched = await matchTimeline(context, options);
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

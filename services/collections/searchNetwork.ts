import { Mutex } from 'async-mutex';
import { runningCollections, type RunningCollection } from '@/db/collections/runs';
import { putRuns } from '@/db/collections/write';
import type { Reader } from '@/db/database';
import { mergeGaps } from '@/lib/collections/gaps';
import { queriesFor } from '@/lib/collections/queries';
import { failureOf, type Failure } from '@/lib/failure';
import { createMatcher } from '@/lib/words/matcher';
import { perAccount, type AccountContext } from '../context';
import { LONGEST_QUERY } from '../network/search';
import { gather } from './gather';
import type { RunOptions } from './options';
import { readQuery } from './readQuery';

const MOST_POSTS_A_RUN = 100;

interface Outcome {
  gathered: number;
  failure: Failure | null;
}

/** One search at a time: two that started from the same cursor would read the same posts. */
const turnsOf = perAccount(() => new Mutex());

/** The run as it is now, or nothing if the collection was paused, edited or deleted meanwhile. */
async function currentRun(reader: Reader, { id, run }: RunningCollection) {
  const [current] = await runningCollections(reader, id);
  return current?.searchNetwork && current.run.ruleKey === run.ruleKey ? current.run : undefined;
}

async function searchFor(
  context: AccountContext,
  collection: RunningCollection,
  options: RunOptions,
): Promise<Outcome> {
  const match = createMatcher([collection]);
  const queries = queriesFor(collection, LONGEST_QUERY);
  let room = MOST_POSTS_A_RUN;
  let gathered = 0;
  try {
    for (const [index, query] of queries.entries()) {
      const before = await context.db.read((reader) => currentRun(reader, collection));
      if (!before) break;
      const most = Math.floor(room / (queries.length - index));
      const found = await readQuery(
        context,
        { query, most, cursor: before.searches[query] },
        options,
      );
      room -= found.posts.length;
      // The network also matches links and handles, so its results are checked like any other post.
      const finds = found.posts.flatMap((post) =>
        match(post).map(({ terms }) => ({ collectionId: collection.id, post, terms })),
      );
      gathered += await context.db.write(async (tx) => {
        const run = await currentRun(tx, collection);
        if (!run) return 0;
        const { added } = await gather(tx, context, finds);
        const progress = {
          lastRunAt: context.now(),
          searches: { ...run.searches, [query]: found.cursor },
          gaps: mergeGaps([...run.gaps, ...found.gaps]),
          unannounced: run.unannounced + (options.unattended ? added.length : 0),
        };
        await putRuns(tx, [{ ...run, ...progress, failure: null }]);
        return added.length;
      });
    }
    return { gathered, failure: null };
  } catch (error) {
    const failure = failureOf(error);
    if (failure.kind !== 'cancelled' && failure.kind !== 'budgetSpent')
      await context.db.write(async (tx) => {
        const run = await currentRun(tx, collection);
        if (run) await putRuns(tx, [{ ...run, failure }]);
      });
    return { gathered, failure };
  }
}

const lastSearched = ({ run }: RunningCollection) =>
  Math.max(0, ...Object.values(run.searches).map((cursor) => cursor.searchedAt));

/**
 * Searches for every collection that asks for it, or for just `id`. The one that has waited longest
 * goes first, so that short runs starve none. A failure is kept on its collection, not thrown.
 */
export async function searchNetwork(
  context: AccountContext,
  { id, ...options }: RunOptions & { id?: string } = {},
): Promise<Outcome> {
  const running = await context.db.read((reader) => runningCollections(reader, id));
  const due = running.filter((collection) => collection.searchNetwork);
  const total: Outcome = { gathered: 0, failure: null };
  for (const collection of due.sort((a, b) => lastSearched(a) - lastSearched(b))) {
    const outcome = await turnsOf(context).runExclusive(() =>
      searchFor(context, collection, options),
    );
    total.gathered += outcome.gathered;
    total.failure ??= outcome.failure;
  }
  return total;
}

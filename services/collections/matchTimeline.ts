import { runningCollections, type RunningCollection } from '@/db/collections/runs';
import { putRuns } from '@/db/collections/write';
import type { Transaction } from '@/db/database';
import { arrivalsAfter } from '@/db/timeline/read';
import { createMatcher } from '@/lib/words/matcher';
import { perAccount, type AccountContext } from '../context';
import { gather } from './gather';
import type { RunOptions } from './options';

const BATCH = 100;

/** Compiling a thousand terms costs more than matching a page, so it is done only when rules change. */
const matcherFor = perAccount(() => {
  let compiled = { key: '', match: createMatcher<RunningCollection>([]) };
  return (running: RunningCollection[]) => {
    const key = running.map(({ id, run }) => id + run.ruleKey).join();
    if (key !== compiled.key) compiled = { key, match: createMatcher(running) };
    return compiled.match;
  };
});

async function matchBatch(tx: Transaction, context: AccountContext, unattended: boolean) {
  const running = await runningCollections(tx);
  if (running.length === 0) return { gathered: 0, more: false };
  const cursors = new Map(running.map(({ id, run }) => [id, run.arrival]));
  const arrivals = await arrivalsAfter(tx, Math.min(...cursors.values()), BATCH);

  const match = matcherFor(context)(running);
  const finds = arrivals.flatMap(({ arrival, post }) =>
    match(post)
      .filter(({ rule }) => arrival > (cursors.get(rule.id) ?? 0))
      .map(({ rule, terms }) => ({ collectionId: rule.id, post, terms })),
  );
  const { added } = await gather(tx, context, finds);

  const unseen = unattended ? added : [];
  await putRuns(
    tx,
    running.map(({ id, run }) => ({
      ...run,
      arrival: Math.max(run.arrival, arrivals.at(-1)?.arrival ?? 0),
      lastRunAt: context.now(),
      unannounced: run.unannounced + unseen.filter((item) => item.collectionId === id).length,
    })),
  );
  return { gathered: added.length, more: arrivals.length === BATCH };
}

/**
 * Matches the stored home posts that each collection has not seen, and counts what it gathered.
 * Cursors commit with their matches, so it can be stopped anywhere and called at any time.
 */
export async function matchTimeline(
  context: AccountContext,
  { unattended = false, signal }: RunOptions = {},
): Promise<number> {
  let total = 0;
  while (!signal?.aborted) {
    const { gathered, more } = await context.db.write((tx) => matchBatch(tx, context, unattended));
    total += gathered;
    if (!more) break;
  }
  return total;
}

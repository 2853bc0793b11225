import { and, eq, gt, max } from 'drizzle-orm';
import { ruleKeyOf } from '@/lib/collections/rules';
import type { Reader, Transaction } from '../database';
import {
  collectionRuns,
  collections,
  type Collection,
  type CollectionRun,
} from '../schema/collections';
import { timelineEntries } from '../schema/timeline';
import { putRuns } from './write';

export type RunningCollection = Collection & { run: CollectionRun };

const firstRunOf = (collection: Collection): CollectionRun => ({
  collectionId: collection.id,
  ruleKey: ruleKeyOf(collection),
  arrival: 0,
  lastRunAt: null,
  searches: {},
  gaps: [],
  failure: null,
  unannounced: 0,
});

/** The smart collections that are not paused, each with the point that its next run starts from. */
export async function runningCollections(
  reader: Reader,
  id?: string,
): Promise<RunningCollection[]> {
  const rows = await reader
    .select({ collection: collections, run: collectionRuns })
    .from(collections)
    .leftJoin(collectionRuns, eq(collectionRuns.collectionId, collections.id))
    .where(
      and(
        eq(collections.deleted, false),
        eq(collections.type, 'smart'),
        eq(collections.state, 'active'),
        id === undefined ? undefined : eq(collections.id, id),
      ),
    );
  return rows.map(({ collection, run }) => ({
    ...collection,
    run: run?.ruleKey === ruleKeyOf(collection) ? run : firstRunOf(collection),
  }));
}

/** Starts a collection's runs afresh, from the end of a timeline that it has just been filled from. */
export async function restartRun(tx: Transaction, collection: Collection, lastRunAt: number) {
  const [last] = await tx.select({ arrival: max(timelineEntries.arrival) }).from(timelineEntries);
  await putRuns(tx, [{ ...firstRunOf(collection), arrival: last?.arrival ?? 0, lastRunAt }]);
}

export async function updateRun(tx: Transaction, id: string, changes: Partial<CollectionRun>) {
  await tx.update(collectionRuns).set(changes).where(eq(collectionRuns.collectionId, id));
  tx.announce('collection');
}

export async function forgetUnannounced(tx: Transaction) {
  await tx.update(collectionRuns).set({ unannounced: 0 }).where(gt(collectionRuns.unannounced, 0));
}

import { and, eq, max, sql } from 'drizzle-orm';
import { isAmong } from '../bulk';
import type { Reader } from '../database';
import { membershipsOf } from '../diary/read';
import {
  collectionCounts,
  collectionItems,
  collectionOffers,
  collectionRuns,
  collections,
} from '../schema/collections';
import { entries } from '../schema/diary';

async function summarise(reader: Reader, id?: string) {
  const lastAdded = reader
    .select({ at: max(collectionItems.addedAt) })
    .from(collectionItems)
    .where(
      and(eq(collectionItems.collectionId, collections.id), eq(collectionItems.deleted, false)),
    );
  const rows = await reader
    .select({
      collection: collections,
      run: collectionRuns,
      posts: collectionCounts.posts,
      lastAddedAt: sql<number | null>`${lastAdded}`,
    })
    .from(collections)
    .leftJoin(collectionCounts, eq(collectionCounts.collectionId, collections.id))
    .leftJoin(collectionRuns, eq(collectionRuns.collectionId, collections.id))
    .where(
      and(eq(collections.deleted, false), id === undefined ? undefined : eq(collections.id, id)),
    );
  return rows.map(({ collection, run, posts, lastAddedAt }) => ({
    ...collection,
    posts: posts ?? 0,
    /** When it last gained a post or was edited. */
    changedAt: Math.max(lastAddedAt ?? 0, collection.updatedAt),
    lastRunAt: run?.lastRunAt ?? null,
    hasSearched: Object.keys(run?.searches ?? {}).length > 0,
    gaps: run?.gaps ?? [],
    failure: run?.failure ?? null,
  }));
}

export type CollectionSummary = Awaited<ReturnType<typeof summarise>>[number];

/** By name, so that a row never moves from under a finger when a run ends. */
export async function listCollections(reader: Reader): Promise<CollectionSummary[]> {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  return (await summarise(reader)).sort((a, b) => compare(a.name, b.name));
}

export async function describeCollection(reader: Reader, id: string) {
  const [summary] = await summarise(reader, id);
  if (!summary) return null;
  const offered = await reader.$count(collectionOffers, eq(collectionOffers.collectionId, id));
  return { ...summary, offered };
}

/** Tombstones included. */
export const findCollections = (reader: Reader, ids: readonly string[]) =>
  reader.select().from(collections).where(isAmong(collections.id, ids));

export async function findCollection(reader: Reader, id: string) {
  const [row] = await findCollections(reader, [id]);
  return row;
}

/** Tombstones included. */
export const findItems = (reader: Reader, ids: readonly string[]) =>
  reader.select().from(collectionItems).where(isAmong(collectionItems.id, ids));

export async function collectionIdsOf(reader: Reader, postId: string): Promise<string[]> {
  const rows = await membershipsOf(reader, [postId]);
  return rows.flatMap((row) => (row.deleted ? [] : row.collectionId));
}

export const someItemsOf = (reader: Reader, collectionId: string, limit: number) =>
  reader
    .select()
    .from(collectionItems)
    .where(and(eq(collectionItems.collectionId, collectionId), eq(collectionItems.deleted, false)))
    .limit(limit);

export async function snapshotsOf(reader: Reader, entryIds: readonly string[]) {
  const rows = await reader.select().from(entries).where(isAmong(entries.id, entryIds));
  return rows.flatMap((entry) => (entry.deleted ? [] : entry.postSnapshot));
}

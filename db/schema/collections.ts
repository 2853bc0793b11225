import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Gap, SearchCursor } from '@/lib/collections/types';
import type { Failure } from '@/lib/failure';
import { syncedColumns, syncedIndexes } from './synced';

export const collections = sqliteTable(
  'collections',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    type: text({ enum: ['manual', 'smart'] }).notNull(),
    terms: text({ mode: 'json' }).$type<string[]>().notNull(),
    excludedTerms: text({ mode: 'json' }).$type<string[]>().notNull(),
    matchMode: text({ enum: ['any', 'all'] }).notNull(),
    searchNetwork: integer({ mode: 'boolean' }).notNull(),
    state: text({ enum: ['active', 'paused'] }).notNull(),
    createdAt: integer().notNull(),
    ...syncedColumns(),
  },
  (table) => syncedIndexes('collections', table),
);

export const collectionItems = sqliteTable(
  'collection_items',
  {
    id: text().primaryKey(),
    collectionId: text().notNull(),
    /** The post's `firstId`. */
    postId: text().notNull(),
    /** Empty for a post that was added by hand. */
    matchedTerms: text({ mode: 'json' }).$type<string[]>().notNull(),
    addedAt: integer().notNull(),
    ...syncedColumns(),
  },
  (table) => [
    index('items_by_collection').on(table.collectionId, table.deleted, table.addedAt, table.postId),
    index('items_by_post').on(table.postId),
    ...syncedIndexes('collection_items', table),
  ],
);

/** How far this device has run each smart collection. It never syncs. */
export const collectionRuns = sqliteTable('collection_runs', {
  collectionId: text().primaryKey(),
  /** The rule that the cursors belong to. They start again when it changes, here or by sync. */
  ruleKey: text().notNull(),
  /** The last timeline arrival that was matched. */
  arrival: integer().notNull(),
  lastRunAt: integer(),
  /** By query: a long rule takes several, and each is read at its own moment. */
  searches: text({ mode: 'json' }).$type<Record<string, SearchCursor>>().notNull(),
  gaps: text({ mode: 'json' }).$type<Gap[]>().notNull(),
  /** Why the last network search did not happen. */
  failure: text({ mode: 'json' }).$type<Failure>(),
  /** Posts gathered in the background that no notification has counted yet. */
  unannounced: integer().notNull(),
});

/** Matches that a save passed over, as too old or deleted earlier. They wait for the user's word. */
export const collectionOffers = sqliteTable(
  'collection_offers',
  {
    collectionId: text().notNull(),
    /** The post's `firstId`. */
    postId: text().notNull(),
    /** The id that the post is cached under. */
    versionId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.collectionId, table.postId] })],
);

/** The number of live items that have a live entry, kept up by every write so that no list counts. */
export const collectionCounts = sqliteTable('collection_counts', {
  collectionId: text().primaryKey(),
  posts: integer().notNull(),
});

export type Collection = typeof collections.$inferSelect;
export type CollectionItem = typeof collectionItems.$inferSelect;
export type CollectionRun = typeof collectionRuns.$inferSelect;

import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedColumns } from './synced';

export const collections = sqliteTable('collections', {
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
});

export const collectionItems = sqliteTable(
  'collection_items',
  {
    id: text().primaryKey(),
    collectionId: text().notNull(),
    /** The post's `firstId`. */
    postId: text().notNull(),
    matchedTerms: text({ mode: 'json' }).$type<string[]>().notNull(),
    addedAt: integer().notNull(),
    ...syncedColumns(),
  },
  (table) => [
    index('items_by_collection').on(table.collectionId, table.deleted, table.addedAt),
    index('items_by_post').on(table.postId),
  ],
);

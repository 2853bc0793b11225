import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Post } from '@/lib/post/types';
import { syncedColumns } from './synced';

/** A snapshot's own copy of a picture. The key is chosen at once; the bytes may arrive later. */
export interface SnapshotPicture {
  url: string;
  key: string;
  size: 'small' | 'full';
}

export const entries = sqliteTable(
  'entries',
  {
    id: text().primaryKey(),
    /** The post's `firstId`. */
    postId: text().notNull().unique(),
    archivedAt: integer().notNull(),
    /** Set by a swipe or a note. Null for a post that a collection gathered. */
    keptAt: integer(),
    /** Not pushed before this time, while its Undo is showing. */
    heldUntil: integer(),
    ...syncedColumns(),
    pictures: text({ mode: 'json' }).$type<SnapshotPicture[]>().notNull(),
    postSnapshot: text({ mode: 'json' }).$type<Post>().notNull(),
  },
  (table) => [index('entries_by_time').on(table.deleted, table.archivedAt)],
);

export const annotations = sqliteTable(
  'annotations',
  {
    id: text().primaryKey(),
    diaryEntryId: text().notNull(),
    kind: text({ enum: ['text', 'image'] }).notNull(),
    imageSyncKey: text(),
    createdAt: integer().notNull(),
    ...syncedColumns(),
    body: text(),
  },
  (table) => [index('annotations_by_entry').on(table.diaryEntryId, table.createdAt)],
);

/** Every image that a record names, and where its bytes are. It never syncs. */
export const images = sqliteTable('images', {
  key: text().primaryKey(),
  /** Where a snapshot's picture is copied from. Null for the user's own photo. */
  sourceUrl: text(),
  stored: integer({ mode: 'boolean' }).notNull().default(false),
  uploaded: integer({ mode: 'boolean' }).notNull().default(false),
});

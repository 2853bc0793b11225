import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { SnapshotPicture } from '@/lib/diary/snapshot';
import type { Post } from '@/lib/post/types';
import { syncedColumns, syncedIndexes } from './synced';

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
  (table) => [
    index('entries_by_time').on(table.deleted, table.archivedAt, table.postId),
    index('entries_kept')
      .on(table.deleted, table.archivedAt, table.postId)
      .where(sql`"keptAt" is not null`),
    ...syncedIndexes('entries', table),
  ],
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
    /** A note's text or a photo's caption. */
    body: text(),
  },
  (table) => [
    index('annotations_by_entry').on(table.diaryEntryId, table.deleted, table.createdAt),
    index('annotations_by_image')
      .on(table.imageSyncKey)
      .where(sql`"imageSyncKey" is not null`),
    ...syncedIndexes('annotations', table),
  ],
);

/** The live entries that have a live annotation, in the diary's order. It never syncs. */
export const annotatedEntries = sqliteTable(
  'annotated_entries',
  { entryId: text().primaryKey(), archivedAt: integer().notNull(), postId: text().notNull() },
  (table) => [index('annotated_by_time').on(table.archivedAt, table.postId)],
);

export type Entry = typeof entries.$inferSelect;
export type Annotation = typeof annotations.$inferSelect;

/**
 * Every image that a record names, and where its bytes are. It never syncs. An image that is
 * neither `stored` nor `uploaded` waits to be copied from its source; with one of the two, it waits
 * for sync to upload or download it.
 */
export const images = sqliteTable(
  'images',
  {
    key: text().primaryKey(),
    /** Where a snapshot's picture is copied from. Null for the user's own photo. */
    sourceUrl: text(),
    size: text({ enum: ['small', 'full'] })
      .notNull()
      .default('full'),
    /** The bytes are on this device. */
    stored: integer({ mode: 'boolean' }).notNull().default(false),
    /** The server has the bytes, or sent the record that names them. */
    uploaded: integer({ mode: 'boolean' }).notNull().default(false),
    /** No record names it any more. The row goes once the bytes have. */
    unused: integer({ mode: 'boolean' }).notNull().default(false),
    failures: integer().notNull().default(0),
    retryAt: integer().notNull().default(0),
  },
  (table) => [
    index('images_by_work').on(table.unused, table.stored, table.uploaded, table.retryAt),
  ],
);

/** Text that was typed and not yet saved. It never syncs. */
export const noteDrafts = sqliteTable(
  'note_drafts',
  {
    entryId: text().notNull(),
    /** The annotation being edited, or the empty string for a new note. */
    annotationId: text().notNull(),
    body: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entryId, table.annotationId] })],
);

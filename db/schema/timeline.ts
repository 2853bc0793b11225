import { index, integer, primaryKey, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';
import type { Feed } from '@/lib/timeline/rows';

export const timelineEntries = sqliteTable(
  'timeline_entries',
  {
    /** Rises with each post stored and is never reused, so work can resume from one. */
    arrival: integer().primaryKey({ autoIncrement: true }),
    feed: text().$type<Feed>().notNull(),
    /** The post's `firstId`: a feed lists it once, however often it is reposted or edited. */
    postId: text().notNull(),
    /** The listed id. SQLite holds all 64 bits and JavaScript cannot, so it travels as text. */
    position: integer().$type<string>().notNull(),
    isRead: integer({ mode: 'boolean' }).notNull().default(false),
    // What filters need, so that applying one opens no post.
    traits: integer().notNull(),
    handle: text().notNull(),
    foldedText: text().notNull(),
  },
  (table) => [
    unique().on(table.feed, table.postId),
    index('timeline_in_order').on(table.feed, table.position, table.traits, table.handle),
    index('timeline_unread').on(table.feed, table.isRead, table.position),
  ],
);

/** Stretches that were never fetched, between two ids. */
export const timelineGaps = sqliteTable(
  'timeline_gaps',
  { feed: text().$type<Feed>().notNull(), untilId: text().notNull(), sinceId: text().notNull() },
  (table) => [primaryKey({ columns: [table.feed, table.untilId] })],
);

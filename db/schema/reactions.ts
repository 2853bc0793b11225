import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Reactions } from '@/lib/reactions';

/** The user's likes and reposts. The network does not report them, so the device remembers. */
export const reactions = sqliteTable(
  'reactions',
  {
    /** The post's `firstId`. */
    postId: text().primaryKey(),
    likedAt: integer(),
    repostedAt: integer(),
    deletedAt: integer(),
    undone: text({ mode: 'json' }).$type<Reactions['undone']>().notNull().default([]),
  },
  (table) => [
    index('reactions_deleted')
      .on(table.deletedAt)
      .where(sql`"deletedAt" is not null`),
  ],
);

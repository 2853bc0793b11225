import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Post } from '@/lib/post/types';

/** The cache of posts read from the network. The diary keeps snapshots of its own. */
export const posts = sqliteTable(
  'posts',
  {
    listedId: text().primaryKey(),
    /** Differs from `listedId` for a repost. */
    postId: text().notNull(),
    authorId: text().notNull(),
    conversationId: text().notNull(),
    fetchedAt: integer().notNull(),
    post: text({ mode: 'json' }).$type<Post>().notNull(),
  },
  (table) => [
    index('posts_by_post').on(table.postId),
    index('posts_by_author').on(table.authorId),
    index('posts_by_conversation').on(table.conversationId),
    index('posts_by_age').on(table.fetchedAt),
  ],
);

/** Posts that a list still shows. Pruning passes over them. */
export const postHolds = sqliteTable(
  'post_holds',
  { holder: text().notNull(), listedId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.holder, table.listedId] }),
    index('post_holds_by_post').on(table.listedId),
  ],
);

import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The user's likes and reposts. The network does not report them, so the device remembers. */
export const reactions = sqliteTable('reactions', {
  /** The post's `firstId`. */
  postId: text().primaryKey(),
  likedAt: integer(),
  repostedAt: integer(),
});

import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Lists of posts that the user opened. Their posts are held in the post cache. */
export const listings = sqliteTable(
  'listings',
  {
    kind: text({ enum: ['thread', 'replies', 'quotes', 'search'] }).notNull(),
    /** A post's id, or a search as it was typed. */
    subject: text().notNull(),
    fetchedAt: integer().notNull(),
    /** Where the next, older page starts. Null at the end of the list. */
    cursor: text(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.subject] })],
);

/** Posts that the network withholds, remembered so that the reason can be given offline. */
export const absences = sqliteTable('absences', {
  postId: text().primaryKey(),
  reason: text({ enum: ['postDeleted', 'postProtected'] }).notNull(),
});

import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// The web build's SQLite has no full-text search, so the index is made of plain tables.

/** Entries that changed since they were indexed. */
export const searchBacklog = sqliteTable('search_backlog', { entryId: text().primaryKey() });

/** One row for each live entry, with its annotations. */
export const searchDocuments = sqliteTable('search_documents', {
  /** Rises with the time of archiving, so that results need no sorting. */
  id: integer().primaryKey(),
  entryId: text().notNull().unique(),
  segment: integer().notNull(),
  /** Its words in order, each after a space. */
  words: text().notNull(),
});

/**
 * Which documents have each word. New rows share the last segment, so adding them touches the same
 * few pages however large the diary has grown.
 */
export const searchWords = sqliteTable(
  'search_words',
  { segment: integer().notNull(), word: text().notNull(), documentId: integer().notNull() },
  (table) => [primaryKey({ columns: [table.segment, table.word, table.documentId] })],
);

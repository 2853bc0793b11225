import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// The web build's SQLite has no full-text search, so the index is made of plain tables.

/** Entries that changed since they were indexed. */
export const searchBacklog = sqliteTable('search_backlog', { entryId: text().primaryKey() });

/** One row for each live entry, with its annotations. */
export const searchDocuments = sqliteTable(
  'search_documents',
  {
    id: integer().primaryKey(),
    entryId: text().notNull().unique(),
    archivedAt: integer().notNull(),
    /** Its words in order, with a space on both sides of each. */
    words: text().notNull(),
  },
  (table) => [index('search_documents_by_time').on(table.archivedAt)],
);

/** For each word, the documents that have it, already in the diary's order. */
export const searchWords = sqliteTable(
  'search_words',
  { word: text().notNull(), archivedAt: integer().notNull(), documentId: integer().notNull() },
  (table) => [primaryKey({ columns: [table.word, table.archivedAt, table.documentId] })],
);

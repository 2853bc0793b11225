import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const storedValues = sqliteTable('stored_values', {
  name: text().primaryKey(),
  json: text().notNull(),
});

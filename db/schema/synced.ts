import { integer, text } from 'drizzle-orm/sqlite-core';

/** The columns of every record that syncs. */
export const syncedColumns = () => ({
  updatedAt: integer().notNull(),
  /** The device that wrote this version. It breaks ties between equal stamps. */
  device: text().notNull(),
  deleted: integer({ mode: 'boolean' }).notNull().default(false),
  /** The server has not acknowledged this version. */
  unsent: integer({ mode: 'boolean' }).notNull().default(true),
  /** The server's sequence number of the last version that it is known to have held. */
  seq: integer(),
  /** Fields written by a newer release, carried along untouched. */
  extra: text({ mode: 'json' }).$type<Record<string, unknown>>(),
});

import { sql } from 'drizzle-orm';
import { index, integer, text, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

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

/** They hold only the few rows that wait to be pushed or purged, so other writes skip them. */
export const syncedIndexes = (name: string, table: { id: SQLiteColumn; seq: SQLiteColumn }) => [
  index(`${name}_unsent`)
    .on(table.id)
    .where(sql`unsent = 1`),
  index(`${name}_tombstones`)
    .on(table.seq)
    .where(sql`deleted = 1`),
];

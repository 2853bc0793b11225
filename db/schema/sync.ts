import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedColumns, syncedIndexes } from './synced';

/** Where each device was last reading the home timeline. */
export const devicePlaces = sqliteTable(
  'device_places',
  {
    id: text().primaryKey(),
    listedId: text().notNull(),
    at: integer().notNull(),
    ...syncedColumns(),
  },
  (table) => syncedIndexes('device_places', table),
);

/** Records from a newer release that this one cannot read, kept as they came. */
export const foreignRecords = sqliteTable(
  'foreign_records',
  {
    id: text().primaryKey(),
    ...syncedColumns(),
    mediaKeys: text({ mode: 'json' }).$type<string[]>().notNull(),
    body: text().notNull(),
  },
  (table) => syncedIndexes('foreign_records', table),
);

/** During a full pull, the records that the server has not yet shown that it still holds. */
export const unconfirmedRecords = sqliteTable('unconfirmed_records', { id: text().primaryKey() });

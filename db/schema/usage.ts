import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PricedItem } from '@/lib/usage/prices';

/** What this device was billed, by UTC day. */
export const charges = sqliteTable(
  'charges',
  {
    day: integer().notNull(),
    item: text().$type<PricedItem>().notNull(),
    automatic: integer({ mode: 'boolean' }).notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.day, table.item, table.automatic] })],
);

/** The objects already paid for today: the network bills each once a day. */
export const billedObjects = sqliteTable(
  'billed_objects',
  {
    day: integer().notNull(),
    item: text().$type<PricedItem>().notNull(),
    objectId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.day, table.item, table.objectId] })],
);

import { sql } from 'drizzle-orm';
import { deleteIfAny, putMany } from '../bulk';
import { putCollections, putItems, removeCollections, removeItems } from '../collections/write';
import type { Transaction } from '../database';
import {
  putAnnotations,
  putEntries,
  removeAnnotations,
  removeEntries,
  type EntryToPut,
} from '../diary/write';
import { collectionItems, collections } from '../schema/collections';
import { annotations, entries } from '../schema/diary';
import { devicePlaces, foreignRecords } from '../schema/sync';

export const TABLES = {
  collection: collections,
  entry: entries,
  annotation: annotations,
  item: collectionItems,
  place: devicePlaces,
  foreign: foreignRecords,
};

export type Kind = keyof typeof TABLES;
export const KINDS = Object.keys(TABLES) as Kind[];

export type Rows = { [K in Kind]: (typeof TABLES)[K]['$inferSelect'] };

/** A row of any table that syncs. */
export type LocalRecord<K extends Kind = Kind> = { [P in K]: { kind: P; row: Rows[P] } }[K];

export type RowsToPut = Omit<Rows, 'entry'> & { entry: EntryToPut };

export type PulledRecord = { [K in Kind]: { kind: K; row: RowsToPut[K] } }[Kind];

// SQLite picks a partial index only for a literal condition, not for a bound parameter.
export const isUnsent = (kind: Kind) => sql`${TABLES[kind].unsent} = 1`;
export const isTombstone = (kind: Kind) => sql`${TABLES[kind].deleted} = 1`;

interface Writes<K extends Kind> {
  put(tx: Transaction, rows: readonly RowsToPut[K][]): Promise<void>;
  remove(tx: Transaction, ids: readonly string[]): Promise<void>;
}

function plainWrites(kind: 'place' | 'foreign'): Writes<typeof kind> {
  const table = TABLES[kind];
  return {
    async put(tx, rows) {
      await putMany(tx, table, rows);
      tx.announce('sync');
    },
    remove: (tx, ids) => deleteIfAny(tx, table, ids),
  };
}

export const WRITES: { [K in Kind]: Writes<K> } = {
  collection: { put: putCollections, remove: removeCollections },
  entry: { put: putEntries, remove: removeEntries },
  annotation: { put: putAnnotations, remove: removeAnnotations },
  item: { put: putItems, remove: removeItems },
  place: plainWrites('place'),
  foreign: plainWrites('foreign'),
};

import type { Migration } from 'kysely';
import { accountsMigration } from './accounts';
import { readLaterMigration } from './readLater';
import { syncMigration } from './sync';

/** Applied at start, in the order of their names. A released migration never changes. */
export const migrations: Record<string, Migration> = {
  '001-accounts': accountsMigration,
  '002-sync': syncMigration,
  '003-read-later': readLaterMigration,
};

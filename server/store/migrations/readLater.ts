import type { Migration } from 'kysely';
import { ownedByAccount, required } from '../columns';

export const readLaterMigration: Migration = {
  up: ({ schema }) =>
    schema
      .createTable('read_later_accounts')
      .addColumn('handle', 'text', (column) => column.primaryKey())
      .addColumn('account_id', 'text', ownedByAccount)
      .addColumn('address_hash', 'text', required)
      .addColumn('kind', 'text', required)
      .addColumn('host', 'text', required)
      .addColumn('credential', 'text', required)
      .addColumn('connected_at', 'bigint', required)
      .addUniqueConstraint('read_later_by_address', ['account_id', 'address_hash'])
      .execute(),
};

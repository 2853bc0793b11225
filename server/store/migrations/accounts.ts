import type { Migration } from 'kysely';
import { ownedByAccount, required } from '../columns';

export const accountsMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable('accounts')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('handle', 'text', required)
      .addColumn('name', 'text', required)
      .addColumn('avatar_url', 'text')
      .execute();

    await schema
      .createTable('handle_bindings')
      .addColumn('handle', 'text', (column) => column.primaryKey())
      .addColumn('account_id', 'text', required)
      .execute();

    await schema
      .createTable('grants')
      .addColumn('account_id', 'text', (column) => ownedByAccount(column).primaryKey())
      .addColumn('access_token', 'text', required)
      .addColumn('refresh_token', 'text', required)
      .addColumn('scopes', 'text', required)
      .addColumn('expires_at', 'bigint', required)
      .addColumn('generation', 'integer', required)
      .addColumn('locked_until', 'bigint', required)
      .execute();

    await schema
      .createTable('sessions')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('account_id', 'text', ownedByAccount)
      .addColumn('client', 'text', required)
      .addColumn('token_hash', 'text', (column) => column.notNull().unique())
      .addColumn('refresh_hash', 'text', (column) => column.notNull().unique())
      .addColumn('refreshed_at', 'bigint', required)
      .execute();
    await schema.createIndex('sessions_by_account').on('sessions').column('account_id').execute();
  },
};

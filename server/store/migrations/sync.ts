import { sql, type Migration } from 'kysely';
import { ownedByAccount, required } from '../columns';

export const syncMigration: Migration = {
  async up({ schema }) {
    const table = (name: string) =>
      schema.createTable(name).addColumn('account_id', 'text', ownedByAccount);

    const statements = [
      table('sync_accounts')
        .addColumn('head', 'bigint', required)
        .addColumn('purged_through', 'bigint', required)
        .addColumn('start_time', 'bigint', required)
        .addColumn('start_seq', 'bigint', required)
        .addColumn('record_bytes', 'bigint', required)
        .addColumn('image_bytes', 'bigint', required)
        .addPrimaryKeyConstraint('sync_accounts_key', ['account_id']),

      table('sync_starts')
        .addColumn('time', 'bigint', required)
        .addColumn('seq', 'bigint', required)
        .addPrimaryKeyConstraint('sync_starts_key', ['account_id', 'time']),

      table('sync_records')
        .addColumn('id', 'text', required)
        .addColumn('seq', 'bigint', required)
        .addColumn('updated_at', 'bigint', required)
        .addColumn('device', 'text', required)
        .addColumn('deleted_at', 'bigint')
        .addColumn('size', 'integer', required)
        .addColumn('envelope', 'text', required)
        .addPrimaryKeyConstraint('sync_records_key', ['account_id', 'id']),
      schema
        .createIndex('sync_records_by_seq')
        .on('sync_records')
        .columns(['account_id', 'seq', 'size']),
      schema
        .createIndex('sync_tombstones')
        .on('sync_records')
        .column('deleted_at')
        .where('deleted_at', 'is not', null),

      table('sync_receipts')
        .addColumn('device', 'text', required)
        .addColumn('receipt', 'text', required)
        .addPrimaryKeyConstraint('sync_receipts_key', ['account_id', 'device']),

      table('sync_images')
        .addColumn('key', 'text', required)
        .addColumn('size', 'integer', required)
        .addColumn('uploaded_at', 'bigint', required)
        .addColumn('suspect', 'integer', required)
        .addPrimaryKeyConstraint('sync_images_key', ['account_id', 'key']),
      schema
        .createIndex('sync_suspect_images')
        .on('sync_images')
        .column('uploaded_at')
        .where(sql.ref('suspect'), '=', 1),

      table('sync_image_uses')
        .addColumn('record_id', 'text', required)
        .addColumn('key', 'text', required)
        .addPrimaryKeyConstraint('sync_image_uses_key', ['account_id', 'record_id', 'key']),
      schema
        .createIndex('sync_image_uses_by_key')
        .on('sync_image_uses')
        .columns(['account_id', 'key']),
    ];
    for (const statement of statements) await statement.execute();
  },
};

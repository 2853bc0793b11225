import type { Migration } from 'kysely';

export const syncMigration: Migration = { async up() {} };

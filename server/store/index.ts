import type { FastifyBaseLogger } from 'fastify';
import { Kysely, Migrator, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import { migrations } from './migrations';
import { sqlite } from './sqlite';
import type { Tables } from './tables';

/**
 * One set of queries serves SQLite and PostgreSQL, so columns are only `text`, `integer` and
 * `bigint`. SQLite has a single connection: inside a transaction, query only through it.
 */
export type Store = Kysely<Tables>;

function postgres(connectionString: string, log: FastifyBaseLogger) {
  // Our big integers are times, sizes and sequence numbers, all within a double's exact range.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ connectionString, types: parsers, connectionTimeoutMillis: 10_000 });
  pool.on('error', (err) => log.warn({ err }, 'an idle database connection was lost'));
  return new PostgresDialect({ pool });
}

/** Opens the database and brings it up to date. */
export async function openStore(database: string, log: FastifyBaseLogger): Promise<Store> {
  const isPostgres = /^postgres(ql)?:\/\//.test(database);
  const store = new Kysely<Tables>({
    dialect: isPostgres ? postgres(database, log) : sqlite(database),
  });
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db: store, provider }).migrateToLatest();
  if (error) {
    await store.destroy();
    const setting = isPostgres ? 'DATABASE_URL' : 'DATA_DIR';
    throw new Error(`The database in ${setting} could not be opened`, { cause: error });
  }
  return store;
}

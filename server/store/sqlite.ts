import { SqliteDialect, type SqliteStatement } from 'kysely';
import Sqlite from 'libsql';

const MOST_PREPARED = 200;

function connect(path: string) {
  const database = new Sqlite(path);
  database.exec(`
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON`);
  return database;
}

export function sqlite(path: string) {
  let database = connect(path);
  // Kysely prepares every query anew, and libsql frees a statement only when it is collected.
  const prepared = new Map<string, SqliteStatement>();

  /**
   * libsql leaves a statement running once it has waited in vain for another program's lock. Later
   * writes on that connection would seem to succeed and never commit, so it is replaced.
   */
  function execute<T>(work: () => T): T {
    try {
      return work();
    } catch (error) {
      if ((error as { code?: string }).code?.startsWith('SQLITE_BUSY')) {
        prepared.clear();
        database.close();
        database = connect(path);
      }
      throw error;
    }
  }

  function prepare(sql: string) {
    const native = database.prepare(sql);
    const statement: SqliteStatement = {
      reader: native.reader,
      all: (values) => execute(() => native.all(values)),
      run: (values) => execute(() => native.run(values)),
      iterate: (values) => database.prepare(sql).iterate(values),
    };
    if (prepared.size === MOST_PREPARED) prepared.clear();
    prepared.set(sql, statement);
    return statement;
  }

  return new SqliteDialect({
    database: {
      prepare: (sql) => prepared.get(sql) ?? prepare(sql),
      get inTransaction() {
        return database.open && database.inTransaction;
      },
      close() {
        // A request whose client has gone can still be in a transaction. It was never acknowledged,
        // so it is dropped whole, along with the statements that would let it carry on.
        prepared.clear();
        if (database.inTransaction) database.exec('ROLLBACK');
        // Live statements keep the file open, so closing alone would leave writes in the log beside it.
        database.exec('PRAGMA wal_checkpoint(PASSIVE)');
        database.close();
      },
    },
  });
}

import { appendFileSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onKill, ownedByApp } from '../appProcess';

const Sqlite = host.require('libsql');
let folder;

/** The connections that the app has open, by name. */
export const openDatabases = new Map();

export const databaseFiles = () => readdirSync(folder);

/** As SQLite does when it closes on a full disk. */
export const leaveLog = (name) => appendFileSync(path.join(folder, `${name}-wal`), '');

beforeEach(() => void (folder = mkdtempSync(path.join(tmpdir(), 'tuckbird-phone-'))));
afterEach(() => rmSync(folder, { recursive: true }));

export async function openDatabaseAsync(name) {
  const call = ownedByApp();
  const database = new Sqlite(path.join(folder, name));
  const close = () => {
    if (openDatabases.get(name) === database) openDatabases.delete(name);
    if (database.open) database.close();
  };
  // Unlike libsql, a phone's SQLite starts with foreign keys off.
  database.exec('PRAGMA foreign_keys = OFF');
  openDatabases.set(name, database);
  onKill(() => {
    if (database.open && database.inTransaction) database.exec('ROLLBACK');
    close();
  });

  function prepare(sql) {
    const statement = database.prepare(sql);
    function execute(params) {
      if (statement.columns().length > 0) return statement.raw(true).all(params);
      statement.run(params);
      return [];
    }
    return {
      async executeForRawResultAsync(params) {
        const rows = await call(() => execute(params));
        return { getAllAsync: async () => Array.from(rows, (row) => Array.from(row)) };
      },
      finalizeAsync: async () => {},
    };
  }

  return {
    prepareAsync: (sql) => call(() => prepare(sql)),
    execAsync: (sql) => call(() => void database.exec(sql)),
    closeAsync: () => call(close),
  };
}

export async function deleteDatabaseAsync(name) {
  if (openDatabases.has(name)) {
    throw new Error(`Unable to delete database '${name}' that is currently open.`);
  }
  rmSync(path.join(folder, name));
}

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Kysely, sql } from 'kysely';
import Sqlite from 'libsql';
import { sqlite } from './sqlite';

const folder = mkdtempSync(join(tmpdir(), 'tuckbird-'));
afterAll(() => rmSync(folder, { recursive: true }));

const add = (store, text) => store.insertInto('notes').values({ text });

test.each([
  ['write', (store) => add(store, 'refused').execute()],
  ['write that returns rows', (store) => add(store, 'refused').returningAll().execute()],
  ['transaction', (store) => store.transaction().execute((tx) => add(tx, 'refused').execute())],
])(
  "after a %s is refused for another program's lock, later writes are committed",
  async (name, write) => {
    const store = new Kysely({ dialect: sqlite(join(folder, name)) });
    await sql`PRAGMA busy_timeout = 0`.execute(store);
    const shell = new Sqlite(join(folder, name));
    shell.exec('CREATE TABLE notes (text); BEGIN IMMEDIATE');
    await expect(write(store)).rejects.toMatchObject({
      message: expect.stringContaining('locked'),
    });
    shell.exec('COMMIT');

    await add(store, 'alone').execute();
    await store.transaction().execute((tx) => add(tx, 'together').execute());
    expect(shell.prepare('SELECT text FROM notes').pluck().all().join()).toBe('alone,together');
    await store.destroy();
  },
);

test('closing in the middle of a transaction works, and keeps none of it', async () => {
  const path = join(folder, 'closing');
  const store = new Kysely({ dialect: sqlite(path) });
  await sql`CREATE TABLE notes (text)`.execute(store);
  await add(store, 'kept').execute();
  let closed = false;
  const request = store.transaction().execute(async (tx) => {
    await add(tx, 'before').execute();
    await store.destroy();
    closed = true;
    await add(tx, 'after').execute();
  });
  await expect(request).rejects.toBeDefined();
  expect(closed).toBe(true);
  expect(new Sqlite(path).prepare('SELECT text FROM notes').pluck().all().join()).toBe('kept');
});

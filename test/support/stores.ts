import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

/** With `TEST_DATABASE_URL` set, every test backend runs on that PostgreSQL server. */
const POSTGRES = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new Client(POSTGRES);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and database, which several backends may share or take turns on. */
export async function createStorage({ inMemory = false } = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'tuckbird-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (POSTGRES) await administer(`CREATE DATABASE ${name}`);
  const sqlite = inMemory ? ':memory:' : join(dataDir, 'tuckbird.db');
  const database = POSTGRES ? new URL(name, POSTGRES).href : sqlite;
  return {
    dataDir,
    database,
    /** The same place, for a backend in a process of its own. */
    env: { DATA_DIR: dataDir, DATABASE_URL: POSTGRES ? database : '' },
    async remove() {
      if (POSTGRES) await administer(`DROP DATABASE ${name} WITH (FORCE)`);
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

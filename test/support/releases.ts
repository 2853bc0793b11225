import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { connect } from './connection';

export const RELEASES_FOLDER = 'test/fixtures/releases';

/** A file that `test/releases/record.ts` saved. */
export const releasedFile = (version, name) => readFileSync(join(RELEASES_FOLDER, version, name));

/** A release's `device` or `server` database, before any later migration. */
export async function releasedDatabase(version, side, path) {
  const connection = connect(path);
  await connection.exec(`BEGIN; ${releasedFile(version, `${side}.sql`)} COMMIT`);
  return connection;
}

/** Read from disk, since a cache of compiled code would hide an edit. */
export const deviceMigrationHashes = () =>
  globSync('drizzle/*.sql')
    .sort()
    .map((file) => createHash('sha256').update(readFileSync(file)).digest('hex'));

import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '@/server/app';
import { admit } from '@/server/auth/signIn';
import { readSettings } from '@/server/settings';
import { addFaults } from './faults';

/** `fetch` refuses this port without connecting, so the stand-in can reach no network. */
const NOWHERE = 'http://127.0.0.1:9';

interface Options {
  now?: () => number;
  /** A PostgreSQL address, in place of the database in memory. */
  database?: string;
}

/** The real backend on a loopback port, keeping nothing once closed, with errors on demand. */
export async function startSyncStandIn({ now, database = ':memory:' }: Options = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'tuckbird-sync-'));
  const settings = readSettings({
    DATA_DIR: dataDir,
    LOG_LEVEL: 'silent',
    SERVER_SECRET: randomUUID(),
    ALLOWED_USERS: '*',
    X_CLIENT_ID: 'stand-in',
    X_API_URL: NOWHERE,
    X_WEB_URL: NOWHERE,
    X_MEDIA_URL: NOWHERE,
  });
  const { app, backend } = await buildApp({ ...settings, database }, { now });
  const faults = addFaults(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...faults,
    url,
    backend,
    /** Credentials for a new device of any user id. */
    signIn: (id: string) =>
      admit(
        backend,
        { id, handle: `user${id}`, name: `User ${id}`, avatarUrl: null },
        { access_token: 'unused', refresh_token: 'unused', expires_in: 7200 },
        'phone',
      ),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

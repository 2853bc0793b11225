import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '@/server/app';
import { readSettings } from '@/server/settings';
import { WITHOUT_NETWORK, admitDevice } from '../withoutNetwork';
import { addFaults } from './faults';

interface Options {
  now?: () => number;
  /** A PostgreSQL address, in place of the database in memory. */
  database?: string;
}

/** The real backend on a loopback port, keeping nothing once closed, with errors on demand. */
export async function startSyncStandIn({ now, database = ':memory:' }: Options = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'tuckbird-sync-'));
  const settings = readSettings({
    ...WITHOUT_NETWORK,
    DATA_DIR: dataDir,
    LOG_LEVEL: 'silent',
    SERVER_SECRET: randomUUID(),
  });
  const { app, backend } = await buildApp({ ...settings, database }, { now });
  const faults = addFaults(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...faults,
    url,
    backend,
    signIn: (id: string) => admitDevice(backend, id),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

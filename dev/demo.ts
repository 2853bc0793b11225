import { resolve } from 'node:path';
import { serve } from '@/server/serve';
import { readSettings, type Settings } from '@/server/settings';
import { LOGINS, startNetwork } from './network';
import { READ_LATER_TOKEN, startReadLater } from './readLater';

interface Options {
  /** A folder of its own within `DATA_DIR`, so that a demo never touches real data. */
  folder: string;
  env?: Record<string, string>;
  settings?: Partial<Settings>;
}

/** Serves the real backend against the stand-in network and its sample world. */
export async function startDemo({ folder, env: overrides, settings }: Options) {
  const dataDir = resolve(process.env.DATA_DIR?.trim() || 'data', folder);
  const env = {
    LOG_LEVEL: 'warn',
    DAILY_BUDGET: 'unlimited',
    READ_LATER_ALLOWED_ADDRESSES: '127.0.0.1',
    ...process.env,
    ...overrides,
    DATA_DIR: dataDir,
    DATABASE_URL: '',
    ALLOWED_USERS: Object.values(LOGINS)
      .map(({ handle }) => handle)
      .join(),
  };
  const { host, port, publicUrl } = readSettings({ ...env, X_CLIENT_ID: 'given by the stand-in' });

  // Cached posts hold their pictures' addresses, so the stand-ins keep their ports across restarts.
  const networkPort = port && port + (port > 50_000 ? -10_000 : 10_000);
  const network = await startNetwork({
    world: 'sample',
    dataDir,
    host,
    port: networkPort,
    ...(publicUrl && {
      publicUrl: `http://${new URL(publicUrl).hostname}:${networkPort}`,
      redirectUris: [`${publicUrl}/auth/callback`],
    }),
  });
  const readLater = await startReadLater({ port: networkPort && networkPort + 1 });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void Promise.all([network.close(), readLater.close()]));
  }

  const { url } = await serve({ ...readSettings({ ...env, ...network.env }), ...settings });
  console.log(`\nTuckbird is at ${url}\n`);
  console.log(
    `To try "Save link", connect Readeck at ${readLater.url} with the token ${READ_LATER_TOKEN}`,
  );
  return url;
}

export function refuseToStart({ message }: Error): never {
  console.error(`Tuckbird cannot start.\n${message}`);
  process.exit(1);
}

import { createObservable } from '@/lib/observable';
import { buildApp } from '@/server/app';
import { admit } from '@/server/auth/signIn';
import { readSettings } from '@/server/settings';
import { createSession } from '@/services/session/session';
import { createStorage } from './stores';

/** For backends that have no network: `fetch` refuses this port without connecting. */
const NOWHERE = 'http://127.0.0.1:9';

export const WITHOUT_NETWORK = {
  PORT: '0',
  ALLOWED_USERS: '*',
  X_CLIENT_ID: 'test',
  X_API_URL: NOWHERE,
  X_WEB_URL: NOWHERE,
  X_MEDIA_URL: NOWHERE,
};

/** A real `Session`. `fetch` may be wrapped, to drop requests or replies. */
export function sessionFor(url, credentials, options = {}) {
  const { signal = new AbortController().signal, onLost = () => {}, ...link } = options;
  return createSession(linkTo(url, link), credentials, {
    lifetime: signal,
    onLost,
    onRefreshed() {},
  });
}

export const linkTo = (url, overrides = {}) => ({
  client: 'phone',
  serverUrl: () => url,
  online: createObservable(true),
  fetch: (address, init) => fetch(address, init),
  ...overrides,
});

/**
 * The real backend on a loopback port. Its database is in memory unless `storage` is given, in
 * which case a later backend can start on the same one.
 */
export async function startBackend({ storage, env, settings, now, logStream } = {}) {
  const place = storage ?? (await createStorage({ inMemory: true }));
  const configured = readSettings({
    ...WITHOUT_NETWORK,
    LOG_LEVEL: logStream ? 'debug' : 'silent',
    DATA_DIR: place.dataDir,
    SERVER_SECRET: 'a secret for tests only',
    ...env,
  });
  const { app, backend } = await buildApp(
    { ...configured, database: place.database, ...settings },
    { now, logStream },
  );
  const url = await app.listen({ host: '127.0.0.1', port: backend.settings.port });

  /** Credentials for a new device of this user id, made without the network. */
  const admitDevice = (id = '1') =>
    admit(
      backend,
      { id, handle: `user${id}`, name: `User ${id}`, avatarUrl: null },
      { access_token: 'unused', refresh_token: 'unused', expires_in: 7200 },
      'phone',
    );

  return {
    ...backend,
    app,
    url,
    admitDevice,
    openSession: async (id, options) => sessionFor(url, await admitDevice(id), options),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      if (!storage) await place.remove();
    },
  };
}

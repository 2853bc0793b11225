import { WITHOUT_NETWORK, admitDevice } from '@/dev/withoutNetwork';
import { createObservable } from '@/lib/observable';
import { buildApp } from '@/server/app';
import { readSettings } from '@/server/settings';
import { createSession } from '@/services/session/session';
import { createStorage } from './stores';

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

  return {
    ...backend,
    app,
    url,
    admitDevice: (id) => admitDevice(backend, id),
    openSession: async (id = '1', options) =>
      sessionFor(url, await admitDevice(backend, id), options),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      if (!storage) await place.remove();
    },
  };
}

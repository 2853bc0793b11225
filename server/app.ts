import type { AddressInfo } from 'node:net';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { ROUTES } from '@/protocol/routes';
import { erasureRoutes } from './auth/erasure';
import { requireSession } from './auth/guard';
import { authRoutes } from './auth/routes';
import type { Backend } from './backend';
import { createVault } from './crypto';
import { answerError } from './errors';
import { API_HEADERS } from './headers';
import { loggerOptions, type LogStream } from './logging';
import { passThroughRoutes } from './network/passThrough';
import { readLaterRoutes } from './readLater/routes';
import type { Settings } from './settings';
import { openStore } from './store';
import { syncRoutes } from './sync';
import { webAppRoutes } from './webApp';

interface Surroundings {
  now?: () => number;
  logStream?: LogStream;
}

/** The whole backend, migrated and not yet listening. Closing `app` closes the store. */
export async function buildApp(
  settings: Settings,
  { now = Date.now, logStream }: Surroundings = {},
): Promise<{ app: FastifyInstance; backend: Backend }> {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    trustProxy: settings.trustedProxies,
  });
  const store = await openStore(settings.database, app.log);
  app.addHook('onClose', () => store.destroy());

  // Port 0 asks the system for a free one.
  let { port } = settings;
  app.server.once('listening', () => ({ port } = app.server.address() as AddressInfo));

  const backend: Backend = {
    settings,
    store,
    vault: createVault(settings.secret),
    now,
    publicUrl: () => settings.publicUrl ?? localUrl(settings.host, port),
  };

  app.setErrorHandler(answerError);
  app.register(rateLimit, { global: false, timeWindow: '1 minute' });
  app.register(compress, { encodings: ['gzip'] });
  app.register(webAppRoutes, backend);

  app.register(async (api) => {
    api.addHook('onRequest', (_, reply, done) => {
      reply.headers(API_HEADERS);
      done();
    });
    api.get(ROUTES.health, { logLevel: 'error' }, async () => {
      await sql`select 1`.execute(store);
      return { status: 'ok' };
    });
    await api.register(authRoutes, backend);
    await api.register(async (signedIn) => {
      requireSession(signedIn, backend);
      await signedIn.register(passThroughRoutes, backend);
      await signedIn.register(readLaterRoutes, backend);
      await signedIn.register(syncRoutes, backend);
      await signedIn.register(erasureRoutes, backend);
    });
  });

  return { app, backend };
}

/** X accepts `127.0.0.1` in a redirect address, but not `localhost`. */
function localUrl(host: string, port: number) {
  if (['0.0.0.0', '::', 'localhost'].includes(host)) return `http://127.0.0.1:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

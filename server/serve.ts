import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import type { Settings } from './settings';

/** Under the ten seconds that Docker allows before it kills a process. */
const GRACE_MS = 8000;
const SWEEP_MS = 100;

async function shutDown(app: FastifyInstance) {
  app.log.info('shutting down');
  // A connection that was busy at the signal would otherwise be kept alive after its reply.
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Runs the backend until the process is told to stop, then lets running requests finish. */
export async function serve(settings: Settings) {
  const { host, port } = settings;
  const { app, backend } = await buildApp(settings);
  await app.ready();
  try {
    await app.listen({
      host,
      port,
      listenTextResolver: () => `Tuckbird is at ${backend.publicUrl()}`,
    });
  } catch (cause) {
    await app.close();
    throw new Error(`HOST and PORT (${host}, ${port}) cannot be listened on`, { cause });
  }

  // A terminal and npm each pass on the same Ctrl-C, so a repeat must not cut the shutdown short.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (closing ??= shutDown(app)));
  return { app, url: backend.publicUrl() };
}

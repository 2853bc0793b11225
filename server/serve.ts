import { buildApp } from './app';
import type { Settings } from './settings';

/** Under the ten seconds that Docker allows before it kills a process. */
const GRACE_MS = 8000;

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

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      app.log.info({ signal }, 'shutting down');
      const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
      app.close(() => clearTimeout(deadline));
    });
  }
  return { app, url: backend.publicUrl() };
}

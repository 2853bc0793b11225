import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import type { Backend } from './backend';
import { Refusal } from './errors';
import { pageHeaders } from './headers';

const HASHED = /[.-][0-9a-f]{32}[.@]/;
const NOT_A_SCREEN = /^\/(api|auth|sync|media|assets|_expo)\/|^\/[^/?]*\./;

/** Serves the built web app: its files, and its page at the link of every screen. */
export const webAppRoutes: FastifyPluginAsync<Backend> = async (app, { settings }) => {
  const { webRoot } = settings;
  await app.register(helmet, pageHeaders(settings));
  if (webRoot) {
    await app.register(files, {
      root: webRoot,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        reply.header(
          'cache-control',
          HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }

  app.setNotFoundHandler(({ method, url }, reply) => {
    const isScreen = ['GET', 'HEAD'].includes(method) && !NOT_A_SCREEN.test(url);
    if (!webRoot || !isScreen) throw new Refusal(404, 'notFound');
    return reply.code(200).sendFile('index.html');
  });
};

import { millisecondsInHour } from 'date-fns/constants';
import type { FastifyPluginAsync } from 'fastify';
import { ROUTES } from '@/protocol/routes';
import { pullQuerySchema, pushSchema, SYNC_LIMITS } from '@/protocol/sync';
import type { Backend } from '../backend';
import { makeImageFolder } from './imageFiles';
import { imageRoutes } from './images';
import { pull } from './pull';
import { purge } from './purge';
import { push } from './push';

const PURGE_EVERY_MS = millisecondsInHour;
/** At the default level, compressing a page takes longer than reading it. Small chunks slow the reader. */
const FAST_GZIP = { zlibOptions: { level: 2, chunkSize: 128 * 1024 } };

export const syncRoutes: FastifyPluginAsync<Backend> = async (app, shared) => {
  const backend = { ...shared, startedAt: shared.now() };
  await makeImageFolder(backend.settings.dataDir);

  app.get(ROUTES.pull, { compress: FAST_GZIP }, async ({ session, query }, reply) => {
    const page = await pull(backend.store, session.accountId, pullQuerySchema.parse(query));
    return reply.type('application/json').send(page);
  });
  app.post(ROUTES.push, { bodyLimit: SYNC_LIMITS.pushBytes }, async ({ session, body }) =>
    push(backend, session.accountId, pushSchema.parse(body)),
  );
  await app.register(imageRoutes, shared);

  let purging = Promise.resolve();
  const purgeInTurn = () => {
    purging = purging
      .then(() => purge(backend))
      .catch((err: unknown) => app.log.error({ err }, 'the purge failed'));
  };
  const timer = setInterval(purgeInTurn, PURGE_EVERY_MS).unref();
  purgeInTurn();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await purging;
  });
};

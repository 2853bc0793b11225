import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { ROUTES } from '@/protocol/routes';
import { IMAGE_TYPE, SYNC_LIMITS, tokenSchema } from '@/protocol/sync';
import type { Backend } from '../backend';
import { Refusal } from '../errors';
import { ACCOUNT_LIMITS, changeAccount } from './account';
import { imagePath, imageTooLarge, placeFile, receiveFile, sizeOfFile } from './imageFiles';

const IMAGE_ROUTE = `${ROUTES.media}/:key`;
const paramsSchema = z.object({ key: tokenSchema });

export const imageRoutes: FastifyPluginAsync<Backend> = async (app, { store, settings, now }) => {
  // Whatever its type, a body reaches the route as a stream.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_, body, done) => done(null, body));

  function locate({ session, params }: FastifyRequest) {
    const { key } = paramsSchema.parse(params);
    return { key, path: imagePath(settings.dataDir, session.accountId, key) };
  }

  app.put<{ Body?: Readable }>(IMAGE_ROUTE, async (request, reply) => {
    const { key, path } = locate(request);
    const account_id = request.session.accountId;
    if (Number(request.headers['content-length']) > SYNC_LIMITS.imageBytes) throw imageTooLarge();

    await receiveFile(settings.dataDir, request.body ?? request.raw, (received, size) =>
      changeAccount(store, account_id, async (tx, account) => {
        if (size === 0) throw new Refusal(400, 'emptyImage');
        const added = await tx
          .insertInto('sync_images')
          .values({ account_id, key, size, uploaded_at: now(), suspect: 1 })
          .onConflict((conflict) => conflict.doNothing())
          .returning('key')
          .executeTakeFirst();
        if (added) account.image_bytes += size;
        if (added && account.image_bytes > ACCOUNT_LIMITS.imageBytes)
          throw new Refusal(507, 'accountFull', { limit: ACCOUNT_LIMITS.imageBytes });
        // A key's first bytes stand.
        if (added || (await sizeOfFile(path)) === null) await placeFile(received, path);
      }),
    );
    return reply.code(204).send();
  });

  app.get(IMAGE_ROUTE, { compress: false }, async (request, reply) => {
    const { path } = locate(request);
    const size = await sizeOfFile(path);
    if (size === null) throw new Refusal(404, 'notFound');
    // Never under the type that it came with: a browser must not run what a user uploaded.
    return reply.type(IMAGE_TYPE).header('content-length', size).send(createReadStream(path));
  });
};

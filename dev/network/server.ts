import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import files from '@fastify/static';
import Fastify, { type FastifyError } from 'fastify';
import { plainProblem, Refusal } from './api/problems';

/** Well above X's 5 MB for a picture, so that the upload route gives the refusal. */
const BODY_LIMIT = 32 * 1024 * 1024;

/** A server that reads forms and uploads, and words its errors as X does. */
export async function createServer() {
  const app = Fastify({ bodyLimit: BODY_LIMIT, forceCloseConnections: true });
  await app.register(files, { serve: false });
  await app.register(formbody);
  await app.register(multipart, { attachFieldsToBody: 'keyValues' });

  app.setErrorHandler<FastifyError | Refusal>((error, _request, reply) => {
    if (error instanceof Refusal) {
      return reply.code(error.status).headers(error.headers).send(error.body);
    }
    const status = error.statusCode ?? 500;
    return reply.code(status).send(plainProblem(status, error.name, error.message));
  });
  app.setNotFoundHandler((_request, reply) => reply.code(404).send(plainProblem(404, 'Not Found')));
  return app;
}

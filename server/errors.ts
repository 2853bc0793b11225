import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { $ZodError } from 'zod/v4/core';

/** Thrown from a route to answer `status` with `{ error: code, ...details }`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details?: object,
  ) {
    super(code);
  }
}

const CODES: Record<number, string> = { 404: 'notFound', 413: 'tooLarge', 429: 'tooManyRequests' };

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof Refusal) {
    return reply.code(error.status).send({ error: error.code, ...error.details });
  }
  if (error instanceof $ZodError) {
    const fields = error.issues.slice(0, 10).map((issue) => issue.path.join('.'));
    return reply.code(400).send({ error: 'badRequest', fields });
  }
  const status = error.statusCode ?? 500;
  if (status < 500) return reply.code(status).send({ error: CODES[status] ?? 'badRequest' });

  request.log.error({ err: error }, 'request failed');
  return reply.code(500).send({ error: 'internal' });
}

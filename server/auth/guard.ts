import type { FastifyInstance } from 'fastify';
import type { Backend } from '../backend';
import { Refusal } from '../errors';
import { findBySessionToken, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes behind `requireSession`. */
    session: Session;
  }
}

/** Lets only a live bearer session into the routes of `scope`, before any body is read. */
export function requireSession(scope: FastifyInstance, backend: Backend): void {
  scope.decorateRequest('session');
  scope.addHook('onRequest', async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await findBySessionToken(backend, token));
    if (!session) throw new Refusal(401, 'signedOut');
    request.session = session;
  });
  scope.addHook(
    'onRequest',
    scope.rateLimit({
      max: backend.settings.requestsPerMinute.perSession,
      keyGenerator: (request) => request.session.id,
    }),
  );
}

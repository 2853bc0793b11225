import type { FastifyInstance } from 'fastify';
import { bearerOf } from '../oauth/tokens';
import { named } from '../routeNames';
import type { World } from '../world/types';
import { getUser } from '../world/users';
import type { Endpoint } from './endpoint';
import { lookups } from './endpoints/lookups';
import { media } from './endpoints/media';
import { messages } from './endpoints/messages';
import { posting } from './endpoints/posting';
import { reactions } from './endpoints/reactions';
import { searches } from './endpoints/search';
import { timelines } from './endpoints/timelines';
import type { Limiter } from './limits';
import { forbidden, invalid, unauthorized } from './problems';
import { readSelection, SELECTION_PARAMETERS, type Query } from './selection';

const ENDPOINTS = [lookups, timelines, searches, posting, reactions, media, messages].flat();

function checkParameters({ subject, parameters = [] }: Endpoint, query: Query) {
  const allowed = [...parameters, ...(subject ? SELECTION_PARAMETERS[subject] : [])];
  for (const [name, value] of Object.entries(query)) {
    if (!allowed.includes(name)) {
      throw invalid(`The query parameter [${name}] is not one of [${allowed.join(',')}]`);
    }
    if (typeof value !== 'string') throw invalid(`Duplicate parameters are not allowed: [${name}]`);
  }
}

export function serveApi(app: FastifyInstance, world: World, limiter: Limiter) {
  for (const endpoint of ENDPOINTS) {
    const { method = 'GET', path, limit, scope, subject = 'posts', status = 200 } = endpoint;
    const scopes = ['tweet.read', 'users.read', ...(scope ? [scope] : [])];

    app.route<{ Querystring: Query; Params: Query }>({
      method,
      url: path,
      ...named(endpoint.name),
      async handler({ headers, query, params, body }, reply) {
        const token = bearerOf(world, headers.authorization);
        if (!token || token.expiresAt <= world.now()) throw unauthorized();
        const viewer = getUser(world, token.userId);
        if (viewer.suspended) throw unauthorized();
        if (!scopes.every((needed) => token.scopes.includes(needed))) throw forbidden('Forbidden');

        reply.headers(limiter.spend(`${viewer.id} ${method} ${path}`, limit));
        checkParameters(endpoint, query);
        if (params.me !== undefined && params.me !== viewer.id) {
          throw invalid(`The \`id\` [${params.me}] must be the same as the authenticating user`);
        }
        const selection = readSelection(query, subject);
        const answer = await endpoint.answer({ world, viewer, selection, query, params, body });
        return reply.code(status).send(answer);
      },
    });
  }
}

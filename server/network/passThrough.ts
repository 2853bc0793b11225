import type { FastifyPluginCallback, FastifyReply, FastifyRequest } from 'fastify';
import { GENERATION_HEADER, ROUTES } from '@/protocol/routes';
import { usableGrant } from '../auth/grants';
import type { Backend } from '../backend';
import { Refusal } from '../errors';
import { callNetwork } from './call';

/** Exactly the calls that the app makes. */
const LISTED = {
  GET: [
    '/2/users/:id',
    '/2/users/by/username/:handle',
    '/2/users/:id/timelines/reverse_chronological',
    '/2/users/:id/tweets',
    '/2/users/:id/mentions',
    '/2/users/:id/bookmarks',
    '/2/tweets/:id',
    '/2/tweets/:id/quote_tweets',
    '/2/tweets/search/recent',
    '/2/dm_events',
    '/2/dm_conversations/media/:id/:media/:file',
  ],
  POST: [
    '/2/tweets',
    '/2/users/:id/likes',
    '/2/users/:id/retweets',
    '/2/media/upload',
    '/2/media/metadata',
    '/2/dm_conversations/:id/messages',
    '/2/dm_conversations/with/:id/messages',
  ],
  DELETE: ['/2/tweets/:id', '/2/users/:id/likes/:target', '/2/users/:id/retweets/:target'],
};

/** The network's largest photo is 5 MB. */
const MOST_BODY_BYTES = 6 * 1024 * 1024;
/** Longer than any device waits, so that the device's own limit decides. */
const TIMEOUT_MS = 120_000;
const RELAYED_HEADERS = /^(content-type|date|retry-after|x-(rate|user|app)-limit-.+)$/;

type Call = FastifyRequest<{
  Params: Record<string, string>;
  Body: Buffer<ArrayBuffer> | undefined;
}>;

/** Rebuilt from the listed pattern, so that no spelling of a path reaches an unlisted one. */
function networkPath(pattern: string, { params, url }: Call) {
  const path = pattern.replace(/:(\w+)/g, (_, name: string) => {
    const value = params[name] ?? '';
    if (!/^[\w-]+(\.\w+)?$/.test(value)) throw new Refusal(404, 'notFound');
    return value;
  });
  return url.includes('?') ? path + url.slice(url.indexOf('?')) : path;
}

/** The network sends no CORS headers, so the web app calls it through here. */
export const passThroughRoutes: FastifyPluginCallback<Backend> = (app, backend, done) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer', bodyLimit: MOST_BODY_BYTES },
    (_, body, next) => next(null, body),
  );

  const relay = (pattern: string) => async (request: Call, reply: FastifyReply) => {
    const path = networkPath(pattern, request);
    const grant = await usableGrant(backend, request.session.accountId);
    const type = request.headers['content-type'];
    const headers = {
      authorization: `Bearer ${grant.accessToken}`,
      ...(type && { 'content-type': type }),
    };
    const call = { method: request.method, headers, body: request.body };
    const answer = await callNetwork(backend.settings, path, call, TIMEOUT_MS);

    answer.headers.forEach((value, name) => {
      if (RELAYED_HEADERS.test(name)) reply.header(name, value);
    });
    return reply.code(answer.status).header(GENERATION_HEADER, grant.generation).send(answer.body);
  };

  for (const [method, patterns] of Object.entries(LISTED)) {
    for (const pattern of patterns) {
      app.route({ method, url: ROUTES.passThrough + pattern, handler: relay(pattern) });
    }
  }
  done();
};

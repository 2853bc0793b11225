import type { IncomingHttpHeaders } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './api/problems';
import type { Query } from './api/selection';
import { refusalOf, type Fault, type Faults } from './faults';
import { bearerOf } from './oauth/tokens';
import type { RouteName } from './routeNames';
import type { World } from './world/types';

export interface Call {
  route?: RouteName;
  method: string;
  path: string;
  query: Query;
  headers: IncomingHttpHeaders;
  body: unknown;
  userId?: string;
  at: number;
  /** 0 until there is an answer, and for a dropped call. */
  status: number;
  /** The JSON that was sent back. */
  response?: unknown;
  /** The ids of the objects in the answer, `includes` too: what X bills a read by. */
  returned: { posts: string[]; users: string[]; messages: string[] };
}

/** Keeps a demo that runs for days from growing without end. */
const LOG_LIMIT = 20_000;
const CROSS_ORIGIN: unknown[] = ['picture', 'avatar', 'video'] satisfies RouteName[];

type Items = { id: string }[];
type Answer = { data?: Items | Items[number]; includes?: Record<string, Items> };

function returnedBy(world: World, { data = [], includes = {} }: Answer): Call['returned'] {
  const items = [data, ...Object.values(includes)].flat();
  const ids = items.map((item) => item.id);
  return {
    posts: ids.filter((id) => world.posts.has(id)),
    users: ids.filter((id) => world.users.has(id)),
    messages: items.filter((item) => 'event_type' in item).map((item) => item.id),
  };
}

/** Logs every call, and lets the injected faults strike. Returns the log. */
export function watchTraffic(app: FastifyInstance, world: World, faults: Faults): Call[] {
  const log: Call[] = [];
  const open = new WeakMap<FastifyRequest, { call: Call; fault?: Fault }>();

  async function strike(fault: Fault, reply: FastifyReply) {
    const { delay } = fault;
    await (typeof delay === 'number' ? sleep(delay, undefined, { ref: false }) : delay);
    if (fault.drop) reply.raw.destroy();
    const refusal = fault.drop ? new Refusal(500, '') : refusalOf(fault, world.now());
    const headers = { ...refusal?.headers, ...fault.headers };
    reply.headers(headers);
    return refusal && new Refusal(refusal.status, refusal.body, headers);
  }

  app.addHook('preHandler', async (request, reply) => {
    const call: Call = {
      route: request.routeOptions.config.standIn,
      method: request.method,
      path: request.url.replace(/\?.*/, ''),
      query: { ...(request.query as Query) },
      headers: request.headers,
      body: request.body,
      userId: bearerOf(world, request.headers.authorization)?.userId,
      at: world.now(),
      status: 0,
      returned: { posts: [], users: [], messages: [] },
    };
    if (log.push(call) > LOG_LIMIT) log.shift();
    // X's picture host allows any origin. Its API allows none.
    if (CROSS_ORIGIN.includes(call.route)) reply.header('access-control-allow-origin', '*');

    const fault = faults.take(call);
    open.set(request, { call, fault });
    const refusal = fault && !fault.after && (await strike(fault, reply));
    if (refusal) throw refusal;
  });

  app.addHook('onSend', async (request, reply, payload) => {
    const { call, fault } = open.get(request) ?? {};
    if (!call) return payload;
    if (fault?.after) {
      const refusal = await strike(fault, reply);
      if (refusal) {
        reply.code(refusal.status);
        payload = typeof refusal.body === 'string' ? refusal.body : JSON.stringify(refusal.body);
      }
    }
    if (fault?.drop) return payload;

    call.status = reply.statusCode;
    if (fault?.body !== undefined) {
      call.response = fault.body;
    } else if (typeof payload === 'string' && payload.startsWith('{')) {
      const answer = JSON.parse(payload) as Answer;
      call.response = answer;
      if (call.method === 'GET') call.returned = returnedBy(world, answer);
    }
    return payload;
  });

  return log;
}

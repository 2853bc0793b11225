import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

const ROUTES = {
  'POST /sync/push': 'push',
  'GET /sync/pull': 'pull',
  'PUT /media/:key': 'upload',
  'GET /media/:key': 'download',
} as const;

type Route = (typeof ROUTES)[keyof typeof ROUTES];

interface Fault {
  /** Answers with this status. With `drop`, the connection closes unanswered instead. */
  status?: number;
  headers?: Record<string, string>;
  body?: string;
  drop?: boolean;
  /** Runs, and is waited for, when the call arrives. Alone, it only delays the true answer. */
  meanwhile?: () => unknown;
  /** Lets the call take effect first, so that only its reply is late or lost. */
  after?: boolean;
  /** How many calls it lets pass, and how many it then strikes. By default, all until it is lifted. */
  skip?: number;
  times?: number;
}

const routeOf = ({ method, routeOptions }: FastifyRequest): Route | undefined =>
  ROUTES[`${method} ${routeOptions.url}` as keyof typeof ROUTES];

/** Logs the calls to the four routes, and fails them on demand. */
export function addFaults(app: FastifyInstance) {
  const active = new Set<{ route: Route; fault: Fault; seen: number }>();
  const calls: Route[] = [];

  async function strike(request: FastifyRequest, reply: FastifyReply, after: boolean) {
    for (const entry of active) {
      const { skip = 0, times = Infinity, ...fault } = entry.fault;
      if (entry.route !== routeOf(request) || Boolean(fault.after) !== after) continue;
      entry.seen += 1;
      if (entry.seen <= skip || entry.seen > skip + times) continue;
      await fault.meanwhile?.();
      if (fault.drop) reply.raw.destroy();
      if (!after && (fault.drop || fault.status)) return fault;
    }
    return undefined;
  }

  app.addHook('onRequest', async (request, reply) => {
    const route = routeOf(request);
    if (route) calls.push(route);
    const fault = await strike(request, reply, false);
    if (fault?.drop) reply.hijack();
    else if (fault?.status)
      await reply
        .code(fault.status)
        .headers(fault.headers ?? {})
        .send(fault.body);
  });
  app.addHook('onSend', async (request, reply) => void (await strike(request, reply, true)));

  return {
    calls,
    /** Returns a function that lifts the fault. */
    fail(route: Route, fault: Fault) {
      const entry = { route, fault, seen: 0 };
      active.add(entry);
      return () => void active.delete(entry);
    },
  };
}

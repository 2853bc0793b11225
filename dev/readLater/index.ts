import Fastify from 'fastify';

export const READ_LATER_TOKEN = 'stand-in-token';

/** Written from each service's documentation. The last three are reached through the kind "Other". */
const SERVICES = [
  {
    name: 'readeck',
    scheme: 'Bearer',
    verify: '/api/profile',
    add: '/api/bookmarks',
    field: 'url',
    status: 202,
  },
  {
    name: 'karakeep',
    scheme: 'Bearer',
    verify: '/api/v1/users/me',
    add: '/api/v1/bookmarks',
    field: 'url',
    status: 201,
  },
  {
    name: 'linkding',
    scheme: 'Token',
    verify: '/api/user/profile/',
    add: '/api/bookmarks/',
    field: 'url',
    status: 201,
  },
  { name: 'instapaper', scheme: 'Bearer', add: '/api/2/bookmarks', field: 'url', status: 200 },
  { name: 'raindrop', scheme: 'Bearer', add: '/rest/v1/raindrop', field: 'link', status: 200 },
  { name: 'readwise', scheme: 'Token', add: '/api/v3/save/', field: 'url', status: 201 },
];

interface Fault {
  status: number;
  headers?: Record<string, string>;
}

/** One loopback server that answers as each read-later service does, on that service's own paths. */
export async function startReadLater({ port = 0 } = {}) {
  const app = Fastify({ forceCloseConnections: true });
  const calls: string[] = [];
  const saved: { service: string; body: object }[] = [];
  const faults: Fault[] = [];

  app.addHook('onRequest', async ({ method, url }, reply) => {
    calls.push(`${method} ${url}`);
    const fault = faults.shift();
    if (fault)
      await reply
        .code(fault.status)
        .headers(fault.headers ?? {})
        .send('');
  });

  for (const { name, scheme, verify, add, field, status } of SERVICES) {
    app.register(async (service) => {
      service.addHook('onRequest', async ({ headers }, reply) => {
        if (headers.authorization !== `${scheme} ${READ_LATER_TOKEN}`)
          await reply.code(401).send({});
      });
      if (verify) service.get(verify, () => ({ name: 'reader' }));
      service.post<{ Body: Record<string, unknown> }>(add, ({ body }, reply) => {
        if (typeof body[field] !== 'string') return reply.code(400).send({ missing: field });
        saved.push({ service: name, body });
        return reply.code(status).send({ id: saved.length });
      });
    });
  }

  return {
    url: await app.listen({ host: '127.0.0.1', port }),
    calls,
    saved,
    failNext: (fault: Fault) => void faults.push(fault),
    close: () => app.close(),
  };
}

import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startNetwork } from '@/dev/network';
import { sessionFor } from '@/test/support/backend';
import { createDevice } from '@/test/support/device';
import { buildServer, spawnServer } from '@/test/support/serverProcess';
import { createStorage } from '@/test/support/stores';

let network, storage, running;

beforeAll(buildServer);
beforeEach(async () => {
  [network, storage, running] = [await startNetwork(), await createStorage(), []];
});
afterEach(async () => {
  await Promise.all([network.close(), ...running.map((server) => server.stop('SIGKILL'))]);
  await storage.remove();
});

async function start(env?) {
  const server = await spawnServer(storage, { ...network.env, ...env });
  running.push(server);
  return server;
}

async function signInAt({ url }) {
  const device = await createDevice(network, { url, settings: storage }).signIn();
  return JSON.parse(device.stored.get('account'));
}

test('a start that fails ends the process with the name of the setting at fault', async () => {
  const noSocket = `postgres://me:hunter2@${encodeURIComponent(storage.dataDir)}/none`;
  const faults = { ALLOWED_USERS: '', PORT: new URL(network.url).port, DATABASE_URL: noSocket };
  for (const [name, value] of Object.entries(faults)) {
    const { code, errors } = await (await start({ [name]: value })).exited;
    expect([code, errors]).toEqual([1, expect.stringContaining(name)]);
    expect(errors).not.toMatch(/hunter2|\n +at /);
  }
});

test('.env is read as an editor leaves it, and the environment comes first', async () => {
  const lines = [
    '\uFEFFDAILY_BUDGET=7',
    '  ',
    '\tPUBLIC_URL=https://127.0.0.1:9',
    'X_CLIENT_ID=no',
  ];
  writeFileSync(join(storage.dataDir, '.env'), lines.join('\r\n'));
  expect((await start()).url).toBe('https://127.0.0.1:9');

  const { url } = await start({ PUBLIC_URL: '' });
  const config = await (await fetch(`${url}/api/config`)).json();
  expect(config).toMatchObject({ dailyBudget: 7, clientId: network.env.X_CLIENT_ID });
});

test('a shutdown lets a running request finish, and the session outlasts the restart', async () => {
  const first = await start();
  const credentials = await signInAt(first);
  const askThrough = ({ url }) =>
    sessionFor(url, credentials, { client: 'web' }).callNetwork('/2/users/me');
  network.fail('me', { delay: 300, times: 1, when: () => Boolean(first.stop()) });

  expect((await askThrough(first)).status).toBe(200);
  expect(await first.exited).toEqual({ code: 0, errors: '' });
  expect((await askThrough(await start())).status).toBe(200);
});

test('processes on one database share sessions, and refresh a grant once between them', async () => {
  // Only PostgreSQL makes processes that start together take turns to migrate.
  const servers = storage.env.DATABASE_URL
    ? await Promise.all([start(), start(), start()])
    : [await start(), await start()];
  const sessions = [];
  for (const { url } of servers) sessions.push(sessionFor(url, await signInAt(servers[0])));
  network.expireTokens();
  network.clearCalls();
  network.fail('token', { delay: 200 });

  const replies = await Promise.all(sessions.map((session) => session.callNetwork('/2/users/me')));
  expect(replies.map(({ status }) => status)).toEqual(servers.map(() => 200));
  expect(network.calls('token')).toHaveLength(1);
});

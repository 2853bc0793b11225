import { DAY } from '@/lib/time';
import { createVault } from '@/server/crypto';
import { postJson } from '@/services/session/auth';
import { prove, serversForEachTest } from '@/test/support/device';
import { endIdleSessions } from './sessions';

const servers = serversForEachTest();

const post = (path, body) => fetch(servers.backend.url + path, postJson(body));
const allow = (...users) => void (servers.backend.settings.allowedUsers = users);
const failureOf = async (login) =>
  (await servers.device().signIn(login)).accounts.attempt.get().failure?.kind;

async function newProof() {
  const config = await (await fetch(`${servers.backend.url}/api/config`)).json();
  return prove(servers.network, config, 'nonce~tuckbird://signed-in', 'wren');
}
const signIn = async (client) => post('/auth/sign-in', { ...(await newProof()), client });

async function forwardTo(address) {
  const query = { code: 'c', state: `nonce~${address}` };
  return (await servers.backend.app.inject({ url: '/auth/callback', query })).headers.location;
}

describe('the callback', () => {
  test('forwards to the phone app and to the web app, under any name of this machine', async () => {
    const { url } = servers.backend;
    for (const address of [
      'tuckbird://signed-in',
      `${url}/`,
      `${url.replace('127.0.0.1', 'localhost')}/`,
    ]) {
      expect((await forwardTo(address)).split('?')[0]).toBe(address);
    }
  });

  test('forwards nowhere else', async () => {
    const { url } = servers.backend;
    const strangers = [
      'https://other.example',
      `${url}@other.example`,
      `${url}/post/1`,
      'http://127.0.0.1:1',
      'exp://127.0.0.1:8081',
      'tuckbird://elsewhere',
      '',
    ];
    for (const address of strangers) expect(await forwardTo(address)).toBeUndefined();
  });

  test('forwards to Expo Go when started for it', async () => {
    servers.backend.settings.extraReturnSchemes = ['exp'];
    expect(await forwardTo('exp://127.0.0.1:8081/--/signed-in')).toMatch(/^exp:.*code=c$/);
  });
});

test('a code needs its verifier, and works once', async () => {
  const stolen = { ...(await newProof()), verifier: 'x'.repeat(43), client: 'phone' };
  expect(await (await post('/auth/sign-in', stolen)).json()).toEqual({ error: 'codeRefused' });

  const honest = { ...(await newProof()), client: 'phone' };
  expect((await post('/auth/sign-in', honest)).status).toBe(200);
  expect((await post('/auth/sign-in', honest)).status).toBe(400);
});

test("a browser gets an HttpOnly cookie, and neither a refresh token nor the network's", async () => {
  const reply = await signIn('web');
  expect(reply.headers.get('set-cookie')).toMatch(/Path=\/auth; HttpOnly; SameSite=Strict/);
  expect(reply.headers.get('cache-control')).toBe('no-store');
  expect(Object.keys(await reply.json()).filter((key) => /token/i.test(key))).toEqual([
    'sessionToken',
  ]);
});

test('no token can be read from the database', async () => {
  const { sessionToken, refreshToken } = await (await signIn('phone')).json();
  const { access_token, refresh_token } = servers.network.calls('token')[0].response;
  const rows = await servers.backend.store
    .selectFrom('sessions')
    .innerJoin('grants', 'grants.account_id', 'sessions.account_id')
    .selectAll()
    .executeTakeFirstOrThrow();
  for (const token of [sessionToken, refreshToken, access_token, refresh_token]) {
    expect(JSON.stringify(rows)).not.toContain(token);
  }
});

test('a sealed value opens only for its owner, under the same secret', () => {
  const sealed = createVault('first').seal('token', '1');
  expect(createVault('first').open(sealed, '1')).toBe('token');
  expect(createVault('first').open(sealed, '2')).toBeNull();
  expect(createVault('second').open(sealed, '1')).toBeNull();
});

test('a session token expires in hours, and an unused session in half a year', async () => {
  const { sessionToken, refreshToken } = await (await signIn('phone')).json();
  const headers = { authorization: `Bearer ${sessionToken}` };
  servers.ahead = DAY;
  expect((await fetch(`${servers.backend.url}/api/read-later`, { headers })).status).toBe(401);
  expect((await post('/auth/refresh', { refreshToken })).status).toBe(200);

  servers.ahead = 182 * DAY;
  expect((await post('/auth/refresh', { refreshToken })).status).toBe(401);
  await endIdleSessions(servers.backend);
  expect(await servers.backend.store.selectFrom('grants').selectAll().execute()).toEqual([]);
});

test('a lock left by a crashed process runs out', async () => {
  const { refreshToken, generation } = await (await signIn('phone')).json();
  await servers.backend.store
    .updateTable('grants')
    .set({ locked_until: Date.now() + 200 })
    .execute();
  const reply = await post('/auth/refresh', { refreshToken, rejected: generation });
  expect(await reply.json()).toMatchObject({ renewed: true, generation: generation + 1 });
});

describe('ALLOWED_USERS', () => {
  test('admits listed handles and ids, and revokes the tokens of anyone else', async () => {
    allow('@wren', servers.network.logins.selfServe.id);
    expect(await failureOf('wren')).toBeUndefined();
    expect(await failureOf('sam')).toBeUndefined();
    expect(await failureOf('noor')).toBe('notAllowed');
    expect(servers.network.calls('revoke')).toHaveLength(1);
  });

  test('binds a handle to the account that first signed in with it', async () => {
    allow('@wren');
    await failureOf('wren');
    const answerAs = ({ id }, username) =>
      servers.network.fail('me', {
        status: 200,
        body: { data: { id, username, name: 'A' } },
        times: 1,
      });

    answerAs(servers.network.logins.selfServe, 'Wren');
    expect(await failureOf('sam')).toBe('notAllowed');
    answerAs(servers.network.logins.full, 'wren_renamed');
    expect(await failureOf('wren')).toBeUndefined();
  });

  test('ends the sessions of a user who is taken off it', async () => {
    const { refreshToken } = await (await signIn('phone')).json();
    allow('@sam');
    expect((await post('/auth/refresh', { refreshToken })).status).toBe(401);
  });
});

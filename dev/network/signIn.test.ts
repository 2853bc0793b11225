import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startNetwork } from '.';

const CALLBACK = 'http://127.0.0.1:1/callback';
const VERIFIER = 'v'.repeat(43);
let network, time;

beforeEach(async () => {
  time = Date.now();
  network = await startNetwork({ now: () => time, redirectUris: [CALLBACK] });
});
afterEach(() => network.close());

const pageUrl = (changes = {}) =>
  `${network.url}/i/oauth2/authorize?${new URLSearchParams({
    response_type: 'code',
    client_id: network.env.X_CLIENT_ID,
    redirect_uri: CALLBACK,
    scope: 'tweet.read users.read dm.read offline.access',
    state: 'abc',
    code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
    ...changes,
  })}`;

async function post(path, form, secret = network.env.X_CLIENT_SECRET) {
  const response = await fetch(`${network.url}/2/oauth2/${path}`, {
    method: 'POST',
    headers: { authorization: `Basic ${btoa(`${network.env.X_CLIENT_ID}:${secret}`)}` },
    body: new URLSearchParams(form),
  });
  return { status: response.status, ...(await response.json()) };
}

const newCode = async (login) =>
  new URL(await network.authorize(pageUrl(), login)).searchParams.get('code');
const exchange = (code, code_verifier = VERIFIER) =>
  post('token', { grant_type: 'authorization_code', code, redirect_uri: CALLBACK, code_verifier });
const refresh = ({ refresh_token }) =>
  post('token', { grant_type: 'refresh_token', refresh_token });
const statusWith = async ({ access_token }, path = '/2/users/me') =>
  (await fetch(network.url + path, { headers: { authorization: `Bearer ${access_token}` } }))
    .status;

test('a code works once, for 30 seconds, and only with its verifier', async () => {
  const code = await newCode();
  expect(await statusWith(await exchange(code))).toBe(200);
  expect(await exchange(code)).toMatchObject({ status: 400, error: 'invalid_request' });
  expect((await exchange(await newCode(), 'w'.repeat(43))).status).toBe(400);
  const late = await newCode();
  time += 30_000;
  expect((await exchange(late)).status).toBe(400);
});

test('an access token lasts two hours and a refresh token works once', async () => {
  const first = await exchange(await newCode());
  time += 7_200_000;
  expect(await statusWith(first)).toBe(401);
  expect(await statusWith(await refresh(first))).toBe(200);
  expect((await refresh(first)).status).toBe(400);
});

test('revoking needs the client secret and ends the whole grant', async () => {
  const tokens = await exchange(await newCode());
  expect((await post('revoke', { token: tokens.refresh_token }, 'wrong')).status).toBe(401);
  await post('revoke', { token: tokens.refresh_token });
  expect(await statusWith(tokens)).toBe(401);
});

test('Cancel returns access_denied with the state', async () => {
  expect(await network.authorize(pageUrl(), null)).toBe(
    `${CALLBACK}?state=abc&error=access_denied`,
  );
});

test.each([
  { redirect_uri: `${CALLBACK}/` },
  { code_challenge_method: 'plain' },
  { scope: 'everything' },
  { state: 's'.repeat(501) },
])('the sign-in page refuses bad request %#', async (changes) =>
  expect((await fetch(pageUrl(changes))).status).toBe(400),
);

test('the login without message access is not granted that scope', async () => {
  const tokens = await exchange(await newCode(network.logins.noMessages));
  expect(tokens.scope).toBe('tweet.read users.read offline.access');
  expect(await statusWith(tokens, '/2/dm_events')).toBe(403);
});

test('a restart keeps posts and sign-ins', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'stand-in-'));
  await network.close();
  network = await startNetwork({ dataDir });
  const tokens = await exchange(await newCode());
  network.addPost({ author: 'wren', text: 'Still here' });
  await network.close();

  network = await startNetwork({ dataDir });
  expect(await statusWith(tokens)).toBe(200);
  expect(network.postsBy('wren').map(({ text }) => text)).toEqual(['Still here']);
  await network.close();
  rmSync(dataDir, { recursive: true });
  network = await startNetwork();
});

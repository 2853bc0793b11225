import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { postJson } from '@/services/session/auth';
import { serversForEachTest } from '@/test/support/device';

const SCRIPT = `index-${'ab'.repeat(16)}.js`;
const webRoot = mkdtempSync(join(tmpdir(), 'tuckbird-'));
writeFileSync(join(webRoot, 'index.html'), 'the page');
writeFileSync(join(webRoot, SCRIPT), 'plain');
writeFileSync(join(webRoot, `${SCRIPT}.gz`), gzipSync('compressed ahead'));
afterAll(() => rmSync(webRoot, { recursive: true }));

const log = [];
const servers = serversForEachTest({
  settings: { webRoot, requestsPerMinute: { perSession: 10, perAddress: 10 } },
  logStream: { write: (line) => log.push(line) },
});
const get = (path, headers?) => fetch(servers.backend.url + path, { headers });

test('the health route follows the database', async () => {
  expect(await (await get('/health')).json()).toEqual({ status: 'ok' });
  await servers.backend.store.destroy();
  expect((await get('/health')).status).toBe(500);
});

test("every screen's link serves the page, which is never cached unchecked", async () => {
  for (const link of [
    '/',
    '/?code=a.b',
    '/timeline',
    '/settings/read-later',
    '/post/12',
    '/search/node.js',
  ]) {
    const reply = await get(link);
    expect([link, reply.status, await reply.text(), reply.headers.get('cache-control')]).toEqual([
      link,
      200,
      'the page',
      'no-cache',
    ]);
  }
});

test('a missing file or route is a 404, not the page', async () => {
  for (const path of ['/_expo/static/js/old.js', '/assets/gone', '/robots.txt', '/api/nothing']) {
    expect([path, (await get(path)).status]).toEqual([path, 404]);
  }
});

test('a hashed file is immutable, and served from its compressed copy', async () => {
  const reply = await get(`/${SCRIPT}`);
  expect(await reply.text()).toBe('compressed ahead');
  expect(reply.headers.get('cache-control')).toContain('immutable');
});

test("the content policy allows only our scripts and the network's pictures, with no isolation", async () => {
  const { headers } = await get('/');
  const policy = headers.get('content-security-policy').split(';');
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
  expect(policy).toContain(`img-src 'self' blob: data: ${servers.network.url}`);
  expect(headers.has('cross-origin-opener-policy')).toBe(false);
  expect(headers.has('cross-origin-embedder-policy')).toBe(false);
});

test('a session that asks too often is slowed by itself', async () => {
  const [hasty, calm] = [await servers.backend.openSession(), await servers.backend.openSession()];
  for (let count = 0; count < 10; count += 1) await hasty.callBackend('/api/read-later');
  const refused = await hasty.callBackend('/api/read-later');
  expect([refused.status, refused.headers.has('retry-after')]).toEqual([429, true]);
  expect((await calm.callBackend('/api/read-later')).status).toBe(200);
});

test('a forwarded address counts only from a trusted proxy', async () => {
  for (let count = 0; count < 10; count += 1) await get('/api/config');
  expect((await get('/api/config', { 'x-forwarded-for': '192.0.2.1' })).status).toBe(429);
});

test("logs are JSON, and hold no code, token or user's text", async () => {
  const device = await servers.device().signIn();
  const { session } = device.context();
  await session.callBackend('/api/network/2/tweets/search/recent?query=confidential');
  await session.callBackend('/sync/push', { ...postJson({}), body: '{"confidential' });
  await get('/profile/confidential');

  const { sessionToken, refreshToken, accessToken } = JSON.parse(device.stored.get('account'));
  const { code } = servers.network.calls('token')[0].body;
  expect(log.map((line) => JSON.parse(line).req?.route)).toContain('/auth/callback');
  for (const secret of [code, sessionToken, refreshToken, accessToken, 'confidential']) {
    expect(log.join()).not.toContain(secret);
  }
});

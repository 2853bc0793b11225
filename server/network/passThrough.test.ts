import { serversForEachTest } from '@/test/support/device';

const servers = serversForEachTest();

async function browserSession() {
  const { session } = (await servers.device('web').signIn()).context();
  servers.network.clearCalls();
  return session;
}

test('it is closed to anyone who is not signed in', async () => {
  expect((await fetch(`${servers.backend.url}/api/network/2/users/me`)).status).toBe(401);
  expect(servers.network.log).toEqual([]);
});

test("it carries a query and a body, and none of the browser's own headers", async () => {
  const session = await browserSession();
  const headers = { 'content-type': 'application/json', 'x-private': 'mine' };
  await session.callNetwork('/2/tweets', { method: 'POST', headers, body: '{"text":"Ça va ☕"}' });
  await session.callNetwork(`/2/tweets/search/recent?query=${encodeURIComponent('"c++" #rust')}`);

  const [posted, searched] = servers.network.log;
  expect([posted.status, posted.body.text]).toEqual([201, 'Ça va ☕']);
  expect([posted.headers.cookie, posted.headers['x-private']]).toEqual([undefined, undefined]);
  expect(searched.query.query).toBe('"c++" #rust');
});

test('it reaches only the listed paths', async () => {
  const session = await browserSession();
  for (const [method, path] of [
    ['POST', '/2/oauth2/revoke'],
    ['DELETE', '/2/users/1'],
    ['GET', '/2/users/1/blocking'],
    ['GET', '/2/users/1%2Fblocking'],
    ['GET', '/2/dm_conversations/media/1/2/..%2Fa.jpg'],
  ]) {
    expect((await session.callBackend(`/api/network${path}`, { method })).status).toBe(404);
  }
  expect(servers.network.log).toEqual([]);
});

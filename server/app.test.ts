import { startBackend } from '@/test/support/backend';

test('the health route answers once the database does', async () => {
  const backend = await startBackend();
  expect(await (await fetch(`${backend.url}/health`)).json()).toEqual({ status: 'ok' });
  const s = await backend.openSession();
  expect((await s.callBackend('/api/network/2/users/me')).status).toBe(502);
  expect((await fetch(backend.url + '/api/network/2/users/me')).status).toBe(401);
  await backend.close();
});

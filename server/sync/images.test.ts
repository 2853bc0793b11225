import { once } from 'node:events';
import { readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { DAY } from '@/lib/time';
import { SYNC_LIMITS } from '@/protocol/sync';
import { syncWorldForEachTest } from '@/test/support/sync';
import { download, envelope, pushRaw, upload } from '@/test/support/syncCalls';
import { ACCOUNT_LIMITS } from './account';

const test = syncWorldForEachTest();

const incoming = ({ server }) => join(server.backend.settings.dataDir, 'images', 'incoming');

test("a key's first bytes stand, and never go out under the type that they came with", async ({
  phone: { session },
}) => {
  expect(await upload(session, 'a', '<h1>First</h1>', { 'content-type': 'text/html' })).toBe(204);
  expect(await upload(session, 'a', Uint8Array.of(1))).toBe(204);
  const reply = await session.callBackend('/media/a');
  expect(reply.headers.get('content-type')).toBe('application/octet-stream');
  expect(await reply.text()).toBe('<h1>First</h1>');
});

test('an empty image, a bad key and a full account are refused, and leave nothing', async ({
  world,
  phone: { session },
}) => {
  expect(await upload(session, 'largest', new Uint8Array(SYNC_LIMITS.imageBytes))).toBe(204);
  expect(await upload(session, 'a', undefined)).toBe(400);
  expect(await upload(session, 'a.b', 'Pixels')).toBe(400);
  const full = { image_bytes: ACCOUNT_LIMITS.imageBytes };
  await world.server.backend.store.updateTable('sync_accounts').set(full).execute();
  expect(await upload(session, 'a', 'Pixels')).toBe(507);
  expect([await download(session, 'a'), readdirSync(incoming(world))]).toEqual([404, []]);
  expect((await pushRaw(session, [envelope('note')])).receipt.refused).toEqual([]);
});

test('a body past its limit is refused without waiting for its end', async ({ world }) => {
  const { sessionToken } = await world.server.signIn('1');
  async function begin(method, path, headers, bytes) {
    const call = request(world.server.url + path, {
      method,
      headers: {
        ...headers,
        authorization: `Bearer ${sessionToken}`,
        'content-type': 'application/json',
      },
    });
    call.write(Buffer.alloc(bytes));
    const [{ statusCode }] = await once(call, 'response');
    call.on('error', () => {}).destroy();
    return statusCode;
  }
  const { imageBytes, pushBytes } = SYNC_LIMITS;
  expect(await begin('PUT', '/media/a', { 'content-length': imageBytes + 1 }, 1)).toBe(413);
  expect(await begin('PUT', '/media/a', {}, imageBytes + 1)).toBe(413);
  expect(await begin('POST', '/sync/push', { 'content-length': pushBytes + 1 }, 1)).toBe(413);
  expect(readdirSync(incoming(world))).toEqual([]);
});

test('an image goes once it is 30 days old and no record, not even a tombstone, names it', async ({
  world,
  phone: { session },
}) => {
  const keys = ['orphan', 'dropped', 'buried', 'shared'];
  async function remaining() {
    const replies = await Promise.all(keys.map((key) => download(session, key)));
    return replies.filter((reply) => reply !== 404);
  }
  for (const key of keys) await upload(session, key, key);
  await pushRaw(session, [
    envelope('note', { mediaKeys: ['dropped', 'shared'] }),
    envelope('entry', { mediaKeys: ['buried'] }),
    envelope('caption', { mediaKeys: ['shared'] }),
  ]);
  await world.pass(29 * DAY);
  expect(await remaining()).toEqual(keys);
  await world.pass(DAY);
  expect(await remaining()).toEqual(['dropped', 'buried', 'shared']);

  await pushRaw(session, [
    envelope('note', { updatedAt: 2, deleted: true }),
    envelope('entry', { updatedAt: 2, deleted: true, mediaKeys: ['buried'] }),
  ]);
  await world.pass(DAY);
  expect(await remaining()).toEqual(['buried', 'shared']);
  await world.pass(29 * DAY);
  expect(await remaining()).toEqual(['shared']);
});

test('an upload left half written goes after a day', async ({ world }) => {
  const path = join(incoming(world), 'half');
  writeFileSync(path, 'Pix');
  utimesSync(path, world.now() / 1000, world.now() / 1000);
  await world.pass(DAY / 2);
  expect(readdirSync(incoming(world))).toEqual(['half']);
  await world.pass(DAY);
  expect(readdirSync(incoming(world))).toEqual([]);
});

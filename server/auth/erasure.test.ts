import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { READ_LATER_TOKEN, startReadLater } from '@/dev/readLater';
import { postJson } from '@/services/session/auth';
import { startBackend } from '@/test/support/backend';
import { serversForEachTest } from '@/test/support/device';
import { createStorage } from '@/test/support/stores';
import { envelope, pushRaw, upload } from '@/test/support/syncCalls';

const servers = serversForEachTest({ env: { ALLOWED_USERS: '@wren, @sam' } });

const signIn = async (handle) => (await servers.device().signIn(handle)).context();
const erase = ({ session }) => session.callBackend('/api/account', { method: 'DELETE' });
const imagesIn = (dataDir) => globSync('images/**', { cwd: dataDir });
const push = ({ session }, id) => pushRaw(session, [envelope(id, { mediaKeys: [id] })]);

/** The names of the tables in which some row mentions a user id, or of them all. */
async function tablesWith(id = '') {
  const { store } = servers.backend;
  const names = [];
  for (const { name } of await store.introspection.getTables()) {
    const rows = await store.selectFrom(name).selectAll().execute();
    if (!id || JSON.stringify(rows).includes(`"${id}"`)) names.push(name);
  }
  return names;
}

test('erasing removes every row and image of the account, and nothing of another', async () => {
  const service = await startReadLater();
  const [wren, sam] = [await signIn('wren'), await signIn('sam')];
  for (const account of [wren, sam]) {
    const form = { kind: 'readeck', address: service.url, token: READ_LATER_TOKEN };
    await account.session.callBackend('/api/read-later', postJson(form));
    await upload(account.session, 'photo', 'bytes');
    await push(account, 'photo');
  }
  await service.close();
  expect(await tablesWith(wren.user.id)).toEqual(await tablesWith());

  expect((await erase(wren)).status).toBe(204);
  expect(await tablesWith(wren.user.id)).toEqual(['handle_bindings']);
  expect(await tablesWith(sam.user.id)).toEqual(await tablesWith());
  expect(imagesIn(servers.backend.settings.dataDir)).toEqual([
    `images/account-${sam.user.id}/photo`,
  ]);
});

test('it revokes the tokens at the network, and signs every device out', async () => {
  const [phone, tablet] = [await signIn('wren'), await signIn('wren')];
  await erase(phone);
  expect(servers.network.calls('revoke')).toHaveLength(2);
  await expect(tablet.session.callNetwork('/2/users/me')).rejects.toThrow('signedOut');
  await expect(push(phone, 'late')).rejects.toThrow('signedOut');
});

test('it needs a session, and not the network', async () => {
  const wren = await signIn('wren');
  const unsigned = await fetch(`${servers.backend.url}/api/account`, { method: 'DELETE' });
  expect(unsigned.status).toBe(401);
  expect(await tablesWith(wren.user.id)).toContain('accounts');

  servers.network.fail('revoke', { drop: true });
  expect((await erase(wren)).status).toBe(204);
});

test('pushes and uploads that race with it leave nothing behind', async () => {
  const [phone, tablet] = [await signIn('wren'), await signIn('wren')];
  const writes = Array.from({ length: 5 }, (_, n) => [
    push(tablet, `k${n}`),
    upload(tablet.session, `k${n}`, 'bytes'),
  ]);
  const [reply] = await Promise.all([erase(phone), Promise.allSettled(writes.flat())]);
  expect(reply.status).toBe(204);
  expect(await tablesWith(phone.user.id)).toEqual(['handle_bindings']);
  expect(imagesIn(servers.backend.settings.dataDir)).toEqual([]);
});

test('a start removes the images that a crash left half erased', async () => {
  const storage = await createStorage();
  const folder = join(storage.dataDir, 'images/erased/interrupted');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'photo'), 'bytes');
  await (await startBackend({ storage })).close();
  expect(imagesIn(storage.dataDir)).toEqual([]);
  await storage.remove();
});

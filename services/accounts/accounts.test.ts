import { readdirSync } from 'node:fs';
import { cachePosts } from '@/db/posts';
import { annotations } from '@/db/schema/diary';
import { messages } from '@/db/schema/messages';
import { posts } from '@/db/schema/posts';
import { countUnsent } from '@/db/sync/unsent';
import { FailureError } from '@/lib/failure';
import { serversForEachTest } from '@/test/support/device';
import { makePost } from '@/test/support/posts';
import { saveNote, savePhoto } from '../diary/annotations';
import { archivePost } from '../diary/archive';
import { syncNow } from '../sync/sync';

const servers = serversForEachTest();

const rowsIn = (device, table) => device.context().db.read((reader) => reader.select().from(table));
const askNetwork = (device) => device.context().session.callNetwork('/2/users/me');
const sessions = () => servers.backend.store.selectFrom('sessions').selectAll().execute();
const locked = () => Promise.reject(new FailureError({ kind: 'deviceLocked' }));

async function until(isTrue) {
  while (!(await isTrue())) await new Promise((resolve) => setTimeout(resolve, 5));
}

async function keepPost(device) {
  const post = makePost();
  await archivePost(device.context(), { post, holdMs: 0 });
  return post.id;
}

test('a cancelled sign-in says so, and can be tried again', async () => {
  const device = await servers.device().signIn(null);
  expect(device.accounts.attempt.get().failure).toEqual({ kind: 'signInCancelled' });
  expect(device.status()).toBe('signedOut');

  await device.signIn();
  expect(device.context().user.handle).toBe('wren');
  expect(device.accounts.attempt.get()).toEqual({ status: 'none' });
});

describe.each(['phone', 'web'])('on the %s', (client) => {
  test('a launch opens the same account on the same device id without any call', async () => {
    const device = await servers.device(client).signIn();
    const { deviceId, user } = device.context();
    device.link.fetch = jest.fn();
    await device.launch();
    expect(device.context()).toMatchObject({ deviceId, user });
    expect(device.link.fetch).not.toHaveBeenCalled();
  });

  test('Case (Session): device A signs out and B stays signed in; the last one revokes the grant', async () => {
    const [a, b] = [await servers.device(client).signIn(), await servers.device(client).signIn()];
    await a.accounts.signOut();
    await until(async () => (await sessions()).length === 1);
    servers.network.expireTokens();
    expect((await askNetwork(b)).status).toBe(200);
    expect(servers.network.calls('revoke')).toEqual([]);

    await b.accounts.signOut();
    await until(() => !b.stored.has('signOuts'));
    expect(servers.network.calls('revoke')[0].status).toBe(200);
    expect([...b.stored.keys()]).toEqual(['deviceId']);
  });

  test('a sign-out made offline reaches the backend after a relaunch and a reconnection', async () => {
    const device = await servers.device(client).signIn();
    device.link.online.set(false);
    await device.accounts.signOut();
    await device.launch();
    expect(device.status()).toBe('signedOut');
    expect(await sessions()).toHaveLength(1);

    device.link.online.set(true);
    await until(() => !device.stored.has('signOuts'));
    expect(await sessions()).toEqual([]);
  });

  test('a sign-out that is still owed does not end the next session', async () => {
    const device = await servers.device(client).signIn();
    const down = jest.spyOn(device.link, 'fetch').mockRejectedValue(new Error('down'));
    await device.accounts.signOut();
    await until(() => down.mock.calls.length > 0);
    down.mockRestore();

    await device.signIn('sam');
    await device.launch();
    expect((await askNetwork(device)).status).toBe(200);
    expect(await sessions()).toHaveLength(1);
  });
});

test('a browser stores no token', async () => {
  const device = await servers.device('web').signIn();
  servers.network.expireTokens();
  await askNetwork(device);
  expect(device.stored.get('account')).not.toMatch(/token/i);
});

test('signing out cancels running calls, and clears cached posts and messages', async () => {
  const device = await servers.device().signIn();
  await device.context().db.write(async (tx) => {
    await cachePosts(tx, [makePost()]);
    await tx.insert(messages).values({
      id: '1',
      conversationId: '1-2',
      senderId: '2',
      createdAt: 1,
      entities: [],
      media: [],
      text: 'Hello',
    });
  });
  servers.network.fail('me', { delay: 300, times: 1 });
  const running = askNetwork(device).catch(({ message }) => message);

  await device.accounts.signOut();
  expect(await running).toBe('cancelled');
  await device.signIn();
  expect([await rowsIn(device, posts), await rowsIn(device, messages)]).toEqual([[], []]);
});

test('Case (Session): three unsynced notes outlast a sign-out, and another account neither sees nor uploads them', async () => {
  const device = await servers.device().signIn('wren');
  const postId = await keepPost(device);
  await syncNow(device.context());
  for (const body of ['secret one', 'secret two', 'secret three']) {
    await saveNote(device.context(), { postId, annotationId: '', body });
  }
  await device.accounts.signOut();

  const sent = jest.spyOn(device.link, 'fetch');
  await device.signIn('sam');
  await syncNow(device.context());
  expect(await rowsIn(device, annotations)).toEqual([]);
  expect(sent.mock.calls.filter(([url]) => url.includes('/sync/push'))).toEqual([]);

  await device.accounts.signOut();
  await device.signIn('wren');
  expect(await device.context().db.read(countUnsent)).toBe(3);
});

test('deleting local data removes the files, and leaves what has synced on the server', async () => {
  const device = await servers.device().signIn();
  const { images } = device.context();
  await savePhoto(device.context(), {
    postId: await keepPost(device),
    bytes: new Uint8Array([1, 2]),
  });
  await syncNow(device.context());

  await device.accounts.deleteLocalData();
  expect([device.status(), readdirSync(device.folder), images.files.size]).toEqual([
    'signedOut',
    [],
    0,
  ]);

  await device.signIn();
  await syncNow(device.context());
  expect(await rowsIn(device, annotations)).toMatchObject([{ kind: 'image', deleted: false }]);
});

test('when the files cannot be deleted, the user is told and stays signed in to try again', async () => {
  const device = await servers.device().signIn();
  jest.spyOn(device, 'deleteDatabase').mockRejectedValueOnce(new Error('busy'));
  await expect(device.accounts.deleteLocalData()).rejects.toThrow('busy');
  expect(device.status()).toBe('signedIn');
});

test('after a lost session the diary still opens, across a relaunch, until a new sign-in', async () => {
  const device = await servers.device().signIn();
  await saveNote(device.context(), {
    postId: await keepPost(device),
    annotationId: '',
    body: 'Mine',
  });
  servers.network.revokeTokens();
  await expect(askNetwork(device)).rejects.toThrow('signedOut');
  await until(() => !/token/i.test(device.stored.get('account')));

  await device.launch();
  expect(device.status()).toBe('lost');
  expect(await rowsIn(device, annotations)).toMatchObject([{ body: 'Mine' }]);

  await device.signIn();
  expect((await askNetwork(device)).status).toBe(200);
  expect(await rowsIn(device, annotations)).toHaveLength(1);
});

test('a launch that found the phone locked recovers when the app comes to the foreground', async () => {
  const device = await servers.device().signIn();
  device.foreground.set(false);
  const read = jest.spyOn(device.secrets, 'read').mockImplementation(locked);
  await device.launch();
  expect(device.accounts.state.get()).toEqual({
    status: 'failed',
    failure: { kind: 'deviceLocked' },
  });

  read.mockRestore();
  device.foreground.set(true);
  await until(() => device.status() !== 'failed');
  expect(device.status()).toBe('signedIn');
});

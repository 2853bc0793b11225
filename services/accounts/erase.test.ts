import { serversForEachTest } from '@/test/support/device';
import { diaryOf, keep, sync } from '@/test/support/sync';
import { savePhoto } from '../diary/annotations';

const servers = serversForEachTest();

const PHOTO = Uint8Array.of(1, 2, 3);
const accountsOnServer = () => servers.backend.store.selectFrom('accounts').select('id').execute();

async function deviceWithDiary(client = 'phone') {
  const device = await servers.device(client).signIn();
  const post = await keep(device.context(), 'Low tide', 'Bring the wide lens');
  await savePhoto(device.context(), { postId: post.id, bytes: PHOTO });
  await sync(device.context());
  return device;
}
const DIARY = { 'Low tide': ['Bring the wide lens', 'photo'] };

/** Answers the device's matching requests with `answer`, which is given the real call. */
function intercept(device, pattern, answer) {
  const { fetch } = device.link;
  device.link.fetch = async (url, init) =>
    pattern.test(url) ? answer(() => fetch(url, init)) : fetch(url, init);
}

test.each(['phone', 'web'])(
  'on the %s, the diary opens without a session, also after a relaunch',
  async (client) => {
    const device = await deviceWithDiary(client);
    await device.accounts.erase();
    expect(await accountsOnServer()).toEqual([]);
    expect(device.stored.get('account')).not.toMatch(/Token/);

    await device.launch();
    expect(device.accounts.state.get()).toMatchObject({ status: 'lost', erased: true });
    expect(await diaryOf(device.context())).toEqual(DIARY);
  },
);

test('a new device first fetches what only the server has, and its next sign-in uploads it whole', async () => {
  await (await deviceWithDiary()).accounts.deleteLocalData();
  const device = await servers.device().signIn();
  await device.accounts.erase();
  await sync((await device.signIn()).context());

  const third = (await servers.device().signIn()).context();
  await sync(third);
  expect(await diaryOf(third)).toEqual(DIARY);
  expect([...third.images.files.values()]).toEqual([PHOTO]);
});

test('another device keeps its diary, and merges it with an account that has grown since', async () => {
  const phone = await deviceWithDiary();
  const tablet = await servers.device().signIn();
  await keep(tablet.context(), 'Only on the tablet');
  await sync(tablet.context());
  await phone.accounts.erase({ anyway: true });
  await expect(sync(tablet.context())).rejects.toThrow('signedOut');
  expect(tablet.status()).toBe('lost');

  const whole = { ...DIARY, 'Only on the tablet': [] };
  expect(await diaryOf(tablet.context())).toEqual(whole);
  await phone.signIn();
  for (const text of ['One', 'Two', 'Three', 'Four']) {
    await keep(phone.context(), text);
    whole[text] = [];
  }
  await sync(phone.context(), (await tablet.signIn()).context(), phone.context());
  expect(await diaryOf(phone.context())).toEqual(whole);
  expect(await diaryOf(tablet.context())).toEqual(whole);
});

test.each([
  ['records', /sync\/pull/, 500],
  ['a photo', /media/, 404],
])('a device that could not fetch %s erases only when told to anyway', async (_, path, status) => {
  await deviceWithDiary();
  const device = await servers.device().signIn();
  intercept(device, path, () => new Response(null, { status }));
  await expect(device.accounts.erase()).rejects.toThrow('diaryNotWhole');
  expect(await accountsOnServer()).toHaveLength(1);

  await device.accounts.erase({ anyway: true });
  expect(await accountsOnServer()).toEqual([]);
});

test('offline, nothing is erased and the device stays signed in', async () => {
  const device = await deviceWithDiary();
  device.link.online.set(false);
  await expect(device.accounts.erase()).rejects.toThrow('offline');
  expect([device.status(), (await accountsOnServer()).length]).toEqual(['signedIn', 1]);
});

test.each([
  ['a hotel’s sign-in page', () => new Response('<html>')],
  ['a lost reply', (call) => call().then(() => Promise.reject(new TypeError('Dropped')))],
])('%s is not reported as an erasure', async (_, answer) => {
  const device = await deviceWithDiary();
  intercept(device, /api\/account/, answer);
  await expect(device.accounts.erase()).rejects.toThrow('erasureUnconfirmed');
  expect(await diaryOf(device.context())).toEqual(DIARY);
});

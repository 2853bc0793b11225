import { readSyncStatus } from '@/db/sync/status';
import { DAY } from '@/lib/time';
import { SYNC_LIMITS } from '@/protocol/sync';
import { savePhoto } from '@/services/diary/annotations';
import { diaryOf, keep, sync, syncWorldForEachTest } from '../support/sync';

const test = syncWorldForEachTest();

const PHOTO = Uint8Array.of(0xff, 0xd8, 0, 1);
const filesOn = (device) => [...device.images.files.values()];

async function keepWithPhoto(device, bytes = PHOTO) {
  const post = await keep(device, 'Kiln', 'A note');
  await savePhoto(device, { postId: post.id, bytes });
  return post;
}

test('a photo is uploaded before its annotation is pushed', async ({ world, phone, tablet }) => {
  await keepWithPhoto(phone);
  await sync(phone, tablet);
  expect(world.server.calls).toEqual(['pull', 'upload', 'push', 'pull', 'download']);
  expect(filesOn(tablet)).toEqual([PHOTO]);
});

test('a photo that cannot get through holds back only its own annotation', async ({
  world,
  phone,
  tablet,
}) => {
  await keepWithPhoto(phone);
  world.server.fail('upload', { drop: true, times: 1 });
  await expect(sync(phone)).rejects.toThrow('unreachable');
  await sync(tablet);
  expect(await diaryOf(tablet)).toEqual({ Kiln: ['A note'] });
  await sync(phone, tablet);
  expect(await diaryOf(tablet)).toEqual({ Kiln: ['A note', 'photo'] });
});

test('a photo past the limit is reported, and still counts as unsent', async ({ phone }) => {
  await keepWithPhoto(phone, new Uint8Array(SYNC_LIMITS.imageBytes + 1));
  await sync(phone);
  expect(await phone.db.read(readSyncStatus)).toMatchObject({
    waiting: 1,
    failure: { kind: 'syncTooLarge', count: 1 },
  });
});

test('a photo whose file has gone does not block the queue', async ({ phone }) => {
  await keepWithPhoto(phone);
  phone.images.files.clear();
  await sync(phone);
  expect(await phone.db.read(readSyncStatus)).toMatchObject({ waiting: 0, failure: null });
});

test('a missing image is asked for again later, not in every cycle', async ({
  world,
  phone,
  tablet,
}) => {
  await keepWithPhoto(phone);
  world.server.fail('download', { status: 404, times: 1 });
  await sync(phone, tablet, tablet);
  expect([await diaryOf(tablet), filesOn(tablet)]).toEqual([{ Kiln: ['A note', 'photo'] }, []]);
  await world.pass(10_000);
  await sync(tablet);
  expect(filesOn(tablet)).toEqual([PHOTO]);
});

test('a sign-in page is not saved as a photo', async ({ world, phone, tablet }) => {
  await keepWithPhoto(phone);
  world.server.fail('download', { status: 200, body: '<h1>Hotel sign-in</h1>' });
  await expect(sync(phone, tablet)).rejects.toThrow('syncBadReply');
  expect(filesOn(tablet)).toEqual([]);
});

test('a photo that was purged while its annotation waited is uploaded again', async ({
  world,
  phone,
  tablet,
}) => {
  await keepWithPhoto(phone);
  world.server.fail('push', { drop: true, times: 1 });
  await expect(sync(phone)).rejects.toThrow('unreachable');
  await world.pass(31 * DAY);
  await sync(phone, tablet);
  expect(world.server.calls.filter((call) => call === 'upload')).toHaveLength(2);
  expect(filesOn(tablet)).toEqual([PHOTO]);
});

test('a note written during a long download is pushed before the download ends', async ({
  world,
  phone,
  tablet,
}) => {
  const post = await keep(phone, 'Kiln');
  for (let n = 0; n < 70; n += 1) await savePhoto(phone, { postId: post.id, bytes: PHOTO });
  await sync(phone);
  world.server.calls.length = 0;
  world.server.fail('download', { meanwhile: () => keep(tablet, 'Meanwhile'), times: 1 });
  await sync(tablet);
  expect(world.server.calls.slice(0, -1)).toContain('push');
  expect(filesOn(tablet)).toHaveLength(70);
});

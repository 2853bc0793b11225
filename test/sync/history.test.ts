import { putEntries } from '@/db/diary/write';
import { DAY } from '@/lib/time';
import { savePhoto } from '@/services/diary/annotations';
import { deleteEntry } from '@/services/diary/archive';
import { newEntry } from '@/services/diary/newEntry';
import { makePost } from '../support/posts';
import {
  diaryOf,
  envelopesOf,
  keep,
  rowsOf,
  sync,
  syncWorldForEachTest,
  write,
} from '../support/sync';

const test = syncWorldForEachTest();

describe('purging', () => {
  test('a tombstone lives 30 days from when the server received it, whatever any device believes', async ({
    world,
    phone,
  }) => {
    await deleteEntry(phone, (await keep(phone, 'Kiln')).id);
    await world.pass(20 * DAY);
    await sync(phone);
    phone.skew = 365 * DAY;
    await world.pass(30 * DAY - 1);
    await sync(phone);
    expect(await envelopesOf(phone)).toMatchObject([{ deleted: true }]);
    await world.pass(1);
    await sync(phone);
    expect(await envelopesOf(phone)).toEqual([]);
  });

  test('Case (Sync): B returns on day 40 with a deleted entry and an unsent note; the entry goes, the note survives', async ({
    world,
    phone,
    tablet,
  }) => {
    const [doomed, other] = [await keep(phone, 'Doomed', 'Old'), await keep(phone, 'Other')];
    await sync(phone, tablet);
    await write(tablet, other, 'Unsent');
    await deleteEntry(phone, doomed.id);
    await sync(phone);
    await world.pass(40 * DAY);
    await sync(tablet, phone);
    expect(await diaryOf(tablet)).toEqual({ Other: ['Unsent'] });
    expect(await envelopesOf(phone)).toEqual(await envelopesOf(tablet));
  });

  test('an unsent note revives an entry that was purged', async ({ world, phone, tablet }) => {
    const post = await keep(phone, 'Kiln', 'Old');
    await sync(phone, tablet);
    await write(tablet, post, 'Unsent');
    await deleteEntry(phone, post.id);
    await sync(phone);
    await world.pass(40 * DAY);
    await sync(phone, tablet, phone);
    expect(await diaryOf(phone)).toEqual({ Kiln: ['Unsent'] });
  });

  test('a full pull drops nothing until it completes, and its later pages are not refused', async ({
    world,
    phone,
    tablet,
  }) => {
    const entries = Array.from({ length: 1100 }, () => newEntry(phone, makePost(), 'kept'));
    await phone.db.write((tx) => putEntries(tx, entries));
    await sync(phone, tablet);
    await deleteEntry(phone, entries[0].postId);
    await sync(phone);
    await world.pass(31 * DAY);

    world.server.fail('pull', { drop: true, skip: 1, times: 1 });
    await expect(sync(tablet)).rejects.toThrow('unreachable');
    expect(await rowsOf(tablet, 'entry')).toHaveLength(1100);
    world.server.calls.length = 0;
    await sync(tablet);
    expect(await rowsOf(tablet, 'entry')).toHaveLength(1099);
    expect(world.server.calls).toEqual(['pull']);
  });
});

describe('a restored server', () => {
  test('gets back what it lost, images included, though its numbers have been reused', async ({
    world,
    phone,
    tablet,
  }) => {
    const post = await keep(phone, 'Kiln');
    await sync(phone, tablet);
    const backup = await world.backUp();
    await savePhoto(phone, { postId: post.id, bytes: Uint8Array.of(1, 2, 3) });
    await sync(phone);

    await world.restore(backup);
    await keep(tablet, 'After', 'One', 'Two');
    await sync(tablet, phone, tablet);
    expect(await diaryOf(tablet)).toEqual({ Kiln: ['photo'], After: ['One', 'Two'] });
    expect([...tablet.images.files.values()]).toEqual([Uint8Array.of(1, 2, 3)]);
    expect(await envelopesOf(phone)).toEqual(await envelopesOf(tablet));
  });

  test('gets a photo from the device that has it, when another has pushed its annotation', async ({
    world,
    phone,
    tablet,
  }) => {
    const post = await keep(phone, 'Kiln');
    await sync(phone, tablet);
    const backup = await world.backUp();
    await savePhoto(phone, { postId: post.id, bytes: Uint8Array.of(1, 2, 3) });
    world.server.fail('push', { drop: true, after: true, times: 1 });
    world.server.fail('download', { drop: true, times: 1 });
    for (const device of [phone, tablet]) await expect(sync(device)).rejects.toThrow('unreachable');

    await world.restore(backup);
    await sync(tablet, phone);
    await world.pass(DAY);
    await sync(tablet);
    expect([...tablet.images.files.values()]).toEqual([Uint8Array.of(1, 2, 3)]);
  });

  test('does not bring back what was deleted after the backup', async ({
    world,
    phone,
    tablet,
  }) => {
    const post = await keep(phone, 'Kiln', 'A note');
    await sync(phone);
    const backup = await world.backUp();
    await deleteEntry(phone, post.id);
    await sync(phone);
    await world.restore(backup);
    await sync(tablet, phone, tablet);
    expect([await diaryOf(phone), await diaryOf(tablet)]).toEqual([{}, {}]);
  });

  test('loses nothing when an old backup is tried first, and then a newer one', async ({
    world,
    phone,
    tablet,
  }) => {
    const older = await world.backUp();
    await keep(phone, 'Before', 'One', 'Two');
    await sync(phone);
    const newer = await world.backUp();
    await world.restore(older);
    await keep(tablet, 'Between', 'Three');
    await sync(tablet);
    await world.restart();
    await keep(tablet, 'Later');
    await sync(tablet);
    await world.restore(newer);
    await sync(tablet, phone);
    expect(await diaryOf(tablet)).toEqual({
      Before: ['One', 'Two'],
      Between: ['Three'],
      Later: [],
    });
    expect(await envelopesOf(phone)).toEqual(await envelopesOf(tablet));
  });
});

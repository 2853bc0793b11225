import { countUnsent } from '@/db/sync/unsent';
import { DAY, HOUR } from '@/lib/time';
import { makePost } from '@/test/support/posts';
import {
  diaryOf,
  keep,
  liveRowsOf,
  rowsOf,
  smartSettings,
  sync,
  syncWorldForEachTest,
  write,
} from '@/test/support/sync';
import { contentsOf, exportOf, rawRowsOf, restore } from '@/test/support/transfer';
import { pack, unpack } from '@/test/support/zips';
import { gather } from '../../collections/gather';
import { deleteCollection } from '../../collections/remove';
import { saveCollection } from '../../collections/save';
import { deleteAnnotation, savePhoto } from '../../diary/annotations';
import { deleteEntry } from '../../diary/archive';
import { removeUnusedImages } from '../../diary/pictures';

const check = syncWorldForEachTest();

const noteSaying = async (device, body) =>
  (await liveRowsOf(device, 'annotation')).find((note) => note.body === body).id;
const rename = (device, id, name) =>
  saveCollection(device, { id, settings: { ...smartSettings('raku'), name } });

check('a deleted note comes back, and an edited one stays as edited', async ({ world, phone }) => {
  const post = await keep(phone, 'Kiln day', 'Typo', 'Regretted');
  const zip = await exportOf(phone);
  await world.pass(HOUR);
  await write(phone, post, 'Corrected', await noteSaying(phone, 'Typo'));
  await deleteAnnotation(phone, await noteSaying(phone, 'Regretted'));

  expect((await restore(phone, zip)).tally).toEqual({ notes: 1, known: 1, editedSince: 1 });
  expect(await diaryOf(phone)).toEqual({ 'Kiln day': ['Corrected', 'Regretted'] });

  await sync(phone);
  const once = await rawRowsOf(phone);
  await restore(phone, zip);
  expect(await rawRowsOf(phone)).toEqual(once);
});

check(
  'an edit stays after its tombstone is purged, even from a slow clock',
  async ({ world, phone, tablet }) => {
    const post = await keep(phone, 'Kiln day', 'Typo');
    const zip = await exportOf(phone);
    await sync(phone, tablet);
    tablet.skew = -DAY;
    await write(tablet, post, 'Corrected', await noteSaying(tablet, 'Typo'));
    await sync(tablet);
    await world.pass(40 * DAY);
    await sync(phone);
    expect(await rowsOf(phone, 'annotation')).toHaveLength(1);

    await restore(phone, zip);
    expect(await diaryOf(phone)).toEqual({ 'Kiln day': ['Corrected'] });
  },
);

check('a later export adds its edit beside the older note', async ({ world, phone }) => {
  const other = await world.addDevice('other', { userId: '2' });
  const post = await keep(phone, 'Kiln day', 'Typo');
  await restore(other, await exportOf(phone));
  await world.pass(HOUR);
  await write(phone, post, 'Corrected', await noteSaying(phone, 'Typo'));
  await restore(other, await exportOf(phone));
  expect(await diaryOf(other)).toEqual({ 'Kiln day': ['Corrected', 'Typo'] });
});

check(
  'what another device has just deleted comes back on both, photo included',
  async ({ world, phone, tablet }) => {
    const { firstId: postId } = await keep(phone, 'Kiln day', 'Cone 10');
    await savePhoto(phone, { postId, bytes: Uint8Array.of(7, 8, 9) });
    const [zip, original] = [await exportOf(phone), await contentsOf(phone)];
    await sync(phone, tablet);
    await world.pass(HOUR);
    await deleteEntry(tablet, postId);
    await removeUnusedImages(tablet);
    await sync(tablet);

    await restore(phone, zip);
    await sync(phone, tablet);
    expect(await contentsOf(tablet)).toEqual(original);
  },
);

check(
  'a restore made offline loses to a rename that it had not heard of',
  async ({ world, phone, tablet }) => {
    await keep(phone, 'Raku day');
    const id = await rename(phone, undefined, 'Pottery');
    const zip = await exportOf(phone);
    await world.pass(HOUR);
    await rename(phone, id, 'Ceramics');
    await sync(phone);

    await world.pass(HOUR);
    tablet.online.set(false);
    await restore(tablet, zip);
    tablet.online.set(true);
    await sync(tablet, phone);
    for (const device of [phone, tablet])
      expect(await liveRowsOf(device, 'collection')).toMatchObject([{ name: 'Ceramics' }]);
  },
);

check(
  'a collection that was renamed and then deleted returns under its new name',
  async ({ phone }) => {
    await keep(phone, 'Raku day');
    const id = await rename(phone, undefined, 'Pottery');
    const zip = await exportOf(phone);
    await rename(phone, id, 'Ceramics');
    await deleteCollection(phone, { id, withGathered: false });

    expect((await restore(phone, zip)).tally).toEqual({ collections: 1, filed: 1, known: 1 });
    expect(await liveRowsOf(phone, 'collection')).toMatchObject([{ name: 'Ceramics' }]);
  },
);

check(
  'a gathered post becomes kept, and a kept snapshot is left alone',
  async ({ world, phone }) => {
    const other = await world.addDevice('other', { userId: '2' });
    const [gathered, kept] = ['Gathered', 'As first seen'].map((text) => makePost({ text }));
    await other.db.write((tx) =>
      gather(tx, other, [{ collectionId: 'a', post: gathered, terms: [] }], { anyAge: true }),
    );
    await keep(other, kept, 'Theirs');
    await world.pass(HOUR);
    await keep(phone, gathered);
    await keep(phone, { ...kept, text: 'As edited later' }, 'Mine');

    await restore(other, await exportOf(phone));
    expect(await diaryOf(other)).toEqual({ Gathered: [], 'As first seen': ['Mine', 'Theirs'] });
    expect((await liveRowsOf(other, 'entry')).map(({ keptAt }) => keptAt)).not.toContain(null);
  },
);

check(
  'a photo missing from the file is reported, and its caption still syncs',
  async ({ world, phone }) => {
    const other = await world.addDevice('other', { userId: '2' });
    await savePhoto(phone, {
      postId: (await keep(phone, 'Kiln day')).firstId,
      bytes: Uint8Array.of(1),
    });
    const zip = await exportOf(phone);
    const bare = Object.entries(unpack(zip)).filter(([name]) => !name.startsWith('images/'));

    expect((await restore(other, pack(Object.fromEntries(bare)))).tally).toEqual({
      entries: 1,
      notes: 1,
      imagesMissing: 1,
    });
    await sync(other);
    expect(await other.db.read(countUnsent)).toBe(0);

    expect((await restore(other, zip)).tally).toEqual({ images: 1, known: 1 });
    const third = await world.addDevice('third', { userId: '2' });
    await sync(other, third);
    expect(await contentsOf(third)).toEqual(await contentsOf(phone));
  },
);

import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { markStored } from '@/db/diary/images';
import { BLANK_SETTINGS } from '@/lib/collections/rules';
import { openTestAccount } from '@/test/support/account';
import { makeAuthor, makePhoto, makePost } from '@/test/support/posts';
import {
  diaryOf,
  keep,
  liveRowsOf,
  smartSettings,
  startSyncWorld,
  sync,
} from '@/test/support/sync';
import { contentsOf, exportOf, rawRowsOf, restore } from '@/test/support/transfer';
import { gather } from '../collections/gather';
import { addByHand } from '../collections/membership';
import { deleteCollection } from '../collections/remove';
import { saveCollection } from '../collections/save';
import { savePhoto } from '../diary/annotations';
import { deleteEntry } from '../diary/archive';

const text = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom(
    '</script><b>"&amp;\'',
    'صباح الخير',
    '👨‍👩‍👧\n\u2028\\',
    '#kiln @mira https://a.example/?b=1&c',
  ),
);
// Short, so that copies of one avatar are often the same and sometimes not.
const bytes = fc.uint8Array({ minLength: 1, maxLength: 2, max: 1 });
const entry = fc.record({
  text,
  quoted: fc.option(text),
  handle: fc.constantFrom('ada', 'ben'),
  pictures: fc.array(fc.option(bytes), { minLength: 1, maxLength: 4 }),
  kept: fc.boolean(),
  notes: fc.array(text, { maxLength: 3 }),
  photos: fc.array(fc.uint8Array({ minLength: 1, maxLength: 300 }), { maxLength: 2 }),
  filed: fc.boolean(),
  deleted: fc.constantFrom('never', 'never', 'before the export', 'after the export'),
});

async function fill(device, plans) {
  const smart = await saveCollection(device, { settings: smartSettings('#kiln', 'raku') });
  const manual = await saveCollection(device, {
    settings: { ...BLANK_SETTINGS, type: 'manual', name: 'Été <3' },
  });
  await keep(device, 'Always here');
  const posts = [];
  for (const plan of plans) {
    const post = makePost({
      text: plan.text,
      author: { ...makeAuthor(plan.handle), avatarUrl: `https://pics.example/${plan.handle}` },
      media: plan.pictures.slice(1).map((_, index) => makePhoto(`https://pics.example/${index}`)),
      quoted: plan.quoted === null ? null : makePost({ text: plan.quoted }),
    });
    const postId = post.firstId;
    await device.db.write((tx) =>
      gather(tx, device, [{ collectionId: smart, post, terms: ['raku'] }], { anyAge: true }),
    );
    if (plan.kept) await keep(device, post, ...plan.notes.map((note) => `Note ${note}`));
    for (const photo of plan.kept ? plan.photos : [])
      await savePhoto(device, { postId, bytes: photo });
    if (plan.filed) await addByHand(device, { collectionId: manual, postId });

    const { pictures } = (await liveRowsOf(device, 'entry')).find((row) => row.postId === postId);
    for (const [index, { key }] of pictures.entries()) {
      const copy = plan.pictures[index % plan.pictures.length];
      if (!copy) continue;
      await device.images.write(key, copy);
      await device.db.write((tx) => markStored(tx, [key]));
    }
    if (plan.deleted === 'before the export') await deleteEntry(device, postId);
    posts.push({ ...plan, postId });
  }
  return { manual, posts };
}

test('an export gives back the same diary on a new device and server, and after deletions', async () => {
  const world = await startSyncWorld();
  let run = 0;
  const property = fc.asyncProperty(fc.array(entry, { maxLength: 6 }), async (plans) => {
    const userId = String(++run);
    const old = await world.addDevice('old', { userId: `1000${userId}` });
    const { manual, posts } = await fill(old, plans);
    const original = await contentsOf(old);
    const zip = await exportOf(old);

    const fresh = await world.addDevice('fresh', { userId });
    expect((await restore(fresh, zip)).outcome).toBe('done');
    expect(await contentsOf(fresh)).toEqual(original);
    const second = await world.addDevice('second', { userId });
    await sync(fresh, second);
    expect(await contentsOf(second)).toEqual(original);

    const settled = await rawRowsOf(second);
    await restore(second, zip);
    expect(await rawRowsOf(second)).toEqual(settled);

    for (const { postId, deleted } of posts)
      if (deleted === 'after the export') await deleteEntry(old, postId);
    await deleteCollection(old, { id: manual, withGathered: false });
    await restore(old, zip);
    expect(await contentsOf(old)).toEqual(original);
  });
  await fc.assert(property, { seed: 8, numRuns: 15 }).finally(world.close);
});

// The fixture was written by the first release. Never replace it: add another for a new format.
test('an export of format 1 still opens', async () => {
  const device = await openTestAccount();
  const { outcome, tally } = await restore(
    device,
    new Uint8Array(readFileSync('test/fixtures/export-format-1.zip')),
  );

  expect({ outcome, tally }).toEqual({
    outcome: 'done',
    tally: { entries: 3, notes: 2, images: 6, collections: 2, filed: 2 },
  });
  expect(await diaryOf(device)).toEqual({
    'Cone 10, at last #kiln': ['Ask about the glaze.\nÉté, 東京 & <more>', 'My own test tile'],
    'صباح الخير': [],
    'Raku day': [],
  });
  expect(await liveRowsOf(device, 'collection')).toMatchObject([
    { name: 'Pottery', type: 'smart', terms: ['raku'] },
    { name: 'To read', type: 'manual' },
  ]);
  const [photo] = (await liveRowsOf(device, 'annotation')).filter(({ kind }) => kind === 'image');
  expect(Buffer.from(await device.images.read(photo.imageSyncKey)).toString('latin1', 1, 4)).toBe(
    'PNG',
  );
});

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js/index-native.cjs';
import { markStored } from '@/db/diary/images';
import { BLANK_SETTINGS } from '@/lib/collections/rules';
import { openDiary } from '@/test/support/diary';
import { makeAuthor, makePhoto, makePost } from '@/test/support/posts';
import { cancelWhen, exportOf, memoryFolder } from '@/test/support/transfer';
import { unpack } from '@/test/support/zips';
import { saveCollection } from '../../collections/save';
import { exportDiary } from './exportDiary';

let diary, context, folder;
beforeEach(async () => {
  diary = await openDiary();
  [context, folder] = [diary.context, memoryFolder()];
});

async function collect(name, posts) {
  const id = await saveCollection(context, {
    settings: { ...BLANK_SETTINGS, type: 'manual', name },
  });
  await diary.file(posts, id);
  return id;
}

test("a collection's export says nothing of the rest of the diary", async () => {
  const [shared, secret] = [await diary.keep('Shared post'), await diary.keep('Secret post')];
  await diary.note(shared, 'Shared note');
  await diary.note(secret, 'Secret note');
  await collect('Secret collection', [shared, secret]);
  await exportDiary(context, { folder, collectionId: await collect('../Pots & 陶器', [shared]) });

  expect(folder.file.name).toMatch(/^tuckbird-pots-陶器-2027-01-0[78]\.zip$/);
  const everything = Object.values(unpack(folder.file.bytes)).join();
  expect(everything).toContain('Shared note');
  expect(everything).not.toContain('Secret');
});

test('a strict reader accepts the ZIP', async () => {
  await diary.keep('Hello');
  const options = { strictness: 'strict', checkCrc32: true, useWebWorkers: false };
  const parts = await new ZipReader(
    new Uint8ArrayReader(await exportOf(context)),
    options,
  ).getEntries();
  for (const part of parts) await part.getData(new Uint8ArrayWriter());
  expect(parts.map(({ filename }) => filename).sort()).toEqual([
    'data/entries-0001.json',
    'data/tuckbird.json',
    'index.html',
    'pages/0001.html',
    'search/0001.js',
  ]);
});

test('no text becomes markup', async () => {
  const trap = `"'><x-trap>`;
  const fields = {
    author: makeAuthor('a', trap),
    placeName: trap,
    media: [{ ...makePhoto('https://pics.example/a'), alt: trap }],
  };
  context.user.name = trap;
  const post = await diary.keep(`${trap} https://a.example/${trap}`, {
    ...fields,
    quoted: makePost({ text: trap, ...fields }),
  });
  await diary.note(post, trap);
  for (const collectionId of [undefined, await collect(trap, [post])]) {
    const files = unpack(await exportOf(context, collectionId));
    for (const page of [files['index.html'], files['pages/0001.html']]) {
      expect(page).toContain('&#34;&#39;&#62;&#60;x-trap&#62;');
      expect(page).not.toMatch(/<x-trap|pics\.example/);
    }
  }
});

test('pages hold 200 entries, and the contents lead to where each month starts', async () => {
  for (const [month, length] of [
    ['2025-12', 150],
    ['2026-01', 50],
    ['2026-03', 200],
  ]) {
    diary.clock.time = Date.parse(`${month}-15`);
    await diary.gather(Array.from({ length }, () => makePost()));
  }
  const files = unpack(await exportOf(context));

  expect(files['index.html'].match(/pages\/\d+\.html#[\d-]+/g).sort()).toEqual([
    'pages/0001.html#2025-12',
    'pages/0001.html#2026-01',
    'pages/0002.html#2026-03',
  ]);
  expect(files['pages/0001.html']).toContain('rel="next"');
  expect(files['pages/0002.html']).not.toContain('rel="next"');
  expect(files['pages/0002.html'].match(/<article/g)).toHaveLength(200);
});

test('equal avatars share a file, and a picture that the device lacks is reported', async () => {
  const author = { ...makeAuthor(), avatarUrl: 'https://pics.example/mira' };
  for (const media of [[], [makePhoto('https://pics.example/never-loaded')]]) {
    const [{ key }] = (await diary.row(await diary.keep('Hello', { author, media }))).pictures;
    await context.images.write(key, new Uint8Array(Buffer.from('GIF89a')));
    await context.db.write((tx) => markStored(tx, [key]));
  }
  expect((await exportDiary(context, { folder })).tally).toEqual({
    entries: 2,
    images: 2,
    imagesNotHere: 1,
  });
  expect(
    Object.keys(unpack(folder.file.bytes)).filter((name) => name.startsWith('images/')),
  ).toEqual([expect.stringMatching(/\.gif$/)]);
});

test('an export that is cancelled, or has nothing in it, leaves no file', async () => {
  expect((await exportDiary(context, { folder })).outcome).toEqual({ kind: 'nothingToExport' });
  await diary.keep('Hello');
  cancelWhen(context, ({ step }) => step === 'packing');
  expect((await exportDiary(context, { folder })).outcome).toEqual({ kind: 'cancelled' });
  expect(folder.file).toBeNull();
});

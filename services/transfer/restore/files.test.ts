import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/index-native.cjs';
import { openDiary } from '@/test/support/diary';
import { makePost } from '@/test/support/posts';
import { cancelWhen, contentsOf, exportOf, restore } from '@/test/support/transfer';
import { pack, REZIPPINGS, unpack, xArchive } from '@/test/support/zips';
import { savePhoto } from '../../diary/annotations';

const PHOTO = new Uint8Array(Buffer.from('the bytes of a photo'));
const EMPTY = { records: [], images: [] };
const MANIFEST = 'data/tuckbird.json';
const [FIRST, LAST] = ['data/entries-0001.json', 'data/entries-0002.json'];
let zip, original, device;

beforeAll(async () => {
  const diary = await openDiary();
  await diary.gather(Array.from({ length: 250 }, () => makePost({ text: 'clay '.repeat(350) })));
  const post = await diary.keep('Café 🌊');
  await diary.note(post, 'Two\nlines');
  await savePhoto(diary.context, { postId: post.firstId, bytes: PHOTO });
  [zip, original] = [await exportOf(diary.context), await contentsOf(diary.context)];
});

beforeEach(async () => {
  let time = Date.now();
  // A clock that leaps makes every step report.
  device = (await openDiary({ now: () => (time += 1000) })).context;
});

const changed = (name, change) => {
  const { [name]: content, ...others } = unpack(zip);
  return pack({ ...others, ...(change && { [name]: change(content) }) });
};

function withFlippedBit() {
  const stored = pack(unpack(zip), { level: 0 });
  stored[Buffer.from(stored).indexOf(PHOTO)] ^= 1;
  return stored;
}

async function writtenByZipJs(options) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const [name, content] of Object.entries(unpack(zip)))
    await writer.add(name, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  return writer.close();
}

test.each([
  ...REZIPPINGS.map(([how, change]) => [how, () => pack(change(unpack(zip)))]),
  ['with no compression', () => pack(unpack(zip), { level: 0 })],
  ['as ZIP64', () => writtenByZipJs({ zip64: true })],
  [
    'with its JSON indented',
    () => changed(LAST, (json) => JSON.stringify(JSON.parse(json), null, '\t')),
  ],
])('an export zipped again %s reads the same', async (_, make) => {
  expect((await restore(device, await make())).outcome).toBe('done');
  expect(await contentsOf(device)).toEqual(original);
});

const invalid = (field) => ({
  kind: 'partInvalid',
  name: LAST,
  field: expect.stringMatching(field),
});

test.each([
  ['is empty', () => new Uint8Array(), { kind: 'notZip' }],
  ['is a photo', () => PHOTO, { kind: 'notZip' }],
  ['is cut off halfway', () => zip.slice(0, zip.length / 2), { kind: 'zipCutOff' }],
  ['lacks its last bytes', () => zip.slice(0, -5), { kind: 'zipCutOff' }],
  ['is some other ZIP', () => pack({ 'taxes.csv': '1,2' }), { kind: 'notExport' }],
  ['is an X archive', () => pack(xArchive({})), { kind: 'isXArchive' }],
  [
    'holds two exports',
    () => pack({ ...unpack(zip), [`old/${MANIFEST}`]: '{}' }),
    { kind: 'severalInZip' },
  ],
  [
    'has a password',
    () => writtenByZipJs({ password: 'kiln', zipCrypto: true }),
    { kind: 'zipLocked' },
  ],
  [
    'is of a newer format',
    () => changed(MANIFEST, () => '{"format":"tuckbird-diary","version":2}'),
    { kind: 'newerExport', version: 2 },
  ],
  ['lacks a data file', () => changed(LAST, null), { kind: 'partMissing', name: LAST }],
  [
    'has a data file cut off',
    () => changed(LAST, (json) => json.slice(0, -9)),
    { kind: 'partDamaged', name: LAST },
  ],
  [
    'was saved as Latin-1',
    () => changed(LAST, (json) => new Uint8Array(Buffer.from(json.replace('🌊', ''), 'latin1'))),
    { kind: 'partDamaged', name: LAST },
  ],
  [
    'has an oversized data file',
    () => changed(LAST, (json) => json.padEnd(16_000_001)),
    { kind: 'partTooLarge', name: LAST, megabytes: 16 },
  ],
  [
    'has one wrong bit in a photo',
    withFlippedBit,
    { kind: 'partDamaged', name: expect.stringMatching(/^images\//) },
  ],
  [
    'has a date that is none',
    () => changed(LAST, (json) => json.replace(/"archivedAt":\d+/, '"archivedAt":9e15')),
    invalid(/archivedAt$/),
  ],
  [
    'has a path for an image key',
    () => changed(LAST, (json) => json.replace(/"key":"/, '$&../')),
    invalid(/photo\.key$/),
  ],
  [
    'has a post id that is none',
    () => changed(LAST, (json) => json.replace('"firstId":"', '$&no')),
    invalid(/post$/),
  ],
])('a file that %s is refused with the cause, and nothing changes', async (_, make, failure) => {
  expect((await restore(device, await make())).outcome).toEqual(failure);
  expect(await contentsOf(device)).toEqual(EMPTY);
  expect(device.images.files.size).toBe(0);
});

test('addresses that are not on the web are dropped, and their post is kept', async () => {
  const withLocalAddresses = (json) =>
    json
      .replace('"avatarUrl":null', '"avatarUrl":"file:///a.jpg"')
      .replace('"entities":[', '$&{"kind":"link","start":0,"end":4,"url":"tel:123"}');
  await restore(device, changed(LAST, withLocalAddresses));
  expect(await contentsOf(device)).toEqual(original);
});

test('an image is stored under its key, whatever its name in the ZIP', async () => {
  const [[key]] = original.images;
  const { [`images/${key}.jpg`]: photo, [LAST]: json, ...rest } = unpack(zip);
  await restore(
    device,
    pack({
      ...rest,
      '../../account-1.db': photo,
      [LAST]: json.replace(`images/${key}.jpg`, '../../account-1.db'),
    }),
  );
  expect([...device.images.files]).toEqual([[key, PHOTO]]);
});

test('images are found however many the file names', async () => {
  const files = unpack(zip);
  const entries = JSON.parse(files[FIRST]).map((entry, at) => ({
    ...entry,
    pictures: Array.from({ length: 51 }, (_, index) => {
      const key = `${at}-${index}`;
      return { url: 'https://pics.example/a', size: 'small', key, file: `images/${key}` };
    }),
  }));
  await restore(device, pack({ ...files, [FIRST]: JSON.stringify(entries), 'images/0-0': PHOTO }));
  expect([...device.images.files.keys()]).toEqual(['0-0', original.images[0][0]]);
});

test('a restore cancelled while checking changes nothing', async () => {
  cancelWhen(device, ({ step }) => step === 'checkingImages');
  expect(await restore(device, zip)).toMatchObject({ outcome: { kind: 'cancelled' }, tally: {} });
  expect(await contentsOf(device)).toEqual(EMPTY);
});

test('a restore cancelled while adding counts what it added, and the next adds the rest', async () => {
  cancelWhen(device, ({ tally }) => tally.entries > 0);
  expect(await restore(device, zip)).toMatchObject({
    outcome: { kind: 'cancelled' },
    tally: { entries: 200 },
  });
  expect((await contentsOf(device)).records).toHaveLength(200);
  expect((await restore(device, zip)).tally).toEqual({
    entries: 51,
    notes: 2,
    images: 1,
    known: 200,
  });
  expect(await contentsOf(device)).toEqual(original);
});

test('a full disk leaves no note without its photo, and no stray file', async () => {
  const { write } = device.images;
  device.images.write = async (key) => {
    await write(key, PHOTO.slice(0, 3));
    throw new Error('ENOSPC');
  };
  expect((await restore(device, zip)).outcome).toEqual({ kind: 'diskFull' });
  expect((await contentsOf(device)).images).toEqual([]);
  expect(device.images.files.size).toBe(0);
});

test('only one job runs at a time', async () => {
  const first = restore(device, zip);
  await expect(restore(device, zip)).rejects.toThrow('transferRunning');
  expect((await first).outcome).toBe('done');
});

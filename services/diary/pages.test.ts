import fc from 'fast-check';
import { diaryCount } from '@/db/diary/count';
import { countAnniversaries } from '@/db/diary/list';
import { findEntryIds } from '@/db/diary/search';
import { indexStep } from '@/db/diary/searchIndex';
import { putEntries, removeEntries } from '@/db/diary/write';
import { annotations } from '@/db/schema/diary';
import { searchWords } from '@/db/schema/diarySearch';
import { openDiary } from '@/test/support/diary';
import { makeAuthor, makePost } from '@/test/support/posts';
import { planOf } from '@/test/support/queryPlans';
import { deleteAnnotation } from './annotations';
import { deleteEntry } from './archive';
import { newEntry } from './newEntry';
import { readPage } from './pages';

const ALL = { kind: 'all' };
let diary;
beforeEach(async () => void (diary = await openDiary()));

const many = (count, textOf) =>
  Array.from({ length: count }, (_, n) => makePost({ text: textOf(n) }));
const indexAll = async () => {
  while (await diary.context.db.write(indexStep));
};

describe('Case (Search): the note 明日は東京へ行く c++ ÉTÉ', () => {
  beforeEach(async () => {
    await diary.keep('京都の東、京 and vitamin c');
    await diary.note(await diary.keep('Plans'), '明日は東京へ行く c++ ÉTÉ');
  });

  test.each(['東京', 'c++', 'été', 'ete', '"été"', ' ETE  plan '])(
    'is found by %s',
    async (query) => {
      expect(await diary.texts(query)).toEqual(['Plans']);
    },
  );

  test.each(['"', '%', '*', '_'])('%s is plain text', async (sign) => {
    expect(await diary.texts(sign)).toEqual([]);
    expect(await diary.texts(`é${sign}é`)).toEqual([]);
    await diary.keep(`5 ${sign} 3`);
    expect(await diary.texts(sign)).toEqual([`5 ${sign} 3`]);
  });
});

test('search finds authors, mentions, hosts and quoted posts, but not the middle of a word', async () => {
  const { text } = await diary.keep('Trust @ada_l #Kiln https://www.example.org/glazes', {
    author: makeAuthor('layla_q', 'Layla Qasim'),
    quoted: makePost({ text: 'Celadon' }),
  });
  const found = [
    'tru',
    '@layla_q',
    'qas',
    'ada',
    '#kiln',
    'example.org',
    'https://example.org/x',
    'celadon',
  ];
  for (const query of found) expect([query, await diary.texts(query)]).toEqual([query, [text]]);
  for (const query of ['rust', 'glazes', 'trust nobody'])
    expect([query, await diary.texts(query)]).toEqual([query, []]);
});

test('a result shows the part of the note that matched', async () => {
  const post = await diary.keep('Plans');
  await diary.note(post, `${'before '.repeat(40)}the Crème brûlée ${'after '.repeat(60)}`);
  await diary.note(post, 'Latest');
  const excerptFor = async (query) =>
    (await readPage(diary.context, { filter: ALL, query })).entries[0].excerpt;
  const { text, ranges } = await excerptFor('creme bru');
  expect(text).toMatch(/^…before .*…$/);
  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(['Crème', 'brûlée']);
  expect(await excerptFor('')).toEqual({ text: 'Latest', ranges: [] });
});

test('no word of a deleted entry stays in the index', async () => {
  const post = await diary.keep('Plans');
  await diary.note(post, 'Secret');
  await indexAll();
  await deleteEntry(diary.context, post.id);
  await indexAll();
  expect(await diary.rows(searchWords)).toEqual([]);
});

test.each(['', 'post'])('filters narrow the list, with the query "%s"', async (query) => {
  const day = new Date(2027, 0, 7).getTime();
  diary.clock.time = new Date(2025, 0, 7, 23, 58).getTime();
  await diary.keep('old post');
  await diary.note(await diary.keep('noted post'), 'Mine');
  diary.clock.time = day + 1000;
  const gathered = [makePost({ text: 'gathered post' })];
  await diary.gather(gathered);
  await diary.file(gathered, 'c');

  expect(await diary.texts(query)).toEqual(['gathered post', 'noted post', 'old post']);
  expect(await diary.texts(query, { kind: 'kept' })).toEqual(['noted post', 'old post']);
  expect(await diary.texts(query, { kind: 'notes' })).toEqual(['noted post']);
  expect(await diary.texts(query, { kind: 'collection', id: 'c' })).toEqual(['gathered post']);
  expect(await diary.texts(query, { kind: 'anniversary', day })).toEqual(['old post']);
  expect(await diary.context.db.read((reader) => countAnniversaries(reader, day))).toBe(1);
});

test('a bulk write is listed at once, and search says that it is catching up until it has', async () => {
  const posts = many(
    1700,
    (n) =>
      `common ${n % 20 ? 'plain' : 'rare'} ${Array.from({ length: 45 }, (_, k) => n + k).join(' ')}`,
  );
  await diary.gather(posts);
  await diary.file(posts, 'c');
  const texts = posts.map((post) => post.text).reverse();
  expect(await diary.texts()).toEqual(texts);
  expect(await diary.texts('', { kind: 'collection', id: 'c' })).toEqual(texts);

  const search = () => readPage(diary.context, { filter: ALL, query: 'common' });
  expect((await search()).catchingUp).toBe(true);
  await indexAll();
  expect((await search()).catchingUp).toBe(false);
  expect((await diary.texts('comm')).sort()).toEqual(texts.sort());
  expect(await diary.texts('common rare')).toHaveLength(85);
  expect(await diary.context.db.read((reader) => findEntryIds(reader, 'Rare common'))).toHaveLength(
    85,
  );
});

test('the main lists need no sorting', async () => {
  const { connection } = diary.context;
  for (const filter of [
    ALL,
    { kind: 'kept' },
    { kind: 'collection', id: 'c' },
    { kind: 'notes' },
  ]) {
    const known = connection.statements().length;
    await diary.texts('', filter);
    const plan = planOf(connection, connection.statements()[known]).join('\n');
    expect(plan).not.toContain('TEMP B-TREE');
    if (filter.kind === 'kept') expect(plan).toContain('entries_kept');
  }
});

test('the count of entries agrees with the rows, through any run of writes', () => {
  const posts = many(4, () => 'post');
  const some = fc.array(fc.record({ post: fc.constantFrom(...posts), deleted: fc.boolean() }));
  return fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(some, fc.boolean())), async (steps) => {
      const { context, texts } = await openDiary();
      for (const [picked, remove] of steps) {
        const rows = picked.map(({ post, deleted }) => ({
          ...newEntry(context, post, 'kept'),
          deleted,
        }));
        const ids = rows.map(({ id }) => id);
        await context.db.write((tx) => (remove ? removeEntries(tx, ids) : putEntries(tx, rows)));
        expect(await context.db.read(diaryCount.read)).toBe((await texts()).length);
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('"Has notes" follows notes and entries in whichever order they come and go', async () => {
  const { keep, note, row, rows, texts, context } = await openDiary();
  const [older, newer] = [await keep('older'), await keep('newer'), await keep('bare')];
  for (const post of [newer, older, older]) await note(post, 'A note');
  const listed = () => texts('', { kind: 'notes' });
  expect(await listed()).toEqual(['newer', 'older']);

  const entry = await row(older);
  await context.db.write((tx) => putEntries(tx, [{ ...entry, deleted: true }]));
  expect(await listed()).toEqual(['newer']);
  await context.db.write((tx) => putEntries(tx, [{ ...entry, archivedAt: context.now() }]));
  expect(await listed()).toEqual(['older', 'newer']);

  for (const { id } of await rows(annotations)) await deleteAnnotation(context, id);
  expect(await listed()).toEqual([]);
});

test('search agrees with reading every entry, through any run of changes', async () => {
  const word = fc.constantFrom('tea', 'team', 'teal', 'steam', 'rain', 'train', 'r');
  const words = fc.array(word, { minLength: 1, maxLength: 3 }).map((list) => list.join(' '));
  const step = fc.record({
    act: fc.constantFrom('keep', 'note', 'delete', 'search'),
    text: words,
    pick: fc.nat(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 30 }), async (steps) => {
      const { keep, note, texts, context } = await openDiary();
      const model = [];
      for (const { act, text, pick } of steps) {
        const entry = model[pick % model.length];
        if (act === 'keep' || !entry) model.unshift({ post: await keep(text), all: text });
        else if (act === 'note') await note(entry.post, text).then(() => (entry.all += ` ${text}`));
        else if (act === 'delete')
          await deleteEntry(context, model.splice(pick % model.length, 1)[0].post.id);
        else {
          const matches = ({ all }) =>
            text.split(' ').every((typed) => all.split(' ').some((each) => each.startsWith(typed)));
          expect(await texts(text)).toEqual(model.filter(matches).map(({ post }) => post.text));
        }
      }
    }),
    { seed: 7, numRuns: 25 },
  );
});

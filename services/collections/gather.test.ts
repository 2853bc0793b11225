import { deleteEntries } from '@/db/diary/tombstones';
import { findPost } from '@/db/posts';
import { DAY, MINUTE } from '@/lib/time';
import { collect, diaryTexts, summaryOf, textsIn } from '@/test/support/collections';
import { importIdOf } from '@/lib/transfer/imports';
import { makePost } from '@/test/support/posts';
import { accountOnNetwork } from '@/test/support/onNetwork';
import { saveNote } from '../diary/annotations';
import { archivePost } from '../diary/archive';
import { readPage } from '../diary/pages';
import { refreshAll } from '../refresh/refresh';
import { addByHand, removePost, restorePost } from './membership';
import { acceptOffers, declineOffers } from './offers';
import { deleteCollection } from './remove';
import { runCollection, setPaused } from './save';
import { previewMatches } from './storedMatches';

const x = accountOnNetwork();
let reader;
beforeEach(() => void (reader = x.account));

async function arrive(...texts) {
  const posts = texts.map((text) => x.network.addPost({ author: 'ada', text }));
  await refreshAll(reader);
  return posts;
}

const swipe = (post) => archivePost(reader, { post, holdMs: 0 });
const keepOld = (text) => swipe(makePost({ text, createdAt: x.time - 400 * DAY }));

test('a first fill takes matches of any age from the timeline and the diary, as its preview said', async () => {
  await arrive('new #rust', 'plain rust', 'unrelated');
  await keepOld('old #Rust');
  const rule = { terms: ['#rust'], excludedTerms: [], matchMode: 'any' };
  expect(await reader.db.read((db) => previewMatches(db, rule))).toMatchObject({
    count: 2,
    complete: true,
  });
  expect(await textsIn(reader, await collect(reader, ['#rust']))).toEqual([
    'new #rust',
    'old #Rust',
  ]);
});

test('all mode and excluded terms narrow a collection, and two collections share one entry', async () => {
  const both = await collect(reader, ['coffee', 'paris'], { matchMode: 'all' });
  const strong = await collect(reader, ['coffee'], { excludedTerms: ['decaf'] });
  await arrive('coffee', 'coffee in Paris', 'decaf coffee');
  await refreshAll(reader);
  expect(await textsIn(reader, both)).toEqual(['coffee in Paris']);
  expect(await textsIn(reader, strong)).toEqual(['coffee', 'coffee in Paris']);
  expect(await diaryTexts(reader)).toEqual(['coffee', 'coffee in Paris']);
});

test('Case (Text): three cut reposts, and a long post, are matched whole and archived once', async () => {
  const id = await collect(reader, ['#rust', 'paris']);
  const [reposted, long] = [`${'a '.repeat(122)} #rust`, `${'b '.repeat(447)} paris`];
  x.network.addUser({ handle: 'stranger', followed: false });
  const original = x.network.addPost({ author: 'stranger', text: reposted });
  for (const author of ['ada', 'bo', 'cy']) x.network.addPost({ author, repost: original });
  await arrive(long);
  expect(await textsIn(reader, id)).toEqual([reposted, long]);
});

test('an edited post is not gathered a second time', async () => {
  const id = await collect(reader, ['kiln']);
  const [post] = await arrive('kiln dya');
  x.network.editPost(post, 'kiln day');
  await refreshAll(reader);
  expect(await textsIn(reader, id)).toEqual(['kiln dya']);
});

test('automatic writes carry the lowest stamp, and a run leaves the collection’s own alone', async () => {
  const id = await collect(reader, ['kiln']);
  const savedAt = x.time;
  x.time += MINUTE;
  await arrive('kiln');
  const stamps = 'select updatedAt from entries union all select updatedAt from collection_items';
  expect(await reader.connection.query(stamps, [])).toEqual([[0], [0]]);
  expect(await summaryOf(reader, id)).toMatchObject({
    updatedAt: savedAt,
    changedAt: x.time,
    lastRunAt: x.time,
  });
});

test('a run ignores a post over 21 days old, even when it is freshly reposted', async () => {
  const id = await collect(reader, ['kiln']);
  for (const days of [22, 20]) {
    const old = x.network.addPost({ author: 'ada', text: `kiln ${days}`, at: x.time - days * DAY });
    x.network.addPost({ author: 'bo', repost: old });
  }
  await refreshAll(reader);
  expect(await textsIn(reader, id)).toEqual(['kiln 20']);
});

test('a removed post stays out through an edit, and Undo brings back its terms', async () => {
  const id = await collect(reader, ['kiln']);
  const [post] = await arrive('kiln and clay');
  const membership = { collectionId: id, postId: post.id };
  await removePost(reader, membership);
  await collect(reader, ['clay'], { id });
  await refreshAll(reader);
  expect(await summaryOf(reader, id)).toMatchObject({ posts: 0, offered: 0 });
  expect(await diaryTexts(reader)).toEqual(['kiln and clay']);

  await restorePost(reader, membership);
  const live = 'select matchedTerms from collection_items where not deleted';
  expect(await reader.connection.query(live, [])).toEqual([['["kiln"]']]);
});

test('a deleted entry stays deleted until the user accepts it from a new collection', async () => {
  const first = await collect(reader, ['kiln']);
  const [post] = await arrive('kiln and clay');
  await reader.db.write((tx) => deleteEntries(tx, reader, [post.id]));
  const second = await collect(reader, ['clay']);
  await refreshAll(reader);
  expect(await diaryTexts(reader)).toEqual([]);
  expect(await summaryOf(reader, second)).toMatchObject({ posts: 0, offered: 1 });

  await acceptOffers(reader, second);
  expect(await textsIn(reader, second)).toEqual(['kiln and clay']);
  expect(await textsIn(reader, first)).toEqual([]);
});

test.each([
  [acceptOffers, ['new clay', 'old clay']],
  [declineOffers, ['new clay']],
])('after an edit, older matches are offered: %p', async (answer, texts) => {
  const id = await collect(reader, ['kiln']);
  await keepOld('old clay');
  await arrive('new clay');
  await collect(reader, ['kiln', 'clay'], { id });
  expect(await summaryOf(reader, id)).toMatchObject({ posts: 1, offered: 1 });
  await answer(reader, id);
  expect(await textsIn(reader, id)).toEqual(texts);
  expect((await summaryOf(reader, id)).offered).toBe(0);
});

test('a paused collection never runs, and catches up when resumed', async () => {
  const id = await collect(reader, ['kiln'], { searchNetwork: true });
  await setPaused(reader, { id, paused: true });
  await arrive('kiln');
  expect(await textsIn(reader, id)).toEqual([]);
  expect(x.network.calls('search')).toEqual([]);
  await setPaused(reader, { id, paused: false });
  await runCollection(reader, id);
  expect(await textsIn(reader, id)).toEqual(['kiln']);
});

test('a save that breaks the rules is refused', () =>
  expect(collect(reader, [])).rejects.toMatchObject({ failure: { kind: 'noTerms' } }));

describe('deleting a collection of 50 gathered posts', () => {
  let id, posts;
  beforeEach(async () => {
    id = await collect(reader, ['kiln']);
    posts = await arrive(...Array.from({ length: 50 }, (_, n) => `kiln ${n}`));
  });

  test('keeps them all unless asked', async () => {
    await deleteCollection(reader, { id, withGathered: false });
    expect(await summaryOf(reader, id)).toBeNull();
    expect(await diaryTexts(reader)).toHaveLength(50);
  });

  test('Case (Collections): the one with a note and the one also swiped stay in the diary', async () => {
    await saveNote(reader, { postId: posts[1].id, annotationId: '', body: 'Try this glaze' });
    await swipe(await reader.db.read((db) => findPost(db, posts[2].id)));
    await deleteCollection(reader, { id, withGathered: true });
    expect(await diaryTexts(reader)).toEqual(['kiln 1', 'kiln 2']);
  });

  test('can undo an import, whose posts matched no term', async () => {
    const imported = await collect(reader, [], { id: importIdOf('likes', x.me), type: 'manual' });
    await addByHand(reader, { collectionId: imported, postId: posts[0].id });
    for (const each of [id, imported])
      await deleteCollection(reader, { id: each, withGathered: true });
    expect(await diaryTexts(reader)).toEqual([]);
  });

  test('like filling and listing it, scans no table that grows with the diary', async () => {
    await summaryOf(reader, id);
    await deleteCollection(reader, { id, withGathered: true });
    const { statements, raw } = reader.connection;
    const steps = statements().flatMap((sql) =>
      raw
        .prepare(`explain query plan ${sql}`)
        .all()
        .map((step) => step.detail),
    );
    const wholeTable = /^SCAN (entries|collection_items|annotations)\b|\(deleted=\?\)/;
    expect(steps.join()).toContain('items_by_collection');
    expect(steps.filter((step) => wholeTable.test(step))).toEqual([]);
  });

  test('spares a post that was added by hand, or that another collection holds', async () => {
    await collect(reader, ['kiln 3']);
    const membership = { collectionId: id, postId: posts[4].id };
    await removePost(reader, membership);
    await addByHand(reader, membership);
    await deleteCollection(reader, { id, withGathered: true });
    expect(await diaryTexts(reader)).toEqual(['kiln 3', 'kiln 4']);
  });
});

test('the posts of one run are newest first in the diary, however long the run takes', async () => {
  const ticking = await x.open(undefined, { now: () => ++x.time });
  x.network.addUser({ handle: 'far', followed: false });
  x.network.addPosts(3, (n) => ({ author: 'far', text: `kiln ${n}` }));
  await collect(ticking, ['kiln'], { searchNetwork: true });
  await refreshAll(ticking);
  const { entries } = await readPage(ticking, { filter: { kind: 'all' }, query: '' });
  expect(entries.map(({ post }) => post.text)).toEqual(['kiln 3', 'kiln 2', 'kiln 1']);
});

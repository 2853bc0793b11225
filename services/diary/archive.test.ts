import { annotations, entries } from '@/db/schema/diary';
import { DAY } from '@/lib/time';
import { HOLD_MS, openDiary } from '@/test/support/diary';
import { makeAuthor, makePhoto, makePost } from '@/test/support/posts';
import { deleteEntry, unarchivePost, undoArchive, undoUnarchive } from './archive';
import { keepDraft } from './drafts';

const post = makePost({ text: 'Low tide', media: [makePhoto('http://127.0.0.1/media/a.jpg')] });
const inCollection = { kind: 'collection', id: 'c' };
let diary;
beforeEach(async () => void (diary = await openDiary()));

test('a post is archived once, whether it comes again as a repost or as an edit', async () => {
  await diary.archive({ ...post, repost: { id: '9', by: makeAuthor('ada'), createdAt: 0 } });
  expect(await diary.archive(post)).toBeNull();
  expect(await diary.archive({ ...post, id: '10', text: 'Edited' })).toBeNull();
  const { time } = diary.clock;
  expect(await diary.rows(entries)).toMatchObject([
    { postSnapshot: post, archivedAt: time, keptAt: time, heldUntil: time + HOLD_MS },
  ]);
});

test('a swipe lifts a gathered post to the top, with the same snapshot and full-size pictures', async () => {
  await diary.gather([post]);
  await diary.keep('Later');
  diary.clock.time += 1;
  await diary.archive({ ...post, likeCount: 99 });
  expect(await diary.texts('', { kind: 'kept' })).toEqual(['Low tide', 'Later']);
  expect(await diary.row(post)).toMatchObject({
    postSnapshot: post,
    pictures: [{ size: 'small' }, { size: 'full' }],
  });
});

test('a swipe completes an imported like, which had only its text', async () => {
  await diary.gather([{ ...post, media: [], author: { ...post.author, id: '' } }]);
  await diary.archive(post);
  expect((await diary.row(post)).postSnapshot).toEqual(post);
});

test('archiving again beats the tombstone, even when the clock has gone back', async () => {
  await diary.archive(post);
  await deleteEntry(diary.context, post.id);
  const tombstone = await diary.row(post);
  diary.clock.time -= DAY;
  await diary.archive(post);
  expect(await diary.row(post)).toMatchObject({
    deleted: false,
    updatedAt: tombstone.updatedAt + 1,
  });
});

describe('Undo', () => {
  test.each([
    ['no entry', async () => {}],
    ['a gathered entry', () => diary.gather([post])],
    ['a tombstone', () => diary.archive(post).then(() => deleteEntry(diary.context, post.id))],
  ])('puts back %s exactly', async (_, arrange) => {
    await arrange();
    const before = await diary.rows(entries);
    await undoArchive(diary.context, await diary.archive(post));
    expect(await diary.rows(entries)).toEqual(before);
  });

  test('leaves a tombstone once the entry may have been pushed', async () => {
    const done = await diary.archive(post);
    diary.clock.time += HOLD_MS;
    await undoArchive(diary.context, done);
    expect(await diary.row(post)).toMatchObject({ deleted: true, updatedAt: diary.clock.time });
  });

  test('never takes a note with it', async () => {
    const done = await diary.archive(post);
    await diary.note(post, 'Mine');
    await undoArchive(diary.context, done);
    expect(await diary.row(post)).toMatchObject({ deleted: false, heldUntil: null });
  });

  test('leaves the post to a collection that took it meanwhile', async () => {
    const done = await diary.archive(post);
    await diary.file([post], 'c');
    await undoArchive(diary.context, done);
    expect(await diary.texts('', inCollection)).toEqual(['Low tide']);
    expect(await diary.texts('', { kind: 'kept' })).toEqual([]);
  });
});

test('unarchiving can be undone, collections included', async () => {
  await diary.archive(post);
  await diary.file([post], 'c');
  const done = await unarchivePost(diary.context, post.id);
  expect(await diary.texts()).toEqual([]);
  await undoUnarchive(diary.context, done);
  expect(await diary.texts('', inCollection)).toEqual(['Low tide']);
});

test.each([
  ['a note', () => diary.note(post, 'Mine')],
  [
    'a half-written note',
    () => keepDraft(diary.context, { postId: post.id, annotationId: '', body: 'Mi' }),
  ],
])('unarchiving refuses an entry with %s', async (_, write) => {
  await diary.archive(post);
  await write();
  expect(await unarchivePost(diary.context, post.id)).toBeNull();
  expect(await diary.texts()).toEqual(['Low tide']);
});

test('a deleted entry keeps its snapshot, and its notes and memberships go', async () => {
  await diary.archive(post);
  await diary.note(post, 'Secret');
  await diary.file([post], 'c');
  await deleteEntry(diary.context, post.id);
  expect(await diary.row(post)).toMatchObject({ deleted: true, unsent: true, postSnapshot: post });
  expect(await diary.rows(annotations)).toMatchObject([{ deleted: true, body: null }]);
  expect(await diary.open(post)).toBeNull();
  await diary.archive(post);
  expect(await diary.texts('', inCollection)).toEqual([]);
});

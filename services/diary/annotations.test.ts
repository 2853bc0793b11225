import { putEntries } from '@/db/diary/write';
import { annotations } from '@/db/schema/diary';
import { failureOf } from '@/lib/failure';
import { openDiary } from '@/test/support/diary';
import { makePost } from '@/test/support/posts';
import { deleteAnnotation, savePhoto } from './annotations';
import { keepDraft } from './drafts';
import { removeUnusedImages } from './pictures';

let diary, context, post;
beforeEach(async () => {
  diary = await openDiary();
  context = diary.context;
  post = await diary.keep('Low tide');
});

const written = async () => (await diary.open(post)).annotations;
const bodies = async () => (await written()).map((annotation) => annotation.body);
const type = (body) => keepDraft(context, { postId: post.id, annotationId: '', body });
const addPhoto = () => savePhoto(context, { postId: post.id, bytes: Uint8Array.of(1, 2, 3) });

test('notes are cleaned, and stay in the order written when the clock goes back', async () => {
  await diary.note(post, '  first\r\nli\0ne \n');
  diary.clock.time -= 5000;
  await diary.note(post, 'second');
  await expect(diary.note(post, ' \n ')).rejects.toThrow('emptyNote');
  expect(await bodies()).toEqual(['first\nline', 'second']);
});

test.each([
  ['words', 'tide '.repeat(30_000).trim(), ' '],
  ['emoji', `a${'🌊'.repeat(50_000)}`, ''],
])(
  'a very long note of %s is saved whole, in parts that sync can carry',
  async (_, text, joint) => {
    await diary.note(post, text);
    const parts = await bodies();
    expect(parts.join(joint) === text).toBe(true);
    expect(Math.max(...parts.map((part) => part.length))).toBeLessThanOrEqual(40_000);
  },
);

test('a note makes a gathered post one that was kept by hand', async () => {
  const gathered = makePost({ text: 'Gathered' });
  await diary.gather([gathered]);
  await diary.note(gathered, 'Worth it');
  expect(await diary.row(gathered)).toMatchObject({
    keptAt: diary.clock.time,
    updatedAt: diary.clock.time,
  });
});

test('an edit is a tombstone and a new note in the same place', async () => {
  await diary.note(post, 'v1');
  await diary.note(post, 'other');
  const [first] = await written();
  diary.clock.time += 5000;
  await diary.note(post, 'v2', first.id);
  expect(await written()).toMatchObject([
    { body: 'v2', createdAt: first.createdAt },
    { body: 'other' },
  ]);
  expect((await diary.rows(annotations)).filter((row) => row.deleted)).toMatchObject([
    { id: first.id, body: null },
  ]);
});

test('an edit is stamped later than the note it replaces, even on a slow clock', async () => {
  await diary.note(post, 'v1');
  const [{ id, updatedAt }] = await diary.rows(annotations);
  diary.clock.time -= 5000;
  await diary.note(post, 'v2', id);
  expect((await diary.rows(annotations)).map((row) => row.updatedAt - updatedAt)).toEqual([1, 1]);
});

test('an edit survives its note being deleted meanwhile', async () => {
  await diary.note(post, 'v1');
  const [{ id }] = await written();
  await deleteAnnotation(context, id);
  await diary.note(post, 'v2', id);
  expect(await bodies()).toEqual(['v2']);
});

test('a draft holds the last keystroke, and goes when the note is saved', async () => {
  await Promise.all(['H', 'Ha', 'Hal', 'Half'].map(type));
  expect((await diary.open(post)).drafts).toMatchObject([{ body: 'Half' }]);
  await Promise.all([type('Half done'), diary.note(post, 'Half done')]);
  expect((await diary.open(post)).drafts).toEqual([]);
});

test('a note being written outlasts a delete from another device, and brings the entry back', async () => {
  await type('Wait');
  const row = await diary.row(post);
  await context.db.write((tx) => putEntries(tx, [{ ...row, deleted: true, unsent: false }]));
  expect(await diary.open(post)).toMatchObject({ deleted: true, drafts: [{ body: 'Wait' }] });
  await diary.note(post, 'Wait');
  expect(await diary.row(post)).toMatchObject({
    deleted: false,
    unsent: true,
    updatedAt: row.updatedAt + 1,
  });
});

test('a photo keeps its bytes through edits of its caption, until it is deleted', async () => {
  await addPhoto();
  await diary.note(post, 'The pier', (await written())[0].id);
  await removeUnusedImages(context);
  expect(await written()).toMatchObject([
    { kind: 'image', body: 'The pier', uri: expect.any(String) },
  ]);
  await deleteAnnotation(context, (await written())[0].id);
  await removeUnusedImages(context);
  expect(context.images.files.size).toBe(0);
});

test('a full disk is named, and neither the old note nor a stray file is affected', async () => {
  await diary.note(post, 'v1');
  const [{ id }] = await written();
  await context.connection.query('PRAGMA max_page_count = 1', []);
  expect(await diary.note(post, 'long '.repeat(9000), id).catch(failureOf)).toEqual({
    kind: 'diskFull',
  });

  context.images.write = async (key) => {
    context.images.files.set(key, Uint8Array.of(1));
    throw new Error('ENOSPC: no space left on device');
  };
  expect(await addPhoto().catch(failureOf)).toEqual({ kind: 'diskFull' });
  expect(await written()).toMatchObject([{ id, body: 'v1' }]);
  expect(context.images.files.size).toBe(0);
});

test('Case (Storage): a note saved while another transaction runs and then throws survives', async () => {
  let saving;
  const doomed = context.db.write(async (tx) => {
    await tx.delete(annotations);
    saving = diary.note(post, 'Still here');
    await new Promise((resolve) => setTimeout(resolve));
    throw new Error('broken');
  });
  await expect(doomed).rejects.toThrow('broken');
  await saving;
  expect(await bodies()).toEqual(['Still here']);
});

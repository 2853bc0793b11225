import { failureOf } from '@/lib/failure';
import { openTestAccount } from '@/test/support/account';
import { makePost } from '@/test/support/posts';
import { cachePosts, findPost, heldPosts, pruneLoosePosts } from './posts';
import { storedValue } from './values';

const draft = storedValue('draft', '');
const other = storedValue('other', '');

test('a write made while another transaction runs and then throws survives', async () => {
  const { db } = await openTestAccount();
  const heard = jest.fn();
  db.subscribe(heard);
  const doomed = db.write(async (tx) => {
    await other.write(tx, 'rolled back');
    await new Promise((resolve) => setTimeout(resolve));
    throw new Error('broken');
  });
  const saved = db.write((tx) => draft.write(tx, 'kept'));

  await expect(doomed).rejects.toThrow('broken');
  await saved;
  expect([await db.read(draft.read), await db.read(other.read)]).toEqual(['kept', '']);
  expect(heard.mock.calls).toEqual([[[draft.tag]]]);
});

test('a full disk is named, and what was stored stays', async () => {
  const { db, connection } = await openTestAccount();
  await db.write((tx) => draft.write(tx, 'kept'));
  await connection.query('PRAGMA max_page_count = 1', []);

  const error = await db.write((tx) => draft.write(tx, 'x'.repeat(1e6))).catch(failureOf);
  expect(error).toEqual({ kind: 'diskFull' });
  expect(await db.read(draft.read)).toBe('kept');
});

test('a cached post comes back whole, and a newer copy replaces it', async () => {
  const { db } = await openTestAccount();
  const post = makePost({ text: '🦀 "quoted" \\ #rust' });
  await db.write((tx) => cachePosts(tx, [post]));
  await db.write((tx) => cachePosts(tx, [{ ...post, likeCount: 3 }]));
  expect(await db.read((reader) => findPost(reader, post.id))).toEqual({ ...post, likeCount: 3 });
});

test('pruning drops the oldest loose posts and passes over held ones', async () => {
  const { db } = await openTestAccount();
  const held = makePost({ fetchedAt: 0 });
  const loose = Array.from({ length: 2001 }, (_, index) => makePost({ fetchedAt: index + 1 }));
  await db.write(async (tx) => {
    await cachePosts(tx, [held], 'profile:1');
    await cachePosts(tx, loose);
    await pruneLoosePosts(tx);
  });
  expect(await db.read((reader) => heldPosts(reader, 'profile:1'))).toEqual([held]);
  expect(await db.read((reader) => findPost(reader, loose[0].id))).toBeNull();
  expect(await db.read((reader) => findPost(reader, loose[1].id))).toEqual(loose[1]);
});

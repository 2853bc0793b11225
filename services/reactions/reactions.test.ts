import { findPost } from '@/db/posts';
import { changeReactions } from '@/db/reactions';
import { reactions } from '@/db/schema/reactions';
import { shownCounts } from '@/lib/reactions';
import { accountOnNetwork, failureFrom } from '@/test/support/onNetwork';
import { fetchPost } from '../network/posts';
import { refreshFeed } from '../timeline/refresh';
import { deleteOwnPost } from './deleteOwnPost';
import { recoverReactions, toggleReaction } from './toggle';

const x = accountOnNetwork();
let post;
beforeEach(async () => {
  x.network.addPost({ author: 'wren', counts: { likes: 7, reposts: 2 } });
  [post] = await refreshFeed(x.account, { feed: 'home' });
});

const marks = async ({ db } = x.account) =>
  (await db.read((reader) => reader.select().from(reactions)))[0] ?? null;
const counts = async (shown = post) => shownCounts(shown, await marks());
function toggle(kind, account = x.account) {
  x.time += 1000;
  return toggleReaction(account, { post, kind });
}
function hold(route, fault = {}) {
  let release;
  x.network.fail(route, {
    ...fault,
    times: 1,
    delay: new Promise((resolve) => (release = resolve)),
  });
  return release;
}

test('a like shows before the network answers, and a refusal takes back only the like', async () => {
  const release = hold('like', { status: 403 });
  const liking = failureFrom(toggle('like'));
  await toggle('repost');
  expect(await counts()).toEqual({ likes: 8, reposts: 3 });
  release();
  expect(await liking).toEqual({ kind: 'likeRefused' });
  expect(await counts()).toEqual({ likes: 7, reposts: 3 });
});

test('a like is counted once, on copies fetched before it, during it and after it', async () => {
  await toggle('like');
  x.time += 1000;
  const during = (await fetchPost(x.account, post.id)).post;
  expect([(await counts()).likes, (await counts(during)).likes]).toEqual([8, 8]);
  await toggle('like');
  x.time += 1000;
  const after = (await fetchPost(x.account, post.id)).post;
  for (const copy of [post, during, after]) expect((await counts(copy)).likes).toBe(7);
});

test.each([
  [4, ['like', 'unlike'], 7],
  [5, ['like'], 8],
])('%i quick taps cost the calls %j', async (taps, routes, likes) => {
  x.network.clearCalls();
  await Promise.all(Array.from({ length: taps }, () => toggle('like')));
  expect(x.network.calls().map(({ route }) => route)).toEqual(routes);
  expect((await counts()).likes).toBe(likes);
});

test('a refused undo leaves the repost standing', async () => {
  await toggle('repost');
  x.network.fail('unrepost', { status: 503 });
  await failureFrom(toggle('repost'));
  expect(await marks()).toMatchObject({ repostedAt: expect.any(Number), undone: [] });
});

test('a like that a crash cut short is taken back at launch, and a finished repost stays', async () => {
  await toggle('repost');
  await new Promise((called) => {
    x.account.session.callNetwork = () => new Promise(() => called());
    void toggle('like');
  });
  expect(await counts()).toEqual({ likes: 8, reposts: 3 });
  await recoverReactions(await x.open(undefined, { connection: x.account.connection }));
  expect(await counts()).toEqual({ likes: 7, reposts: 3 });
});

test('offline, nothing changes', async () => {
  x.account.online.set(false);
  expect(await failureFrom(toggle('like'))).toEqual({ kind: 'offline' });
  expect(await failureFrom(deleteOwnPost(x.account, post))).toEqual({ kind: 'offline' });
  expect(await marks()).toBeNull();
});

test('a deleted post is hidden at once, returns on a refusal, and leaves the cache on success', async () => {
  const cached = () => x.account.db.read((reader) => findPost(reader, post.id));
  const release = hold('deletePost', { status: 403 });
  const deleting = failureFrom(deleteOwnPost(x.account, post));
  expect((await marks()).deletedAt).toBe(x.time);
  release();
  await deleting;
  expect([(await marks()).deletedAt, await cached()]).toEqual([null, post]);

  await deleteOwnPost(x.account, post);
  expect([await cached(), x.network.postsBy()]).toEqual([null, []]);
});

test('a post whose deletion was cut short shows again after a launch', async () => {
  await x.account.db.write((tx) =>
    changeReactions(tx, '7', (now) => ({ ...now, deletedAt: x.time })),
  );
  await recoverReactions(x.account);
  expect(await marks()).toMatchObject({ deletedAt: null });
});

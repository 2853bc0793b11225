import { listedPosts } from '@/db/posts';
import { readFeed, unreadIds } from '@/db/timeline/read';
import { addToFeed, markRead } from '@/db/timeline/write';
import { failureOf } from '@/lib/failure';
import { NO_FILTER } from '@/lib/timeline/filter';
import { gapIdOf, rowKind } from '@/lib/timeline/rows';
import { serversForEachTest } from '@/test/support/device';
import { publish, START } from '@/test/support/numbered';
import { makePost } from '@/test/support/posts';
import { archivePost } from '../diary/archive';
import { entries } from '@/db/schema/diary';
import { fillGap, loadOlder, refreshFeed } from './refresh';

const servers = serversForEachTest();
let device;
beforeEach(async () => {
  device = servers.device();
  device.now = () => Date.now() + servers.ahead;
  await device.signIn();
});

const read = (query) => device.context().db.read(query);
const refresh = () => refreshFeed(device.context(), { feed: 'home' });
const rows = async () =>
  (await read((reader) => readFeed(reader, { feed: 'home', filter: NO_FILTER }))).rows;
const down = (from, to) =>
  Array.from({ length: from - to + 1 }, (_, index) => `Post ${from - index}`);

async function shown() {
  const keys = await rows();
  const posts = await read((reader) => listedPosts(reader, keys));
  return keys.map((row) => posts.get(row)?.text.split('.')[0] ?? rowKind(row));
}

async function fillFirstGap() {
  const gap = (await rows()).find((row) => rowKind(row) === 'gap');
  return fillGap(device.context(), { feed: 'home', untilId: gapIdOf(gap) });
}

test('Case (Timeline): a gap survives a restart and a 429, and fills with no duplicates', async () => {
  publish(servers.network, 1, 50);
  await refresh();
  publish(servers.network, 51, 400);
  await refresh();
  const withGap = [...down(400, 301), 'gap', ...down(50, 1)];
  expect(await shown()).toEqual(withGap);

  await device.launch();
  servers.network.fail('home', { status: 429, resetAt: Date.now() + 60_000, times: 1 });
  expect(await fillFirstGap().catch(failureOf)).toMatchObject({ kind: 'rateLimited' });
  expect(await shown()).toEqual(withGap);

  servers.ahead = 120_000;
  await fillFirstGap();
  expect(await shown()).toEqual([...down(400, 201), 'gap', ...down(50, 1)]);
  await fillFirstGap();
  await fillFirstGap();
  expect(await shown()).toEqual(down(400, 1));
});

test.each([1000, 600_000])(
  'Case (Timeline): a post that becomes visible %i ms late is there after the next poll, once',
  async (apart) => {
    const post = (number, extra) =>
      servers.network.addPost({
        text: `Post ${number}.`,
        at: START + (number - 100) * apart,
        ...extra,
      });
    post(100);
    const late = post(101, { visibleAt: Infinity });
    post(102);
    await refresh();
    expect(await shown()).toEqual(['Post 102', 'Post 100']);
    servers.network.revealPost(late);
    await refresh();
    expect(await shown()).toEqual(down(102, 100));
  },
);

test('Case (Text): three reposts of one post show it once, whole, and it stays read', async () => {
  const text = `${'word '.repeat(49)}#rust`;
  servers.network.addUser({ handle: 'stranger', followed: false });
  const repost = servers.network.addPost({ author: 'stranger', text });
  for (const author of ['ada', 'ben']) servers.network.addPost({ author, repost });
  await refresh();
  await device.context().db.write((tx) => markRead(tx, 'home'));
  servers.network.addPost({ author: 'cleo', repost });
  await refresh();
  expect(await shown()).toEqual([text]);
  expect(await read((reader) => unreadIds(reader, 'home'))).toEqual([]);
});

test('a burst of posts leaves one gap, and is not read again', async () => {
  publish(servers.network, 1, 1);
  await refresh();
  servers.network.addPosts(150);
  await refresh();
  servers.network.clearCalls();
  await refresh();
  expect((await rows()).filter((row) => rowKind(row) === 'gap')).toHaveLength(1);
  expect(servers.network.calls('home').flatMap((call) => call.returned.posts)).toHaveLength(2);
});

test('an edit takes the place of the version before it', async () => {
  const post = servers.network.addPost({ text: 'Frist' });
  await refresh();
  servers.network.editPost(post, 'First');
  await refresh();
  expect(await shown()).toEqual(['First']);
});

test('older posts load a page at a time, and then the network is left alone', async () => {
  publish(servers.network, 1, 150);
  await refresh();
  await Promise.all([1, 2, 3].map(() => loadOlder(device.context(), 'home')));
  expect(await shown()).toEqual(down(150, 1));
  expect(servers.network.calls('home')).toHaveLength(2);
});

test('the cache stays within 5,000 posts, and pruning leaves the diary alone', async () => {
  const old = Array.from({ length: 5000 }, (_, index) =>
    makePost({ createdAt: START - 10_000 + index }),
  );
  await device.context().db.write((tx) => addToFeed(tx, 'home', old));
  await archivePost(device.context(), { post: old[0], holdMs: 0 });
  publish(servers.network, 1, 3);
  await refresh();

  const kept = await rows();
  expect([kept.length, kept.at(-1)]).toEqual([5000, old[3].id]);
  expect(await read((reader) => reader.select().from(entries))).toMatchObject([
    { postSnapshot: old[0] },
  ]);
});

test('over a day of reading, the posts that X sends are within 1.05 times those stored', async () => {
  let seed = 7;
  const random = () => (seed = (seed * 16807) % 2147483647) / 2147483647;
  servers.network.addPost({});
  const polls = 24 * 12;
  for (let poll = 0; poll < polls; poll++) {
    const now = Date.now() + servers.ahead;
    const times = Array.from({ length: Math.floor(random() * 8) }, () => now + random() * 300_000);
    servers.ahead += 300_000;
    for (const at of times.sort()) servers.network.addPost({ at: Math.floor(at) });
    // Every five minutes while awake, and not at all for eight hours.
    if (poll === 0 || poll >= polls / 3) await refresh();
  }
  while ((await rows()).some((row) => rowKind(row) === 'gap')) await fillFirstGap();

  const sent = servers.network.calls('home').flatMap((call) => call.returned.posts).length;
  const stored = (await rows()).length;
  expect(stored).toBeGreaterThan(900);
  expect(sent / stored).toBeLessThanOrEqual(1.05);
}, 120_000);

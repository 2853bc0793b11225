import fc from 'fast-check';
import { cachedAuthors, profilePosts, readProfile, recentProfiles } from '@/db/profiles/read';
import { MOST_PROFILES } from '@/db/profiles/write';
import { clearTimelines, forgetPost } from '@/db/timeline/write';
import { bucketsOf } from '@/lib/insights/charts';
import { listedId } from '@/lib/post/facts';
import { MINUTE } from '@/lib/time';
import { accountOnNetwork, failureFrom } from '@/test/support/onNetwork';
import { loadProfile } from './load';

const x = accountOnNetwork({ rateLimits: false });
const load = (wanted, handle = 'ada', again) => loadProfile(x.account, { handle, wanted, again });
const saved = (handle = 'ada') => x.account.db.read((reader) => readProfile(reader, handle));
const held = (handle = 'ada') => x.account.db.read((reader) => profilePosts(reader, handle));
const savedIds = async (handle) => (await saved(handle)).posts.map(listedId);
const latestIds = (count, handle = 'ada') =>
  x.network
    .postsBy(handle)
    .slice(0, count)
    .map((post) => post.id);
const postsRead = () => x.network.calls('userPosts').flatMap((call) => call.returned.posts);

function write(count, author = 'ada') {
  const posts = x.network.addPosts(count, () => ({ author, at: (x.time += 1000) }));
  x.time += 1000;
  return posts;
}

test('a profile reads one page, its charts the rest, and reopening only what is new', async () => {
  write(250);
  await load(20);
  expect(postsRead()).toHaveLength(20);
  await Promise.all([load(200), load(200), load(20)]);
  expect(postsRead()).toHaveLength(200);
  write(3);
  await load(200);
  expect(postsRead()).toHaveLength(203);
  expect(await savedIds()).toEqual(latestIds(200));
  expect(x.network.calls().filter((call) => call.route !== 'userPosts')).toHaveLength(1);
});

test(
  'however posting and opening interleave, the sample has no hole and no post is read twice',
  async () => {
    let run = 0;
    const visit = fc.tuple(fc.constantFrom(0, 2, 21, 70, 198), fc.constantFrom(20, 40, 200));
    await fc.assert(
      fc.asyncProperty(fc.array(visit, { minLength: 3, maxLength: 6 }), async (visits) => {
        const { handle } = x.network.addUser({ handle: `potter${run++}` });
        x.network.clearCalls();
        for (const [written, wanted] of visits) {
          write(written, handle);
          await load(wanted, handle);
          const ids = await savedIds(handle);
          expect(ids).toEqual(latestIds(Math.max(wanted, ids.length), handle));
          expect((await held(handle)).length).toBeLessThanOrEqual(204);
        }
        expect(new Set(postsRead()).size).toBe(postsRead().length);
      }),
      { seed: 12, numRuns: 12 },
    );
  },
  MINUTE,
);

test('an interrupted sample says that it is partial, and resumes', async () => {
  write(220);
  const lift = x.network.fail('userPosts', {
    status: 503,
    when: (call) => 'until_id' in call.query,
  });
  expect(await failureFrom(load(200))).toMatchObject({ kind: 'networkFault' });
  expect(await saved()).toMatchObject({ hasOlder: true, posts: { length: 100 } });
  lift();
  await load(200);
  expect(await saved()).toMatchObject({ hasOlder: false, posts: { length: 200 } });
  expect(postsRead()).toHaveLength(200);
});

test('an empty page is not taken for the end', async () => {
  write(30);
  const { id } = x.network.user('ada');
  const { meta } = await x.get(`/2/users/${id}/tweets`, { max_results: 5 });
  const body = { meta: { result_count: 0, next_token: meta.next_token } };
  x.network.fail('userPosts', { status: 200, body, times: 1 });
  await load(200);
  expect(await savedIds()).toEqual(latestIds(30).slice(5));
});

test('an edited post counts once, and a deleted one is made up for', async () => {
  const posts = write(210);
  await load(200);
  x.network.editPost(posts.at(-1), 'Second thoughts');
  x.network.deletePost(posts.at(-2));
  await x.account.db.write((tx) => forgetPost(tx, posts.at(-2).id));
  await load(200);
  const sample = (await saved()).posts;
  expect(sample[0].text).toBe('Second thoughts');
  expect(new Set(sample.map((post) => post.firstId)).size).toBe(200);
});

test('the "RT @name" of a repost is no mention', async () => {
  const original = x.network.addPost({ author: 'ben', text: 'Fired at last' });
  x.network.addPost({ author: 'ada', repost: original });
  await load(200);
  expect(await savedIds()).toHaveLength(1);
  expect(bucketsOf('mentions', (await saved()).posts)).toEqual([]);
});

test('unknown, protected and suspended accounts are told apart, and their posts let go', async () => {
  write(12);
  await load(200, 'nobody');
  expect(await saved('nobody')).toMatchObject({ refusal: 'userNotFound', profile: null });

  x.network.addUser({ handle: 'rosa', followed: false });
  write(12, 'rosa');
  await Promise.all([load(200), load(200, 'rosa')]);
  x.network.protect('rosa');
  x.network.suspend('ada');
  await Promise.all([load(200), load(200, 'rosa')]);
  expect(await saved('rosa')).toMatchObject({
    refusal: 'userProtected',
    profile: { handle: 'rosa' },
  });
  expect(await saved()).toMatchObject({ refusal: 'userSuspended', profile: null, posts: null });
  expect([await held(), await held('rosa')]).toEqual([[], []]);

  write(1, 'nobody');
  await load(200, 'nobody');
  expect(await saved('nobody')).toMatchObject({ refusal: null, posts: { length: 1 } });
});

test('whoever takes over a handle does not inherit its posts', async () => {
  write(12);
  await load(200);
  const { id } = x.network.addUser({ handle: 'heir' });
  const [post] = write(1, 'heir');
  const body = { data: { id, username: 'ada', name: 'Another Ada' } };
  x.network.fail('api', { status: 200, body, when: (call) => call.path.includes('/by/username/') });
  await load(200, 'ada', true);
  expect(await savedIds()).toEqual([post.id]);
});

test(
  'few accounts stay saved, and glances push out neither samples nor the user’s own',
  async () => {
    async function open(handle, wanted) {
      write(1, handle);
      await load(wanted, handle);
    }
    await open('wren', 200);
    for (let n = 0; n <= MOST_PROFILES.sampled; n++) await open(`charted${n}`, 200);
    for (let n = 0; n <= MOST_PROFILES.glanced; n++) await open(`glanced${n}`, 20);
    const handles = (await x.account.db.read(recentProfiles)).map((profile) => profile.handle);
    expect(handles).toHaveLength(MOST_PROFILES.sampled + MOST_PROFILES.glanced + 1);
    expect(handles.slice(-2)).toEqual(['charted1', 'wren']);
    expect([await held('charted0'), await held('glanced0')]).toEqual([[], []]);
  },
  MINUTE,
);

test('cached authors are suggested, the most read first', async () => {
  write(2);
  write(3, 'ben');
  await Promise.all([load(20), load(20, 'ben')]);
  expect(await x.account.db.read(cachedAuthors)).toMatchObject([
    { handle: 'ben' },
    { handle: 'ada' },
  ]);
});

test('emptying the post cache forgets the profiles, so their samples are read anew', async () => {
  write(12);
  await load(200);
  await x.account.db.write(clearTimelines);
  expect(await saved()).toBeNull();
  await load(200);
  expect(await savedIds()).toEqual(latestIds(12));
});

import { DAY, MINUTE } from '@/lib/time';
import { standInForEachTest, textsOf } from '../../test/support/standIn';

const x = standInForEachTest();
const search = (query, more = {}) => x.get('/2/tweets/search/recent', { query, ...more });

test('only the fields and expansions that were asked for come back', async () => {
  const { id, authorId } = x.network.addPost({ text: 'Hello' });
  const bare = await x.home();
  expect(bare.data).toEqual([{ id, text: 'Hello', edit_history_tweet_ids: [id] }]);
  expect(bare.includes).toBeUndefined();
  expect((await x.home({ expansions: 'author_id' })).includes).toEqual({
    users: [{ id: authorId, name: 'ada', username: 'ada' }],
  });
});

test('a request in the new names is answered in them', async () => {
  const original = x.network.addPost({ text: 'word '.repeat(100) });
  x.network.addPost({ repost: original });
  const { data, includes } = await x.home({
    'post.fields': 'note_post,public_metrics',
    expansions: 'referenced_posts',
  });
  expect(data[0].referenced_posts).toEqual([{ type: 'retweeted', id: original.id }]);
  expect(data[0].text).toMatch(/^RT @ada: .{130}…$/);
  expect(includes.posts[0].note_post.text).toHaveLength(499);
  expect(includes.posts[0].public_metrics.repost_count).toBe(1);
});

test.each([
  { max_results: '0' },
  { max_results: '101' },
  { 'tweet.fields': 'note_post' },
  { expansions: 'author' },
  { count: '5' },
  { pagination_token: 'stale' },
  { since_id: 'x' },
])('refuses %j', async (query) => expect((await x.home(query)).status).toBe(400));

test('pages run from the newest post back to since_id, and hold still', async () => {
  expect((await x.home()).json).toEqual({ meta: { result_count: 0 } });
  const posts = x.network.addPosts(5, (n) => ({ text: `${n}` }));
  const query = { since_id: posts[0].id, max_results: '2' };
  const first = await x.home(query);
  x.network.addPost();
  const second = await x.home({ ...query, pagination_token: first.meta.next_token });
  expect([textsOf(first), textsOf(second)]).toEqual([
    ['5', '4'],
    ['3', '2'],
  ]);
  expect(second.meta.next_token).toBeUndefined();
});

test('entity offsets count code points of the escaped text', async () => {
  x.network.addPost({ text: '🦀 R&D #rust @wren example.com/a?b=1&c=2', photos: 2 });
  const [{ text, entities }] = (await x.home({ 'tweet.fields': 'entities' })).data;
  const slice = ({ start, end }) => [...text].slice(start, end).join('');
  expect(text).toMatch(/^🦀 R&amp;D #rust @wren( https:\/\/t\.co\/\w{10}){2}$/);
  expect([...entities.hashtags, ...entities.mentions].map(slice)).toEqual(['#rust', '@wren']);
  expect(entities.urls.map(slice)).toEqual(entities.urls.map(({ url }) => url));
  expect(entities.urls.map((url) => url.expanded_url.split('/').at(-1))).toEqual([
    'a?b=1&c=2',
    '1',
    '2',
  ]);
});

test('lists hold the last version of an edit, and leave out late and old posts', async () => {
  const { network } = x;
  const first = network.addPost({ text: 'Teh' });
  const second = network.editPost(first, 'The');
  network.addPost({ at: x.time - 8 * DAY });
  const late = network.addPost({ text: 'Late', visibleAt: Infinity });
  expect((await x.home()).data).toEqual([
    { id: second.id, text: 'The', edit_history_tweet_ids: [first.id, second.id] },
  ]);
  network.revealPost(late);
  expect(textsOf(await x.home())).toEqual(['Late', 'The']);
});

test('deleted, protected and suspended things are partial errors', async () => {
  const { network } = x;
  const posts = ['ada', 'bo', 'cy'].map((author) => network.addPost({ author }));
  network.deletePost(posts[0]);
  network.protect('bo');
  network.suspend('ada');
  const kinds = ({ errors }) => errors.map(({ type }) => type.split('/').at(-1));
  const found = await x.get('/2/tweets', { ids: posts.map(({ id }) => id).join() });
  expect(found.data).toHaveLength(1);
  expect(kinds(found)).toEqual(['resource-not-found', 'not-authorized-for-resource']);
  expect(kinds(await x.get('/2/users/by/username/ADA'))).toEqual(['resource-unavailable']);
  expect(kinds(await x.get(`/2/users/${posts[1].authorId}/tweets`))).toEqual([
    'not-authorized-for-resource',
  ]);
});

describe('search', () => {
  const TEXTS = ['Café in Paris', 'Paris and tea', 'I trust #Rust', '#rustlang', '明日は東京へ'];

  test.each([
    ['cafe', [0]],
    ['rust', [2]],
    ['#rust', [2]],
    ['"東京"', [4]],
    ['"in paris"', [0]],
    ['"paris in"', []],
    ['paris -tea', [0]],
    ['paris tea OR #rust', [1, 2]],
    ['paris (tea OR #rust) -is:retweet', [1]],
    ['"from:ada"', []],
    ['"and"', [1]],
  ])('%s finds %j', async (query, expected) => {
    for (const text of TEXTS) x.network.addPost({ text });
    expect(textsOf(await search(query)).reverse()).toEqual(expected.map((index) => TEXTS[index]));
  });

  test.each([
    'tea and cake',
    '-tea',
    'is:reply',
    'tea OR lang:en',
    '(tea',
    'tea)',
    '"tea',
    'tea OR',
    'no:such',
    'a'.repeat(513),
  ])('refuses bad query %#', async (query) => expect((await search(query)).status).toBe(400));

  test('refuses a since_id over seven days old, and names it', async () => {
    const { id } = x.network.addPost({ at: x.time - 8 * DAY });
    expect((await search('post', { since_id: id })).errors[0].message).toContain('since_id');
  });

  test('finds places by point_radius', async () => {
    const place = x.network.addPlace({ name: 'Paris', latitude: 48.86, longitude: 2.35 });
    x.network.addPost({ place });
    const near = await search('point_radius:[2.33 48.85 5km]', { expansions: 'geo.place_id' });
    expect(near.includes.places).toEqual([{ id: place.id, full_name: 'Paris' }]);
    expect(textsOf(await search('point_radius:[2.6 48.85 5km]'))).toEqual([]);
  });
});

test('a rate limit holds one endpoint until its reset', async () => {
  for (let call = 0; call < 15; call++) await x.get('/2/dm_events');
  const { status, headers } = await x.get('/2/dm_events');
  expect(status).toBe(429);
  expect(Number(headers.get('x-rate-limit-reset')) * 1000).toBe(x.time + 15 * MINUTE);
  expect((await x.home()).status).toBe(200);
  x.time += 15 * MINUTE;
  expect((await x.get('/2/dm_events')).headers.get('x-rate-limit-remaining')).toBe('14');
});

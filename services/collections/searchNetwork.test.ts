import { DAY, MINUTE } from '@/lib/time';
import { collect, summaryOf, textsIn } from '@/test/support/collections';
import { accountOnNetwork } from '@/test/support/onNetwork';
import { refreshAll } from '../refresh/refresh';
import { dismissGaps } from './offers';
import { runCollection, setPaused } from './save';
import { searchNetwork } from './searchNetwork';

const x = accountOnNetwork();
let reader;
beforeEach(() => {
  reader = x.account;
  x.network.addUser({ handle: 'stranger', followed: false });
});

function post(text) {
  x.time += 1000;
  return x.network.addPost({ author: 'stranger', text });
}
const follow = (terms, more = {}) => collect(reader, terms, { searchNetwork: true, ...more });
const searches = () => x.network.calls('search').map((call) => call.query);

test('terms reach the network only when the collection asks for it', async () => {
  post('#kiln');
  const id = await collect(reader, ['#kiln']);
  await refreshAll(reader);
  expect([searches(), await textsIn(reader, id)]).toEqual([[], []]);
});

test('each run asks only for what is new, until the terms change', async () => {
  const first = post('one #kiln');
  const id = await follow(['#kiln']);
  await refreshAll(reader);
  post('two #kiln');
  await follow(['#kiln'], { id, name: 'Renamed' });
  await refreshAll(reader);
  await follow(['#kiln', 'clay'], { id });
  await refreshAll(reader);
  expect(searches().map((query) => query.since_id)).toEqual([undefined, first.id, undefined]);
  expect(await textsIn(reader, id)).toEqual(['one #kiln', 'two #kiln']);
});

test('a run takes the newest 100, and says that it skipped the rest', async () => {
  const id = await follow(['kiln']);
  await searchNetwork(reader);
  const from = x.time;
  for (let n = 101; n <= 230; n++) post(`kiln ${n}`);
  await searchNetwork(reader);
  const texts = await textsIn(reader, id);
  expect([texts.length, texts[0]]).toEqual([100, 'kiln 131']);
  expect((await summaryOf(reader, id)).gaps).toEqual([{ cause: 'busy', from, to: from + 31_000 }]);
  await dismissGaps(reader, id);
  expect((await summaryOf(reader, id)).gaps).toEqual([]);
});

test('a long rule is split, and its queries share the 100 posts', async () => {
  const terms = Array.from({ length: 20 }, (_, n) => `t${n}`.padEnd(40, 'x'));
  for (let n = 0; n < 80; n++) [terms[0], terms[19]].forEach((term) => post(`${term} ${n}`));
  const id = await follow(terms);
  await searchNetwork(reader);
  expect(searches().map((query) => query.max_results)).toEqual(['50', '50']);
  expect(await textsIn(reader, id)).toHaveLength(100);
});

test('terms that look like operators find only their own words', async () => {
  ['salt and pepper', 'a note from: stranger', 'nothing here'].forEach(post);
  const id = await follow(['and', 'from:stranger']);
  expect(await searchNetwork(reader)).toEqual({ gathered: 2, failure: null });
  expect(await textsIn(reader, id)).toEqual(['a note from: stranger', 'salt and pepper']);
});

test('what the network finds is checked with our own matcher', async () => {
  ['I write C++', 'vitamin c'].forEach(post);
  const id = await follow(['c++']);
  await searchNetwork(reader);
  expect(await textsIn(reader, id)).toEqual(['I write C++']);
});

test('Case (Collections): after a pause of 9 days the search succeeds, and reports the uncovered days', async () => {
  post('before #kiln');
  const id = await follow(['#kiln']);
  await runCollection(reader, id);
  await setPaused(reader, { id, paused: true });
  const pausedAt = x.time;
  x.time += 9 * DAY;
  post('after #kiln');
  await setPaused(reader, { id, paused: false });
  await runCollection(reader, id);

  expect(await textsIn(reader, id)).toEqual(['after #kiln', 'before #kiln']);
  const { failure, gaps } = await summaryOf(reader, id);
  expect({ failure, gaps }).toMatchObject({
    failure: null,
    gaps: [{ cause: 'away', from: pausedAt }],
  });
  expect((gaps[0].to - pausedAt) / DAY).toBeCloseTo(2, 1);
});

test('a quiet topic that is searched often has no gap, however old its last post', async () => {
  post('#kiln');
  const id = await follow(['#kiln']);
  for (let run = 0; run < 4; run++, x.time += 4 * DAY) await searchNetwork(reader);
  expect(await summaryOf(reader, id)).toMatchObject({ posts: 1, failure: null, gaps: [] });
});

test('a cursor that only the network knows to be stale is dropped', async () => {
  post('before #kiln');
  const id = await follow(['#kiln']);
  await searchNetwork(reader);
  x.time += 8 * DAY;
  post('after #kiln');
  await searchNetwork({ ...reader, now: () => x.time - 2 * DAY });
  expect(x.network.calls('search').map((call) => call.status)).toEqual([200, 400, 200]);
  expect(await textsIn(reader, id)).toHaveLength(2);
});

test('a 429 is shown on the collection, loses nothing, and puts it first in the next run', async () => {
  ['kiln', 'clay'].forEach(post);
  await follow(['kiln']);
  const clay = await follow(['clay']);
  const when = (call) => call.query.query.includes('clay');
  x.network.fail('search', { status: 429, resetAt: x.time + MINUTE, when, times: 1 });
  await searchNetwork(reader);
  expect(await summaryOf(reader, clay)).toMatchObject({
    posts: 0,
    failure: { kind: 'rateLimited' },
  });

  x.time += 120_000;
  x.network.clearCalls();
  await searchNetwork(reader);
  expect(searches()[0].query).toBe('"clay"');
  expect(await summaryOf(reader, clay)).toMatchObject({ posts: 1, failure: null });
});

test('results that come back after an edit of the terms are dropped', async () => {
  post('kiln');
  const id = await follow(['kiln']);
  const callNetwork = async (...call) => {
    await follow(['clay'], { id });
    return reader.session.callNetwork(...call);
  };
  await searchNetwork({ ...reader, session: { ...reader.session, callNetwork } });
  expect(await summaryOf(reader, id)).toMatchObject({ posts: 0, hasSearched: false });
});

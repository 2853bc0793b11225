import { lastAutomaticRun } from '@/db/collections/lastRun';
import { collect, textsIn } from '@/test/support/collections';
import { fillDisk } from '@/test/support/connection';
import { accountOnNetwork, failureFrom } from '@/test/support/onNetwork';
import { refreshFeed } from '../timeline/refresh';
import { refreshAll } from './refresh';
import { refreshOnRequest } from './worker';

const x = accountOnNetwork();
let reader;
beforeEach(() => void (reader = x.account));

const lastRun = () => reader.db.read(lastAutomaticRun.read);

test('posts stored by a run that then stopped are matched by the next, even if its fetch fails', async () => {
  const id = await collect(reader, ['kiln']);
  x.network.addPost({ author: 'ada', text: 'kiln' });
  await refreshFeed(reader, { feed: 'home' });
  x.network.fail('home', { status: 503 });
  await expect(refreshAll(reader)).rejects.toMatchObject({ failure: { kind: 'networkFault' } });
  expect(await textsIn(reader, id)).toEqual(['kiln']);
});

test('a refresh starts a sync, and does not wait for it', async () => {
  const called = new Promise((resolve) => {
    reader.session.callBackend = (path) => new Promise(() => resolve(path));
  });
  await refreshAll(reader);
  expect(await called).toMatch('/sync/pull');
});

test('the daily budget stops automatic runs, and never one that the user asks for', async () => {
  reader.preferences.set({ ...reader.preferences.get(), dailyBudget: 0.065 });
  const id = await collect(reader, ['kiln'], { searchNetwork: true });
  x.network.addPosts(3, (n) => ({ author: 'ada', text: `kiln ${n}` }));
  await refreshAll(reader, { automatic: true });
  expect(await lastRun()).toEqual({
    at: x.time,
    newPosts: 3,
    gathered: 3,
    failure: { kind: 'budgetSpent' },
  });
  expect(x.network.calls('search')).toEqual([]);

  x.network.clearCalls();
  x.network.addPost({ author: 'ada', text: 'kiln 4' });
  await expect(refreshAll(reader, { automatic: true })).rejects.toThrow('budgetSpent');
  expect(x.network.calls()).toEqual([]);

  await refreshAll(reader);
  expect(await textsIn(reader, id)).toHaveLength(4);
});

test.each([
  ['works', null],
  ['fails', { kind: 'networkFault' }],
])('a pull ends when the timeline %s, while a search is still under way', async (_, failure) => {
  await collect(reader, ['kiln'], { searchNetwork: true });
  if (failure) x.network.fail('home', { status: 503 });
  const { callNetwork } = reader.session;
  const searched = new Promise((resolve) => {
    reader.session.callNetwork = (path, call) =>
      path.includes('/search/') ? new Promise(() => resolve(path)) : callNetwork(path, call);
  });
  expect(await failureFrom(refreshOnRequest(reader))).toEqual(failure);
  expect(await searched).toMatch('kiln');
});

test('on a full disk automatic runs stop paying for posts, until there is room', async () => {
  x.network.addPost({ author: 'ada', text: 'kiln' });
  const makeRoom = fillDisk(reader.connection);
  for (let run = 0; run < 3; run++)
    await expect(refreshAll(reader, { automatic: true })).rejects.toThrow();
  expect(x.network.calls('home')).toHaveLength(1);

  makeRoom();
  expect(await refreshAll(reader, { automatic: true })).toMatchObject({ newPosts: 1 });
});

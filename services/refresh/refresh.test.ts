import { lastAutomaticRun } from '@/db/collections/lastRun';
import { collect, textsIn } from '@/test/support/collections';
import { accountOnNetwork } from '@/test/support/onNetwork';
import { refreshFeed } from '../timeline/refresh';
import { refreshAll } from './refresh';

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
  reader.preferences.set({ ...reader.preferences.get(), dailyBudget: 0.01 });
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

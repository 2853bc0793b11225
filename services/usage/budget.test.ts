import { chargesSince } from '@/db/usage/charges';
import { DAY } from '@/lib/time';
import { billingDay } from '@/lib/usage/prices';
import { summarize } from '@/lib/usage/summary';
import { accountOnNetwork, failureFrom } from '@/test/support/onNetwork';
import { createPost } from '../network/publish';
import { fetchHome } from '../network/timelines';
import { mayRunAutomatically } from './budget';

const x = accountOnNetwork();
const usage = async () =>
  summarize(await x.account.db.read((reader) => chargesSince(reader, 0)), billingDay(x.time));
const setBudget = (dailyBudget) =>
  x.account.preferences.set({ ...x.account.preferences.get(), dailyBudget });

test('each object is billed once a UTC day, included ones too', async () => {
  x.network.addUser({ handle: 'far', followed: false });
  const quote = x.network.addPost({ author: 'far' });
  x.network.addPosts(9, () => ({ author: 'ada', quote }));
  await fetchHome(x.account);
  await fetchHome(x.account);
  expect((await usage()).items).toEqual([
    { item: 'postRead', count: 10, dollars: 0.05 },
    { item: 'userRead', count: 2, dollars: 0.02 },
  ]);

  x.time += DAY;
  await fetchHome(x.account, { limit: 1 });
  expect((await usage()).days.map((day) => day.dollars)).toEqual([0, 0, 0, 0, 0, 0.07, 0.03]);
});

test('a post with a link costs more, and a failed call is free', async () => {
  await createPost(x.account, { text: 'Plain. Very plain' });
  await createPost(x.account, { text: 'See example.com' });
  await failureFrom(createPost(x.account, { text: 'See example.com' }));
  expect((await usage()).total).toBe(0.215);
});

test('only automatic work uses the budget, which is new each day', async () => {
  setBudget(0.05);
  x.network.addPosts(30, () => ({ author: 'ada' }));
  await fetchHome(x.account, { limit: 20 });
  await fetchHome(x.account, { limit: 29, automatic: true });
  expect(await mayRunAutomatically(x.account)).toBe(true);
  await fetchHome(x.account, { automatic: true });
  expect(await mayRunAutomatically(x.account)).toBe(false);
  x.time += DAY;
  expect(await mayRunAutomatically(x.account)).toBe(true);
});

test("the user's budget beats the server's default, even at zero", async () => {
  expect(await mayRunAutomatically(x.account)).toBe(true);
  setBudget(0);
  expect(await mayRunAutomatically(x.account)).toBe(false);
});

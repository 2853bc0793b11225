import { feedGaps } from '@/db/timeline/read';
import { chargesSince } from '@/db/usage/charges';
import { DAY } from '@/lib/time';
import { billingDay } from '@/lib/usage/prices';
import { summarize } from '@/lib/usage/summary';
import { collect } from '@/test/support/collections';
import { accountOnNetwork, failureFrom } from '@/test/support/onNetwork';
import { refreshMessages } from '../messages/refresh';
import { publishPost } from '../network/publish';
import { fetchHome } from '../network/timelines';
import { refreshAll } from '../refresh/refresh';
import { refreshFeed } from '../timeline/refresh';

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
  await publishPost(x.account, { text: 'Plain. Very plain' });
  await publishPost(x.account, { text: 'See example.com' });
  await failureFrom(publishPost(x.account, { text: 'See example.com' }));
  expect((await usage()).total).toBe(0.215);
});

const automatically = () => failureFrom(fetchHome(x.account, { automatic: true }));

test('only automatic work uses the budget, which is new each day', async () => {
  setBudget(0.09);
  x.network.addPosts(30, () => ({ author: 'ada' }));
  await fetchHome(x.account, { limit: 20 });
  expect([await automatically(), (await usage()).automatic]).toEqual([null, 0.05]);
  expect(await automatically()).toEqual({ kind: 'budgetSpent' });
  x.time += DAY;
  expect(await automatically()).toBeNull();
});

test("the user's budget beats the server's default, even at zero", async () => {
  expect(await automatically()).toBeNull();
  setBudget(0);
  expect(await automatically()).toEqual({ kind: 'budgetSpent' });
});

test.each([0.03, 0.5, 3, 6])(
  'the dearest posts, searches and messages together stay within a budget of $%d',
  async (budget) => {
    await collect(x.account, ['kiln'], { searchNetwork: true });
    setBudget(budget);
    const stranger = (handle) => x.network.addUser({ handle, followed: false });
    const dear = (name) => ({
      replyTo: x.network.addPost({ author: stranger(`p${name}`) }),
      quote: x.network.addPost({ author: stranger(`q${name}`) }),
    });
    x.network.addPosts(100, (n) => ({ author: `a${n}`, ...dear(`a${n}`) }));
    x.network.addPosts(100, (n) => ({ author: stranger(`s${n}`), text: 'kiln', ...dear(`s${n}`) }));
    x.network.addGroup(['wren', ...Array.from({ length: 49 }, (_, n) => `member${n}`)]);

    const options = { automatic: true };
    await Promise.allSettled([refreshAll(x.account, options), refreshMessages(x.account, options)]);
    const { automatic } = await usage();
    expect(automatic).toBeLessThanOrEqual(budget);
    expect(automatic).toBeGreaterThan(budget * 0.9);
  },
);

test('ordinary posts still come a hundred at a time, and those past the budget leave a gap', async () => {
  const refresh = () => refreshFeed(x.account, { feed: 'home', automatic: true });
  const gaps = () => x.account.db.read((reader) => feedGaps(reader, 'home'));
  setBudget(1);
  x.network.addPost();
  await refresh();
  x.network.addPosts(100);
  expect([(await refresh()).length, await gaps()]).toEqual([100, []]);

  x.network.addPosts(100);
  expect([(await refresh()).length, (await gaps()).length]).toEqual([89, 1]);
});

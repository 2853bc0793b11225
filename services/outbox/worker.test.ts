import { accountOnNetwork } from '@/test/support/onNetwork';
import { press, written } from '@/test/support/outbox';
import { startOutbox } from './worker';

const x = accountOnNetwork();
const timelineChanged = () =>
  new Promise((resolve) =>
    x.account.db.subscribe(
      (changes) => changes.some(({ type }) => type === 'timeline') && resolve(),
    ),
  );

test('a post held by a rate limit goes out by itself, and joins the timeline', async () => {
  startOutbox(x.account);
  x.network.fail('createPost', { status: 429, resetAt: x.time + 1000, times: 1 });
  expect((await press(x.account, written(x.account, 'patience'))).unsent.status).toBe('draft');
  x.time += 2000;
  await timelineChanged();
  expect(x.network.postsBy()).toHaveLength(1);
});

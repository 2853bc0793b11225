import { standInForEachTest } from '../../test/support/standIn';

const x = standInForEachTest();
const publish = () => x.send('POST', '/2/tweets', { text: 'Once' }).catch(() => ({ status: 0 }));

test.each([
  [{ status: 504 }, 504, 0],
  [{ status: 504, after: true }, 504, 1],
  [{ drop: true }, 0, 0],
  [{ drop: true, after: true }, 0, 1],
  [{ problem: 'spendCap' }, 403, 0],
  [{ delay: 1 }, 201, 1],
])('%j gives status %i and stores %i posts', async (fault, status, stored) => {
  x.network.fail('createPost', fault);
  expect((await publish()).status).toBe(status);
  expect(x.network.postsBy()).toHaveLength(stored);
  expect(x.network.calls()).toMatchObject([
    { route: 'createPost', body: { text: 'Once' }, status },
  ]);
});

test('a fault strikes its own route, as often as it was told', async () => {
  x.network.fail('home', { status: 429, resetAt: 2_000_000_000_000, times: 1 });
  expect((await x.get('/2/users/me')).status).toBe(200);
  expect((await x.home()).headers.get('x-rate-limit-reset')).toBe('2000000000');
  expect((await x.home()).status).toBe(200);
});

test('the log names the objects that a read returned', async () => {
  const { id, authorId } = x.network.addPost();
  await x.home({ expansions: 'author_id' });
  expect(x.network.calls('home')).toMatchObject([
    { userId: x.me, returned: { posts: [id], users: [authorId], messages: [] } },
  ]);
});

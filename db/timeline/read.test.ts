import { NO_FILTER } from '@/lib/timeline/filter';
import { openTestAccount } from '@/test/support/account';
import { makeAuthor, makePhoto, makePost } from '@/test/support/posts';
import { readFeed } from './read';
import { addToFeed } from './write';

async function rowsOf(posts, filter = {}) {
  const { db } = await openTestAccount();
  await db.write((tx) => addToFeed(tx, 'home', posts));
  return (
    await db.read((reader) =>
      readFeed(reader, { feed: 'home', filter: { ...NO_FILTER, ...filter } }),
    )
  ).rows;
}

test('Case (Text): ids that differ in their last digit are separate rows, and a shorter id is older', async () => {
  const ids = ['2008000000000000001', '2008000000000000002', '999999999999999999'];
  expect(await rowsOf(ids.map((id) => makePost({ id })))).toEqual([ids[1], ids[0], ids[2]]);
});

const media = [makePhoto('a.jpg')];
const POSTS = [
  makePost({ id: '1', text: 'I trust this' }),
  makePost({ id: '2', media }),
  makePost({ id: '3', quoted: makePost({ media, text: 'L’ÉTÉ à Paris' }) }),
  makePost({ id: '4', text: 'see https://rust.example' }),
  makePost({ id: '5', inReplyToId: '1', text: 'Ｒｕｓｔ’s borrow checker' }),
  makePost({
    id: '0',
    repost: { id: '6', by: makeAuthor(), createdAt: 0 },
    text: '明日は東京へ #rust',
  }),
];

test.each([
  [{ hideMedia: true }, '6541'],
  [{ hideLinks: true }, '65321'],
  [{ hideReplies: true, hideReposts: true }, '4321'],
  [{ oldestFirst: true }, '123456'],
  [{ mutedWords: ['rust'] }, '4321'],
  [{ mutedWords: ['#rust', 'a paris'] }, '5421'],
  [{ mutedWords: ['東京'] }, '54321'],
])('the filter %j leaves the posts %s', async (filter, ids) => {
  expect((await rowsOf(POSTS, filter)).join('')).toBe(ids);
});

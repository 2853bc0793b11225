import fc from 'fast-check';
import { MOST_KEPT, readListing, recentSubjects } from '@/db/discussion/listings';
import { heldPosts } from '@/db/posts';
import { MINUTE } from '@/lib/time';
import { accountOnNetwork, failureFrom } from '@/test/support/onNetwork';
import { PAGE_SIZE } from './listings';
import { runSearch } from './search';

const x = accountOnNetwork();
const search = (text, direction = 'newer') => runSearch(x.account, { text, direction });
const saved = () =>
  x.account.db.read((reader) => readListing(reader, { kind: 'search', subject: '#kiln' }));
function addResults(count) {
  const added = x.network.addPosts(count, (n) => ({ text: `#kiln ${n}` }));
  x.time += MINUTE;
  return added.map((post) => post.id).reverse();
}
async function readToEnd() {
  while ((await saved()).cursor) await search('#kiln', 'older');
  return (await saved()).posts.map((post) => post.id);
}

test('searching again and paging read no post twice', async () => {
  const first = addResults(PAGE_SIZE + 5);
  await search('#kiln');
  const later = addResults(3);
  await search('#kiln');
  expect(await readToEnd()).toEqual([...later, ...first]);
  expect(x.network.calls().flatMap((call) => call.returned.posts)).toHaveLength(PAGE_SIZE + 8);
});

test('more new results than a page leave no hidden hole', async () => {
  const first = addResults(3);
  await search('#kiln');
  const later = addResults(PAGE_SIZE + 5);
  await search('#kiln');
  expect((await saved()).posts.map((post) => post.id)).toEqual(later.slice(0, PAGE_SIZE));
  expect(await readToEnd()).toEqual([...later, ...first]);
});

test('only the latest searches are kept', async () => {
  addResults(1);
  await search('#kiln');
  for (let n = 0; n < MOST_KEPT.search; n++) {
    x.time++;
    await search(`word${n}`);
  }
  const { db } = x.account;
  expect(await db.read((reader) => recentSubjects(reader, 'search'))).not.toContain('#kiln');
  expect(await db.read((reader) => heldPosts(reader, 'search:#kiln'))).toEqual([]);
});

test('a search that is too long is refused before any call', async () => {
  expect(await failureFrom(search('word '.repeat(100)))).toEqual({ kind: 'searchTooLong' });
  expect(x.network.calls()).toEqual([]);
});

test('nothing that can be typed makes a query that the network refuses', async () => {
  const unit = fc.constantFrom(
    ...'"“()-#@$:\\[  ',
    'OR ',
    'and',
    'tea',
    '東',
    '🦀',
    'from:',
    'has:links',
  );
  const property = fc.asyncProperty(fc.string({ unit }), async (text) => {
    expect([null, { kind: 'searchHasNoWords' }]).toContainEqual(await failureFrom(search(text)));
  });
  await fc.assert(property, { seed: 3, numRuns: 150 });
});

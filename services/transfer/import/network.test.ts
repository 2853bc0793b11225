import { listCollections } from '@/db/collections/read';
import { MINUTE } from '@/lib/time';
import { importIdOf } from '@/lib/transfer/imports';
import { collect, diaryTexts } from '@/test/support/collections';
import { accountOnNetwork, failureFrom } from '@/test/support/onNetwork';
import { incoming } from '@/test/support/transfer';
import { archivedLike, pack, xArchive } from '@/test/support/zips';
import { addByHand, removePost, restorePost } from '../../collections/membership';
import { deleteCollection } from '../../collections/remove';
import { readPage } from '../../diary/pages';
import { refreshAll } from '../../refresh/refresh';
import { importBookmarks } from './bookmarks';
import { keepLinkedPost } from './link';
import { importXArchive } from './xArchive';

const x = accountOnNetwork();

const newestPosts = async () =>
  (await readPage(x.account, { filter: { kind: 'all' }, query: '' }, null)).entries.map(
    ({ post }) => post,
  );

describe('bookmarks', () => {
  beforeEach(() =>
    x.network
      .addPosts(230, (index) => ({ text: `Post ${index}` }))
      .forEach((post) => x.network.addBookmark(post)),
  );

  test('no more are read than was agreed, and a second import adds only the rest', async () => {
    expect((await importBookmarks(x.account, 100)).tally).toEqual({ entries: 100 });
    expect(x.network.calls('bookmarks')).toHaveLength(1);
    expect((await newestPosts()).slice(0, 2)).toMatchObject([
      { text: 'Post 230' },
      { text: 'Post 229' },
    ]);

    expect((await importBookmarks(x.account, null)).tally).toEqual({ entries: 130, known: 100 });
    expect(await x.account.db.read(listCollections)).toMatchObject([
      { name: 'X bookmarks', posts: 230 },
    ]);
  });

  test('pages that were paid for stay when the credit runs out', async () => {
    x.network.fail('bookmarks', {
      problem: 'noCredit',
      when: (call) => 'pagination_token' in call.query,
    });
    expect(await importBookmarks(x.account, null)).toMatchObject({
      outcome: { kind: 'noCredit' },
      tally: { entries: 100 },
    });
    expect(await x.account.db.read(listCollections)).toMatchObject([{ posts: 100 }]);
  });

  test('undoing an import takes what it brought, and spares what was added by hand', async () => {
    const { account } = x;
    const collectionId = importIdOf('bookmarks', x.me);
    const { id: postId } = x.network.addPost({ text: 'kiln' });
    const topic = await collect(account, ['kiln']);
    await refreshAll(account);
    await deleteCollection(account, { id: topic, withGathered: false });

    // The second import writes over tombstones, so its items lack the automatic stamp.
    for (let round = 0; round < 2; round++) {
      x.time += MINUTE;
      expect((await importBookmarks(account, 10)).tally).toEqual({ entries: 10 });
      const returned = { collectionId, postId: (await newestPosts())[0].id };
      await removePost(account, returned);
      await restorePost(account, returned);
      await addByHand(account, { collectionId, postId });
      const filter = { kind: 'collection', id: collectionId };
      const { entries } = await readPage(account, { filter, query: '' });
      expect(entries.filter((entry) => !entry.imported)).toMatchObject([{ postId }]);

      await deleteCollection(account, { id: collectionId, withGathered: true });
      expect(await diaryTexts(account)).toEqual(['kiln']);
    }
  });

  test('without access, nothing is called and no collection is made', async () => {
    const account = await x.open(undefined, { scopes: [] });
    expect((await importBookmarks(account, 100)).outcome).toEqual({ kind: 'missingScope' });
    expect([x.network.calls(), await account.db.read(listCollections)]).toEqual([[], []]);
  });
});

describe('a pasted link', () => {
  test('is kept however it was copied, and its post is paid for once', async () => {
    const { id } = x.network.addPost({ author: 'ada', text: 'Stoneware, always' });
    const links = [
      `https://x.com/ada/status/${id}`,
      `https://twitter.com/ada/status/${id}?s=20&t=Ab_cD`,
      `https://mobile.twitter.com/ada/status/${id}/photo/1`,
      `  X.com/Ada/status/${id}/\n`,
      `Look: https://www.x.com/i/web/status/${id}#m (https://x.com/ada/status/${id})`,
    ];
    for (const [index, link] of links.entries())
      expect(await keepLinkedPost(x.account, link)).toEqual({ postId: id, added: index === 0 });
    expect(x.network.calls()).toHaveLength(1);
    expect(await newestPosts()).toMatchObject([{ text: 'Stoneware, always' }]);
  });

  test('gives an imported like its author', async () => {
    const { id } = x.network.addPost({ author: 'ada', text: 'Stoneware, always' });
    const file = incoming(pack(xArchive({ likes: [archivedLike(id, 'Stoneware, always')] })));
    await importXArchive(x.account, { file, sources: ['likes'] });
    await keepLinkedPost(x.account, `x.com/i/status/${id}`);
    expect(await newestPosts()).toMatchObject([{ author: { handle: 'ada' } }]);
  });

  test.each([
    ['https://x.com/ada', 'notPostLink'],
    ['https://notx.com/ada/status/1', 'notPostLink'],
    ['https://x.com/a/status/1https://x.com/b/status/2', 'severalLinks'],
    ['https://x.com/ada/status/1', 'postDeleted'],
  ])('%s is refused as %s', async (link, kind) => {
    expect(await failureFrom(keepLinkedPost(x.account, link))).toEqual({ kind });
  });
});

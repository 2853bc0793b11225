import { DAY } from '@/lib/time';
import { purge } from '@/server/sync/purge';
import { startBackend } from '@/test/support/backend';
import { collect, textsIn } from '@/test/support/collections';
import { accountOnNetwork } from '@/test/support/onNetwork';
import { deleteEntry } from '../diary/archive';
import { refreshAll } from '../refresh/refresh';
import { syncNow } from '../sync/sync';
import { addByHand, removePost } from './membership';

const x = accountOnNetwork();
let backend, phone, tablet;

beforeEach(async () => {
  backend = await startBackend({ now: () => x.time });
  [phone, tablet] = [x.account, await x.open()];
});
afterEach(() => backend.close());

/** Each device refreshes and syncs, twice over, and then they show the collection. */
async function settle(id) {
  for (const device of [phone, tablet, phone, tablet]) {
    device.session.callBackend = (await backend.openSession(x.me)).callBackend;
    await refreshAll(device, { unattended: true });
    await syncNow(device);
  }
  return [await textsIn(phone, id), await textsIn(tablet, id)];
}

test('Case (Sync): a removed post stays out through refreshes, edits and 31 days, until added by hand', async () => {
  const post = x.network.addPost({ author: 'ada', text: 'kiln clay glaze' });
  const id = await collect(phone, ['kiln']);
  const onBoth = [['kiln clay glaze'], ['kiln clay glaze']];
  expect(await settle(id)).toEqual(onBoth);

  await removePost(phone, { collectionId: id, postId: post.id });
  await collect(tablet, ['clay'], { id });
  expect(await settle(id)).toEqual([[], []]);

  x.time += 31 * DAY;
  await purge(backend);
  await settle(id);
  expect(await tablet.connection.query('select id from collection_items', [])).toEqual([]);
  x.network.addPost({ author: 'bo', repost: post });
  await collect(tablet, ['glaze'], { id });
  expect(await settle(id)).toEqual([[], []]);

  await addByHand(tablet, { collectionId: id, postId: post.id });
  expect(await settle(id)).toEqual(onBoth);
});

test('an entry deleted on one device is neither shown nor counted where another gathered it meanwhile', async () => {
  const post = x.network.addPost({ author: 'ada', text: 'kiln clay' });
  await settle(await collect(phone, ['kiln']));
  await deleteEntry(phone, post.id);
  const id = await collect(tablet, ['clay']);
  expect(await textsIn(tablet, id)).toEqual(['kiln clay']);
  expect(await settle(id)).toEqual([[], []]);
});

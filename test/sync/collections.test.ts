import { updateRun } from '@/db/collections/runs';
import { collectionRuns } from '@/db/schema/collections';
import { countUnsent } from '@/db/sync/unsent';
import { DAY } from '@/lib/time';
import { gather } from '@/services/collections/gather';
import { matchTimeline } from '@/services/collections/matchTimeline';
import { addByHand, removePost } from '@/services/collections/membership';
import { deleteCollection } from '@/services/collections/remove';
import { deleteEntry } from '@/services/diary/archive';
import { collect, textsIn } from '../support/collections';
import { makePost } from '../support/posts';
import { diaryOf, keep, rowsOf, sync, syncWorldForEachTest } from '../support/sync';

const test = syncWorldForEachTest();

/** What a refresh does when it meets the post. */
const match = (device, collectionId, post) =>
  device.db.write((tx) => gather(tx, device, [{ collectionId, post, terms: ['#kiln'] }]));

async function shareCollection({ world, phone, tablet }) {
  const collectionId = await collect(phone, ['#kiln']);
  await sync(phone, tablet);
  const post = makePost({ text: 'Firing #kiln', createdAt: world.now() });
  return { collectionId, post, membership: { collectionId, postId: post.id } };
}

test('memberships added on two devices both stand', async ({ phone, tablet }) => {
  const { id: postId } = await keep(phone, 'Kiln');
  const ids = [await collect(phone, ['glaze']), await collect(phone, ['wheel'])];
  await sync(phone, tablet);
  await addByHand(phone, { collectionId: ids[0], postId });
  await addByHand(tablet, { collectionId: ids[1], postId });
  await sync(phone, tablet, phone);
  expect([await textsIn(tablet, ids[0]), await textsIn(phone, ids[1])]).toEqual([
    ['Kiln'],
    ['Kiln'],
  ]);
});

test('deleting a collection deletes no entry elsewhere', async ({ world, phone, tablet }) => {
  const { collectionId, post } = await shareCollection({ world, phone, tablet });
  await match(phone, collectionId, post);
  await deleteCollection(phone, { id: collectionId, withGathered: false });
  await sync(phone, tablet);
  expect(await rowsOf(tablet, 'collection')).toMatchObject([{ deleted: true }]);
  expect(await diaryOf(tablet)).toEqual({ 'Firing #kiln': [] });
});

test('run state stays on its device', async ({ world, phone, tablet }) => {
  const { collectionId } = await shareCollection({ world, phone, tablet });
  await matchTimeline(phone);
  await phone.db.write((tx) => updateRun(tx, collectionId, { lastRunAt: 42 }));
  expect(await phone.db.read(countUnsent)).toBe(0);
  await sync(phone, tablet);
  const runsOn = (device) => device.db.read((reader) => reader.select().from(collectionRuns));
  expect([await runsOn(phone), await runsOn(tablet)]).toMatchObject([[{ lastRunAt: 42 }], []]);
});

test('a delete beats a later automatic match on another device', async ({
  world,
  phone,
  tablet,
}) => {
  const { collectionId, post } = await shareCollection({ world, phone, tablet });
  await match(phone, collectionId, post);
  await deleteEntry(phone, post.id);
  await world.pass(DAY);
  await match(tablet, collectionId, post);
  await sync(tablet, phone, tablet);
  expect([await diaryOf(phone), await diaryOf(tablet)]).toEqual([{}, {}]);
});

test('Case (Sync): a removed post stays out through refreshes, new terms and 31 days, until added by hand', async ({
  world,
  phone,
  tablet,
}) => {
  const { collectionId, post, membership } = await shareCollection({ world, phone, tablet });
  async function refreshBoth() {
    for (const device of [tablet, phone]) await match(device, collectionId, post);
    await sync(phone, tablet, phone);
    return [await textsIn(phone, collectionId), await textsIn(tablet, collectionId)].flat();
  }
  await match(phone, collectionId, post);
  await removePost(phone, membership);
  expect(await refreshBoth()).toEqual([]);
  await collect(tablet, ['#kiln', 'firing'], { id: collectionId });
  expect(await refreshBoth()).toEqual([]);

  await world.pass(31 * DAY);
  await sync(phone, tablet);
  expect(await rowsOf(tablet, 'item')).toEqual([]);
  await collect(tablet, ['#kiln'], { id: collectionId });
  expect(await refreshBoth()).toEqual([]);

  await addByHand(tablet, membership);
  expect(await refreshBoth()).toEqual(['Firing #kiln', 'Firing #kiln']);
});

import { findCollection, findItems } from '@/db/collections/read';
import { putCollections, putItems } from '@/db/collections/write';
import type { Transaction } from '@/db/database';
import { entriesOf } from '@/db/diary/read';
import { putEntries } from '@/db/diary/write';
import type { Collection, CollectionItem } from '@/db/schema/collections';
import type { Entry } from '@/db/schema/diary';
import { BLANK_SETTINGS } from '@/lib/collections/rules';
import { planPictures } from '@/lib/diary/snapshot';
import type { Post } from '@/lib/post/types';
import { membershipIdOf, userStamp } from '@/lib/records';
import { sumOf, type Tally } from '@/lib/transfer/types';
import { newItem } from '../../collections/gather';
import type { AccountContext } from '../../context';
import { newEntry } from '../../diary/newEntry';

export interface Arrival {
  post: Post;
  /** Its place in the diary and in the collection. */
  at: number;
}

export interface Destination extends Pick<Collection, 'id' | 'name'> {
  copyAvatars: boolean;
}

const newCollection = (
  context: AccountContext,
  { id, name }: Destination,
  gone?: Collection,
): Collection => ({
  ...BLANK_SETTINGS,
  id,
  name,
  type: 'manual',
  state: 'active',
  ...userStamp(context, gone),
  createdAt: userStamp(context, gone).updatedAt,
  deleted: false,
  seq: gone?.seq ?? null,
  extra: null,
});

function entryFor(context: AccountContext, { post, at }: Arrival, copyAvatars: boolean): Entry {
  const pictures = planPictures(post, 'full', context.newId).filter(
    ({ url }) => copyAvatars || url !== post.author.avatarUrl,
  );
  return { ...newEntry(context, post, 'gathered'), archivedAt: at, pictures };
}

/**
 * Adds imported posts to their collection. They count as gathered, so they replace nothing on any
 * device, and deleting the collection can take them along. What the user has taken out of the
 * collection stays out, until the collection itself is deleted.
 */
export async function addPosts(
  tx: Transaction,
  context: AccountContext,
  destination: Destination,
  arrivals: readonly Arrival[],
) {
  const collectionId = destination.id;
  const before = await findCollection(tx, collectionId);
  const collection =
    before?.deleted === false ? before : newCollection(context, destination, before);
  if (collection !== before && arrivals.length > 0) await putCollections(tx, [collection]);

  const postIds = arrivals.map(({ post }) => post.firstId);
  const byPost = <Row extends { postId: string }>(rows: Row[]) =>
    new Map(rows.map((row) => [row.postId, row]));
  const oldEntries = byPost(await entriesOf(tx, postIds));
  const oldItems = byPost(
    await findItems(
      tx,
      postIds.map((id) => membershipIdOf(collectionId, id)),
    ),
  );
  const over = (gone?: Entry | CollectionItem) =>
    gone && { ...userStamp(context, gone), seq: gone.seq };

  const entries: Entry[] = [];
  const items = new Map<string, CollectionItem>();
  const tallies = arrivals.map(({ post, at }): Tally => {
    const entry = oldEntries.get(post.firstId);
    const item = items.get(post.firstId) ?? oldItems.get(post.firstId);
    if (item && !item.deleted) return { known: 1 };
    if (item && item.updatedAt > collection.createdAt) return { removed: 1 };
    items.set(post.firstId, {
      ...newItem(context, { collectionId, post, terms: [] }, at),
      ...over(item),
    });
    if (entry && !entry.deleted) return { filed: 1 };
    entries.push({ ...entryFor(context, { post, at }, destination.copyAvatars), ...over(entry) });
    return { entries: 1 };
  });
  await putEntries(tx, entries);
  await putItems(tx, [...items.values()]);
  return { entries, tally: sumOf(...tallies) };
}

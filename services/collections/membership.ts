import { findItems } from '@/db/collections/read';
import { putItems } from '@/db/collections/write';
import { membershipIdOf, revised, userStamp } from '@/lib/records';
import type { AccountContext } from '../context';

export interface Membership {
  collectionId: string;
  /** The `firstId` of a post in the diary. */
  postId: string;
}

export const addByHand = (context: AccountContext, { collectionId, postId }: Membership) =>
  context.db.write(async (tx) => {
    const id = membershipIdOf(collectionId, postId);
    const [previous] = await findItems(tx, [id]);
    if (previous?.deleted === false) return;
    const item = previous ?? { id, collectionId, postId, seq: null, extra: null };
    const added = { matchedTerms: [], addedAt: context.now(), deleted: false };
    await putItems(tx, [{ ...item, ...added, ...userStamp(context, previous) }]);
  });

const setRemoved =
  (deleted: boolean) =>
  (context: AccountContext, { collectionId, postId }: Membership) =>
    context.db.write(async (tx) => {
      const [item] = await findItems(tx, [membershipIdOf(collectionId, postId)]);
      if (item) await putItems(tx, [revised(context, item, { deleted })]);
    });

/** The post stays in the diary, and no run brings it back to this collection. */
export const removePost = setRemoved(true);

/** Undoes `removePost`: the post returns to its place, with the terms that it matched. */
export const restorePost = setRemoved(false);

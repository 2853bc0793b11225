import { findItems } from '@/db/collections/read';
import { putItems } from '@/db/collections/write';
import type { Transaction } from '@/db/database';
import { entriesOf } from '@/db/diary/read';
import { putEntries } from '@/db/diary/write';
import type { CollectionItem } from '@/db/schema/collections';
import type { Entry } from '@/db/schema/diary';
import type { Post } from '@/lib/post/types';
import { automaticStamp, membershipIdOf } from '@/lib/records';
import { DAY } from '@/lib/time';
import type { AccountContext } from '../context';
import { newEntry } from '../diary/newEntry';

/** Shorter than a tombstone's 30 days, so that a post stops matching before its removal is forgotten. */
const OLDEST_MATCH_MS = 21 * DAY;

export interface Find {
  collectionId: string;
  post: Post;
  terms: string[];
}

const itemIdOf = ({ collectionId, post }: Find) => membershipIdOf(collectionId, post.firstId);

export const newItem = (context: AccountContext, find: Find, addedAt: number): CollectionItem => ({
  id: itemIdOf(find),
  collectionId: find.collectionId,
  postId: find.post.firstId,
  matchedTerms: find.terms,
  addedAt,
  ...automaticStamp(context),
  deleted: false,
  seq: null,
  extra: null,
});

/**
 * Gives each match an entry and an item, once. It only ever creates: what the user removed stays
 * out, and matches that are too old, or were deleted from the diary, come back as `passedOver`.
 */
export async function gather(
  tx: Transaction,
  context: AccountContext,
  finds: readonly Find[],
  { anyAge = false, at = context.now() } = {},
) {
  const added: CollectionItem[] = [];
  const passedOver: Post[] = [];
  if (finds.length === 0) return { added, passedOver };

  const known = new Set((await findItems(tx, finds.map(itemIdOf))).map((item) => item.id));
  const existing = await entriesOf(
    tx,
    finds.map((find) => find.post.firstId),
  );
  const entries = new Map(existing.map((entry) => [entry.postId, entry]));
  const created = new Map<string, Entry>();

  for (const find of finds) {
    const { post } = find;
    if (known.has(itemIdOf(find))) continue;
    known.add(itemIdOf(find));
    const entry = entries.get(post.firstId) ?? created.get(post.firstId);
    if (entry?.deleted || (!anyAge && post.createdAt < at - OLDEST_MATCH_MS)) {
      passedOver.push(post);
      continue;
    }
    // One time for the whole run, so that the diary lists its posts newest first.
    if (!entry)
      created.set(post.firstId, { ...newEntry(context, post, 'gathered'), archivedAt: at });
    added.push(newItem(context, find, at));
  }
  await putEntries(tx, [...created.values()]);
  await putItems(tx, added);
  return { added, passedOver };
}

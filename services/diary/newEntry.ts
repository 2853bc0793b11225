import type { Entry } from '@/db/schema/diary';
import { planPictures } from '@/lib/diary/snapshot';
import type { Post } from '@/lib/post/types';
import { automaticStamp, entryIdOf, userStamp, type Writer } from '@/lib/records';

type Keeper = Writer & { newId: () => string };

/**
 * A post's first entry. One `kept` by hand has the user's stamp and full-size pictures; one that a
 * collection `gathered` has the automatic stamp and small ones.
 */
export function newEntry(writer: Keeper, post: Post, how: 'kept' | 'gathered'): Entry {
  const now = writer.now();
  const kept = how === 'kept';
  return {
    id: entryIdOf(post.firstId),
    postId: post.firstId,
    archivedAt: now,
    keptAt: kept ? now : null,
    heldUntil: null,
    ...(kept ? userStamp(writer) : automaticStamp(writer)),
    deleted: false,
    seq: null,
    extra: null,
    pictures: planPictures(post, kept ? 'full' : 'small', writer.newId),
    postSnapshot: { ...post, repost: null },
  };
}

/** The next version of an entry that the user swiped or wrote in. Its snapshot stays frozen. */
export const keptByHand = (writer: Keeper, entry: Entry): Entry => ({
  ...entry,
  ...userStamp(writer, entry),
  deleted: false,
  keptAt: entry.keptAt ?? writer.now(),
  heldUntil: null,
  pictures: planPictures(entry.postSnapshot, 'full', writer.newId, entry.pictures),
});

import { forgetPost } from '@/db/timeline/write';
import { changeReactions } from '@/db/reactions';
import { FailureError } from '@/lib/failure';
import type { Post } from '@/lib/post/types';
import type { AccountContext } from '../context';
import { withdrawPost } from '../network/publish';

/** Hides the post at once, and brings it back if the network refuses. A diary snapshot stays. */
export async function deleteOwnPost(context: AccountContext, post: Pick<Post, 'id' | 'firstId'>) {
  if (!context.online.get()) throw new FailureError({ kind: 'offline' });
  const mark = (deletedAt: number | null) =>
    context.db.write((tx) => changeReactions(tx, post.firstId, (now) => ({ ...now, deletedAt })));

  await mark(context.now());
  try {
    await withdrawPost(context, post.id);
  } catch (error) {
    await mark(null);
    throw error;
  }
  await context.db.write((tx) => forgetPost(tx, post.id));
}

import { changeReactions } from '@/db/reactions';
import { FailureError } from '@/lib/failure';
import type { Post } from '@/lib/post/types';
import { hasReacted, restored, toggled, type ReactionKind, type Reactions } from '@/lib/reactions';
import { perAccount, type AccountContext } from '../context';
import { setLiked, setReposted } from '../network/reactions';

export interface Toggle {
  post: Pick<Post, 'id' | 'firstId'>;
  kind: ReactionKind;
}

const TELL_NETWORK = { like: setLiked, repost: setReposted };

/** For each reaction with a call under way, what the user last asked for. */
const wishesOf = perAccount(() => new Map<string, Reactions>());

/**
 * Shows the change at once, and takes it back if the network refuses. Taps made during a call are
 * settled after it by at most one more, so the network ends on the last of them.
 */
export async function toggleReaction(context: AccountContext, { post, kind }: Toggle) {
  if (!context.online.get()) throw new FailureError({ kind: 'offline' });
  const change = (edit: (current: Reactions) => Reactions) =>
    context.db.write((tx) => changeReactions(tx, post.firstId, edit));

  const { before, after } = await change((current) => toggled(current, kind, context.now()));
  const wishes = wishesOf(context);
  const key = `${kind}:${post.firstId}`;
  const underWay = wishes.has(key);
  wishes.set(key, after);
  if (underWay) return;

  let confirmed = before;
  let wish: Reactions = after;
  try {
    while (hasReacted(wish, kind) !== hasReacted(confirmed, kind)) {
      await TELL_NETWORK[kind](context, post.id, hasReacted(wish, kind));
      confirmed = wish;
      wish = wishes.get(key) ?? wish;
    }
    wishes.delete(key);
  } catch (error) {
    await change((current) => restored(current, confirmed, kind)).finally(() => wishes.delete(key));
    throw error;
  }
}

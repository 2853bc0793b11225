import type { Transaction } from '@/db/database';
import { changeReactions, unconfirmedReactions, unhideDeleted } from '@/db/reactions';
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

const forget = (tx: Transaction, key: string) =>
  unconfirmedReactions.update(tx, { [key]: undefined });

/**
 * Shows the change at once, and takes it back if the network refuses. Taps made during a call are
 * settled after it by at most one more, so the network ends on the last of them.
 */
export async function toggleReaction(context: AccountContext, { post, kind }: Toggle) {
  if (!context.online.get()) throw new FailureError({ kind: 'offline' });
  const { db } = context;
  const postId = post.firstId;
  const key = `${kind}:${postId}`;
  const { before, after } = await db.write(async (tx) => {
    const change = await changeReactions(tx, postId, (current) =>
      toggled(current, kind, context.now()),
    );
    const earlier = await unconfirmedReactions.read(tx);
    await unconfirmedReactions.write(tx, {
      [key]: { postId, kind, before: change.before },
      ...earlier,
    });
    return change;
  });

  const wishes = wishesOf(context);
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
    await db
      .write(async (tx) => {
        await changeReactions(tx, postId, (current) => restored(current, confirmed, kind));
        await forget(tx, key);
      })
      .finally(() => wishes.delete(key));
    throw error;
  }
  await db.write((tx) => forget(tx, key));
}

/** For launch: takes back what was shown at once and then cut short by a crash. */
export const recoverReactions = (context: AccountContext) =>
  context.db.write(async (tx) => {
    await unhideDeleted(tx);
    const unconfirmed = Object.entries(await unconfirmedReactions.read(tx));
    for (const [key, { postId, kind, before }] of unconfirmed) {
      if (wishesOf(context).has(key)) continue;
      await changeReactions(tx, postId, (current) => restored(current, before, kind));
      await forget(tx, key);
    }
  });

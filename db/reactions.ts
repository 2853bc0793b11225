import { eq, isNotNull } from 'drizzle-orm';
import { NO_REACTIONS, type ReactionKind, type Reactions } from '@/lib/reactions';
import type { Reader, Transaction } from './database';
import { reactions } from './schema/reactions';
import { storedValue } from './values';

/** Reactions that show before the network has answered, each with the state that it would go back to. */
export const unconfirmedReactions = storedValue<
  Record<string, { postId: string; kind: ReactionKind; before: Reactions }>
>('reactions.unconfirmed', {});

async function reactionsTo(reader: Reader, postId: string): Promise<Reactions> {
  const [row] = await reader.select().from(reactions).where(eq(reactions.postId, postId));
  return row ?? NO_REACTIONS;
}

export async function changeReactions(
  tx: Transaction,
  postId: string,
  change: (current: Reactions) => Reactions,
) {
  const before = await reactionsTo(tx, postId);
  const after = { ...change(before), postId };
  await tx
    .insert(reactions)
    .values(after)
    .onConflictDoUpdate({ target: reactions.postId, set: after });
  tx.announce('marks', [postId]);
  return { before, after };
}

/** For launch. A post whose deletion a crash cut short may still be on the network, so it must show. */
export async function unhideDeleted(tx: Transaction) {
  const shown = await tx
    .update(reactions)
    .set({ deletedAt: null })
    .where(isNotNull(reactions.deletedAt))
    .returning({ postId: reactions.postId });
  tx.announce(
    'marks',
    shown.map(({ postId }) => postId),
  );
}

import type { Transaction } from './database';
import { clearMessages } from './messages/write';
import { postHolds, posts } from './schema/posts';

/** Removes what was read from the network. What the user kept or wrote stays. */
export async function clearCaches(tx: Transaction): Promise<void> {
  await clearMessages(tx);
  await tx.delete(postHolds);
  await tx.delete(posts);
}

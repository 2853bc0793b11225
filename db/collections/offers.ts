import { eq } from 'drizzle-orm';
import type { Post } from '@/lib/post/types';
import { insertMany } from '../bulk';
import type { Transaction } from '../database';
import { collectionOffers } from '../schema/collections';

export async function addOffers(tx: Transaction, collectionId: string, posts: readonly Post[]) {
  const rows = posts.map((post) => ({ collectionId, postId: post.firstId, versionId: post.id }));
  await insertMany(tx, collectionOffers, rows);
  tx.announce('collection');
}

/** Withdraws a collection's offers and returns them. */
export function takeOffers(tx: Transaction, collectionId: string) {
  tx.announce('collection');
  return tx
    .delete(collectionOffers)
    .where(eq(collectionOffers.collectionId, collectionId))
    .returning();
}

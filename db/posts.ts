import { and, desc, eq, inArray, notExists } from 'drizzle-orm';
import { listedId } from '@/lib/post/facts';
import type { Post } from '@/lib/post/types';
import { insertMany, isAmong } from './bulk';
import type { Reader, Transaction } from './database';
import { postHolds, posts } from './schema/posts';

/** Posts that no list holds, such as search results, are kept up to this many. */
const MOST_LOOSE_POSTS = 2000;

/** Caches posts. A `holder`, such as `profile:12`, keeps them until it releases them. */
export async function cachePosts(tx: Transaction, list: readonly Post[], holder?: string) {
  const rows = list.map((post) => ({
    listedId: listedId(post),
    postId: post.id,
    authorId: post.author.id,
    conversationId: post.conversationId,
    fetchedAt: post.fetchedAt,
    post,
  }));
  await insertMany(tx, posts, rows, ['fetchedAt', 'post']);
  if (holder)
    await insertMany(
      tx,
      postHolds,
      rows.map((row) => ({ holder, listedId: row.listedId })),
    );
  tx.announce('post', list.map(listedId));
}

/** Releases the given posts, or all that the holder has. */
export async function releasePosts(tx: Transaction, holder: string, listedIds?: readonly string[]) {
  await tx
    .delete(postHolds)
    .where(and(eq(postHolds.holder, holder), listedIds && isAmong(postHolds.listedId, listedIds)));
}

export async function heldPosts(reader: Reader, holder: string): Promise<Post[]> {
  const rows = await reader
    .select({ post: posts.post })
    .from(postHolds)
    .innerJoin(posts, eq(posts.listedId, postHolds.listedId))
    .where(eq(postHolds.holder, holder));
  return rows.map((row) => row.post);
}

/** Posts as they were listed, by listed id. */
export async function listedPosts(reader: Reader, listedIds: readonly string[]) {
  const rows = await reader
    .select({ post: posts.post })
    .from(posts)
    .where(isAmong(posts.listedId, listedIds));
  return new Map(rows.map(({ post }) => [listedId(post), post]));
}

/** The freshest copy of a post itself, even where only a repost of it was cached. */
export async function findPost(reader: Reader, id: string): Promise<Post | null> {
  const [row] = await reader
    .select({ post: posts.post })
    .from(posts)
    .where(eq(posts.postId, id))
    .orderBy(desc(posts.fetchedAt))
    .limit(1);
  return row ? { ...row.post, repost: null } : null;
}

export async function pruneLoosePosts(tx: Transaction) {
  const stale = tx
    .select({ id: posts.listedId })
    .from(posts)
    .where(notExists(tx.select().from(postHolds).where(eq(postHolds.listedId, posts.listedId))))
    .orderBy(desc(posts.fetchedAt))
    .limit(MOST_LOOSE_POSTS)
    .offset(MOST_LOOSE_POSTS);
  await tx.delete(posts).where(inArray(posts.listedId, stale));
}

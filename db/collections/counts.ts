import { and, count, eq, sql } from 'drizzle-orm';
import { isAmong } from '../bulk';
import type { Transaction } from '../database';
import { collectionCounts, collectionItems } from '../schema/collections';
import { entries } from '../schema/diary';

const countAmong = (tx: Transaction, postIds: readonly string[]) =>
  tx
    .select({ id: collectionItems.collectionId, posts: count() })
    .from(collectionItems)
    // Most posts are in no collection, so their entries need not be read.
    .crossJoin(entries)
    .where(
      and(
        isAmong(collectionItems.postId, postIds),
        eq(entries.postId, collectionItems.postId),
        // Written so that SQLite cannot prefer an index that starts with `deleted`.
        sql`not ${collectionItems.deleted} and not ${entries.deleted}`,
      ),
    )
    .groupBy(sql`+${collectionItems.collectionId}`);

/**
 * Runs a write to these posts' entries or items, and moves the collections' counts to match.
 * Both matter: sync can bring an item before its entry, or delete an entry and not its item.
 * `allNew` says that none of the rows is there yet, so that nothing was counted before.
 */
export async function keepingCounts(
  tx: Transaction,
  postIds: readonly string[],
  write: () => PromiseLike<unknown>,
  { allNew = false } = {},
): Promise<void> {
  const before = allNew ? [] : await countAmong(tx, postIds);
  const changes = new Map(before.map(({ id, posts }) => [id, -posts]));
  await write();
  for (const { id, posts } of await countAmong(tx, postIds))
    changes.set(id, (changes.get(id) ?? 0) + posts);

  const moved = [...changes].filter(([, change]) => change !== 0);
  if (moved.length === 0) return;
  await tx
    .insert(collectionCounts)
    .select(
      sql`select value ->> 0, value ->> 1 from json_each(${JSON.stringify(moved)}) where true`,
    )
    .onConflictDoUpdate({
      target: collectionCounts.collectionId,
      set: { posts: sql`${collectionCounts.posts} + excluded.posts` },
    });
  tx.announce('collection');
}

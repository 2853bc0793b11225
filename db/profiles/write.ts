import { and, desc, eq, ne } from 'drizzle-orm';
import { endingAt, type Coverage } from '@/lib/insights/coverage';
import { SAMPLE_SIZE } from '@/lib/insights/types';
import { kindOf, listedId } from '@/lib/post/facts';
import type { Post } from '@/lib/post/types';
import type { Transaction } from '../database';
import { cachePosts, releasePosts } from '../posts';
import { profiles } from '../schema/profiles';
import { holderOf, profilePosts } from './read';

/** Counted apart, so that glancing at many profiles never pushes out a sample that was paid for. */
export const MOST_PROFILES = { sampled: 20, glanced: 50 };

/** The network's smallest page is five posts, so completing a sample can bring four too many. */
const MOST_HELD = SAMPLE_SIZE + 4;

/** Sets the given columns. A null `coverage` also lets the account's posts go. */
export async function putProfile(tx: Transaction, row: typeof profiles.$inferInsert) {
  await tx.insert(profiles).values(row).onConflictDoUpdate({ target: profiles.handle, set: row });
  if (row.coverage === null) await releasePosts(tx, holderOf(row.handle));
  if ('profile' in row) tx.announce('profile', [row.handle]);
}

/** Holds a page of posts in place of their earlier versions, and lets the oldest go. */
export async function addProfilePosts(
  tx: Transaction,
  handle: string,
  page: readonly Post[],
  read: Coverage,
) {
  let coverage = read;
  if (page.length > 0) {
    await cachePosts(tx, page, holderOf(handle));
    const held = await profilePosts(tx, handle);
    const latest = new Map<string, string>();
    for (const post of held) {
      const key = `${kindOf(post)}:${post.firstId}`;
      if (!latest.has(key)) latest.set(key, listedId(post));
    }
    const kept = [...latest.values()].slice(0, MOST_HELD);
    const dropped = held.map(listedId).filter((id) => !kept.includes(id));
    await releasePosts(tx, holderOf(handle), dropped);
    if (latest.size > MOST_HELD) coverage = endingAt(read, kept.at(-1) ?? '');
  }
  await tx.update(profiles).set({ coverage, refusal: null }).where(eq(profiles.handle, handle));
  tx.announce('profile', [handle]);
}

/** Forgets the accounts opened longest ago, but never the user's own. */
export async function pruneProfiles(tx: Transaction, ownHandle: string) {
  for (const [kind, most] of Object.entries(MOST_PROFILES)) {
    const rows = await tx
      .select({ handle: profiles.handle })
      .from(profiles)
      .where(and(eq(profiles.sampled, kind === 'sampled'), ne(profiles.handle, ownHandle)))
      .orderBy(desc(profiles.openedAt));
    for (const { handle } of rows.slice(most)) {
      await releasePosts(tx, holderOf(handle));
      await tx.delete(profiles).where(eq(profiles.handle, handle));
      tx.announce('profile', [handle]);
    }
  }
}

/** For when the post cache is emptied: a profile without its posts would pass for a silent one. */
export async function clearProfiles(tx: Transaction) {
  await tx.delete(profiles);
  tx.announce('profile');
}

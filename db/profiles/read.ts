import { count, desc, eq, ne, sql } from 'drizzle-orm';
import { isUnbroken, type Coverage } from '@/lib/insights/coverage';
import { SAMPLE_SIZE, type SavedProfile } from '@/lib/insights/types';
import { listedId } from '@/lib/post/facts';
import { compareIds } from '@/lib/post/ids';
import type { Author } from '@/lib/post/types';
import type { Reader } from '../database';
import { heldPosts } from '../posts';
import { postHolds, posts } from '../schema/posts';
import { profiles } from '../schema/profiles';

const MOST_AUTHORS = 500;

export const holderOf = (handle: string) => `profile:${handle}`;

export async function profileRow(reader: Reader, handle: string) {
  const [row] = await reader.select().from(profiles).where(eq(profiles.handle, handle));
  return row;
}

/** Newest first, including any that lie beyond a gap. */
export async function profilePosts(reader: Reader, handle: string) {
  const held = await heldPosts(reader, holderOf(handle));
  return held.sort((a, b) => compareIds(listedId(b), listedId(a)));
}

export async function readProfile(reader: Reader, handle: string): Promise<SavedProfile | null> {
  const row = await profileRow(reader, handle);
  if (!row) return null;
  const { profile, refusal, coverage } = row;
  if (!coverage) return { profile, refusal, posts: null, hasOlder: false };
  const sample = (await profilePosts(reader, handle))
    .filter((post) => isUnbroken(coverage, listedId(post)))
    .slice(0, SAMPLE_SIZE);
  return {
    profile,
    refusal,
    posts: sample,
    hasOlder: coverage.gaps.length > 0 && sample.length < SAMPLE_SIZE,
  };
}

export async function countSample(reader: Reader, handle: string, coverage: Coverage) {
  const held = await reader
    .select({ id: postHolds.listedId })
    .from(postHolds)
    .where(eq(postHolds.holder, holderOf(handle)));
  return held.filter(({ id }) => isUnbroken(coverage, id)).length;
}

/** The accounts that were opened, the latest first. */
export async function recentProfiles(reader: Reader): Promise<Author[]> {
  const rows = await reader
    .select({ profile: profiles.profile })
    .from(profiles)
    .orderBy(desc(profiles.openedAt));
  return rows.flatMap((row) => row.profile ?? []);
}

/** The authors of cached posts, the most frequent first. Counting them reads only an index. */
export async function cachedAuthors(reader: Reader): Promise<Author[]> {
  const frequent = reader
    .select({ latest: sql`max(rowid)`.as('latest'), total: count().as('total') })
    .from(posts)
    .where(ne(posts.authorId, ''))
    .groupBy(posts.authorId)
    .orderBy(desc(count()))
    .limit(MOST_AUTHORS)
    .as('frequent');
  const rows = await reader
    .select({ author: sql<string>`${posts.post} -> 'author'` })
    .from(frequent)
    .innerJoin(posts, eq(sql`${posts}.rowid`, frequent.latest))
    .orderBy(desc(frequent.total));
  return rows.map((row) => JSON.parse(row.author) as Author).filter((author) => author.handle);
}

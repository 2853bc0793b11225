import { and, desc, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { listedId } from '@/lib/post/facts';
import { compareIds } from '@/lib/post/ids';
import type { Post } from '@/lib/post/types';
import { traitsOf } from '@/lib/timeline/filter';
import { FEEDS, type Feed } from '@/lib/timeline/rows';
import { fold } from '@/lib/words/fold';
import { insertMany, isAmong } from '../bulk';
import type { Transaction } from '../database';
import { clearListings } from '../discussion/listings';
import { cachePosts, releasePosts } from '../posts';
import { clearProfiles } from '../profiles/write';
import { postHolds, posts } from '../schema/posts';
import { timelineEntries as timeline, timelineGaps } from '../schema/timeline';
import { feedCursor, NEVER_FETCHED, type IdRange } from './cursor';
import { newestSeen, readingPlace } from './place';
import { entryListedId, feedGaps } from './read';

const MOST_POSTS_IN_FEED = 5000;

async function unlist(tx: Transaction, feed: Feed, which?: SQL) {
  const gone = await tx
    .delete(timeline)
    .where(and(eq(timeline.feed, feed), which))
    .returning({ id: entryListedId });
  await releasePosts(
    tx,
    `feed:${feed}`,
    gone.map((row) => row.id),
  );
  tx.announce('timeline', [feed]);
}

/** Lists the posts that the feed lacks and returns them. An edit takes its earlier version's place. */
export async function addToFeed(tx: Transaction, feed: Feed, fetched: readonly Post[]) {
  const listed = await tx
    .select({ firstId: timeline.postId, version: posts.postId })
    .from(timeline)
    .innerJoin(posts, eq(posts.listedId, entryListedId))
    .where(
      and(
        eq(timeline.feed, feed),
        isAmong(
          timeline.postId,
          fetched.map((post) => post.firstId),
        ),
      ),
    );
  const versions = new Map(listed.map((row) => [row.firstId, row.version]));
  const fresh = new Map<string, Post>();
  for (const post of [...fetched].sort((a, b) => compareIds(listedId(a), listedId(b)))) {
    if (compareIds(post.id, versions.get(post.firstId) ?? '') <= 0) continue;
    versions.set(post.firstId, post.id);
    fresh.set(post.firstId, post);
  }

  const edited = listed.map((row) => row.firstId).filter((id) => fresh.has(id));
  if (edited.length > 0) await unlist(tx, feed, isAmong(timeline.postId, edited));
  const added = [...fresh.values()];
  await cachePosts(tx, added, `feed:${feed}`);
  await insertMany(
    tx,
    timeline,
    added.map((post) => ({
      feed,
      postId: post.firstId,
      position: listedId(post),
      traits: traitsOf(post),
      handle: post.author.handle,
      foldedText: fold(`${post.text} ${post.quoted?.text ?? ''}`),
    })),
  );
  tx.announce('timeline', [feed]);
  return added;
}

export async function openGap(tx: Transaction, feed: Feed, range: IdRange) {
  await tx
    .insert(timelineGaps)
    .values({ feed, ...range })
    .onConflictDoNothing();
}

export async function closeGap(tx: Transaction, feed: Feed, untilId: string) {
  await tx
    .delete(timelineGaps)
    .where(and(eq(timelineGaps.feed, feed), eq(timelineGaps.untilId, untilId)));
}

/** Marks the given posts read in every feed, or with none given, all of one feed. */
export async function markRead(tx: Transaction, feed: Feed, ids?: readonly string[]) {
  const feeds = ids ? [...FEEDS] : [feed];
  await tx
    .update(timeline)
    .set({ isRead: true })
    .where(
      and(
        inArray(timeline.feed, feeds),
        eq(timeline.isRead, false),
        ids && isAmong(timeline.position, ids),
      ),
    );
  tx.announce('unread', feeds);
}

/** Drops the oldest posts past the bound. Scrolling to the end fetches them again. */
export async function pruneFeed(tx: Transaction, feed: Feed) {
  const [lastKept, firstDropped] = await tx
    .select({ id: entryListedId })
    .from(timeline)
    .where(eq(timeline.feed, feed))
    .orderBy(desc(timeline.position))
    .limit(2)
    .offset(MOST_POSTS_IN_FEED - 1);
  if (!lastKept || !firstDropped) return;
  await unlist(tx, feed, lte(timeline.position, firstDropped.id));
  for (const { untilId } of await feedGaps(tx, feed)) {
    if (compareIds(untilId, lastKept.id) <= 0) await closeGap(tx, feed, untilId);
  }
  await feedCursor(feed).update(tx, { oldestId: lastKept.id });
}

/** Drops a deleted post, and its reposts, from every cached list. */
export async function forgetPost(tx: Transaction, postId: string) {
  const gone = await tx
    .delete(posts)
    .where(eq(posts.postId, postId))
    .returning({ id: posts.listedId });
  const ids = gone.map((row) => row.id);
  await tx.delete(postHolds).where(isAmong(postHolds.listedId, ids));
  for (const feed of FEEDS) await unlist(tx, feed, isAmong(timeline.position, ids));
  tx.announce('post', ids);
  tx.announce('profile');
  tx.announce('discussion');
}

/** Empties the feeds and the whole post cache. */
export async function clearTimelines(tx: Transaction) {
  for (const table of [timeline, timelineGaps, postHolds, posts]) await tx.delete(table);
  await clearListings(tx);
  await clearProfiles(tx);
  for (const feed of FEEDS) {
    await feedCursor(feed).write(tx, NEVER_FETCHED);
    await readingPlace(feed).write(tx, null);
    await newestSeen(feed).write(tx, null);
  }
  tx.announce('timeline');
  tx.announce('post');
}

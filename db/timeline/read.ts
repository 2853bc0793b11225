import { and, desc, eq, gt, or, sql } from 'drizzle-orm';
import { compareIds } from '@/lib/post/ids';
import { hiddenTraits, type TimelineFilter } from '@/lib/timeline/filter';
import { arrangeRows, type Feed } from '@/lib/timeline/rows';
import { createMatcher } from '@/lib/words/matcher';
import { tokenize } from '@/lib/words/tokenize';
import type { Reader } from '../database';
import { posts } from '../schema/posts';
import { timelineEntries as timeline, timelineGaps } from '../schema/timeline';
import { feedCursor } from './cursor';

export const entryListedId = sql<string>`cast(${timeline.position} as text)`;

// Long lists leave SQLite as one JSON value, which crosses threads far faster than as many rows.
const parsed = <T>(rows: { json: string }[]) => JSON.parse(rows[0]?.json ?? '[]') as T[];

/** SQLite narrows by substring, so only the few posts that could match are opened and matched. */
async function mutedIds(reader: Reader, feed: Feed, terms: readonly string[]) {
  if (terms.length === 0) return new Set<string>();
  const mayHave = (term: string) =>
    and(...tokenize(term).map(({ word }) => sql`instr(${timeline.foldedText}, ${word})`));
  const candidates = await reader
    .select({ id: posts.listedId, post: posts.post })
    .from(timeline)
    .innerJoin(posts, eq(posts.listedId, entryListedId))
    .where(and(eq(timeline.feed, feed), or(...terms.map(mayHave))));
  const match = createMatcher([{ terms }]);
  const muted = candidates.filter(({ post }) =>
    [post, post.quoted].some((part) => part && match(part).length > 0),
  );
  return new Set(muted.map(({ id }) => id));
}

export async function feedGaps(reader: Reader, feed: Feed) {
  const gaps = await reader.select().from(timelineGaps).where(eq(timelineGaps.feed, feed));
  return gaps.sort((a, b) => compareIds(b.untilId, a.untilId));
}

export async function readFeed(
  reader: Reader,
  { feed, filter }: { feed: Feed; filter: TimelineFilter },
) {
  const stored = parsed<[id: string, handle: string, traits: number]>(
    await reader
      .select({ json: sql<string>`json_group_array(json_array(id, handle, traits))` })
      .from(
        reader
          .select({ id: entryListedId.as('id'), handle: timeline.handle, traits: timeline.traits })
          .from(timeline)
          .where(eq(timeline.feed, feed))
          .orderBy(desc(timeline.position))
          .as('newest_first'),
      ),
  );
  const muted = await mutedIds(reader, feed, filter.mutedWords);
  const hidden = hiddenTraits(filter);
  const shown = stored.filter(([id, , traits]) => !(traits & hidden) && !muted.has(id));
  const gaps = await feedGaps(reader, feed);
  const cursor = await feedCursor(feed).read(reader);
  return {
    rows: arrangeRows(
      shown,
      gaps.map((gap) => gap.untilId),
      filter,
    ),
    hiddenCount: stored.length - shown.length,
    fetched: cursor.fetched,
    hasOlder: cursor.oldestId !== null,
  };
}

export type FeedView = Awaited<ReturnType<typeof readFeed>>;

export async function unreadIds(reader: Reader, feed: Feed) {
  return parsed<string>(
    await reader
      .select({ json: sql<string>`json_group_array(${entryListedId})` })
      .from(timeline)
      .where(and(eq(timeline.feed, feed), eq(timeline.isRead, false))),
  );
}

/** Home posts in the order that they were stored. */
export function arrivalsAfter(reader: Reader, arrival: number, limit: number) {
  return (
    reader
      .select({ arrival: timeline.arrival, post: posts.post })
      .from(timeline)
      .innerJoin(posts, eq(posts.listedId, entryListedId))
      // The plus keeps SQLite on the primary key, which is already in this order.
      .where(and(gt(timeline.arrival, arrival), sql`+${timeline.feed} = 'home'`))
      .orderBy(timeline.arrival)
      .limit(limit)
  );
}

import { dropListing, extendListing, readListing, type ListingKey } from '@/db/discussion/listings';
import { cachePosts } from '@/db/posts';
import { onFailure } from '@/lib/failure';
import { listedId } from '@/lib/post/facts';
import type { AccountContext } from '../context';
import type { PostPage } from '../network/pages';
import { fetchQuotes } from '../network/posts';
import { searchRecent } from '../network/search';

export type Direction = 'newer' | 'older';

/** Each post and each author is billed, so a page is a few screens and no more. */
export const PAGE_SIZE = 25;

function savePage(
  context: AccountContext,
  key: ListingKey,
  page: PostPage,
  { cursor, afresh }: { cursor: string | null; afresh?: boolean },
) {
  return context.db.write(async (tx) => {
    if (afresh) await dropListing(tx, key);
    await cachePosts(tx, page.related);
    await extendListing(tx, key, { posts: page.posts, cursor, fetchedAt: context.now() });
  });
}

/** Fetches one more page of a search, at either end of what is saved. */
export async function extendSearch(
  context: AccountContext,
  key: ListingKey,
  query: string,
  direction: Direction,
): Promise<void> {
  const saved = await context.db.read((reader) => readListing(reader, key));
  if (direction === 'older' && saved && !saved.cursor) return;
  // Ids mark the place, because the network's page tokens expire.
  const sinceId = direction === 'newer' && saved?.posts[0] ? listedId(saved.posts[0]) : null;
  const untilId = direction === 'older' ? saved?.cursor : null;
  const page = await searchRecent(context, query, { sinceId, untilId, limit: PAGE_SIZE });

  // A newer page that does not reach the saved ones would hide a hole, so the list starts over.
  if (page.nextToken)
    return savePage(context, key, page, {
      cursor: page.oldestId ?? untilId ?? null,
      afresh: sinceId !== null && page.oldestId !== null,
    });
  return savePage(context, key, page, { cursor: (sinceId && saved?.cursor) ?? null });
}

/** Fetches the newest quotes of a post, or the next page of them. */
export async function extendQuotes(context: AccountContext, id: string, direction: Direction) {
  const key = { kind: 'quotes', subject: id } as const;
  const saved = await context.db.read((reader) => readListing(reader, key));
  if (direction === 'older' && saved && !saved.cursor) return;
  const pageToken = direction === 'older' ? saved?.cursor : null;
  const page = await fetchQuotes(context, id, { pageToken, limit: PAGE_SIZE }).catch(
    onFailure('staleCursor', () => fetchQuotes(context, id, { limit: PAGE_SIZE })),
  );
  const joinsSaved =
    direction === 'newer' && saved?.posts.some((post) => listedId(post) === page.oldestId);
  await savePage(context, key, page, {
    cursor: saved && joinsSaved && page.nextToken ? saved.cursor : page.nextToken,
  });
}

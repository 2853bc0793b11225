import { useEffect, useState } from 'react';
import type { DiaryView } from '@/lib/diary/types';
import { useDiaryInfiniteQuery } from '@/store/diary';

/** How many further pages are read in search of entries that newer ones have pushed down. */
const MOST_PAGES_BEHIND = 6;

/** A view's entries so far. As more arrive, they always reach down to those `beingRead`. */
export function useEntries(view: DiaryView, beingRead: readonly string[]) {
  // `data` keeps the last results until the next arrive, so typing never blanks the list.
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } =
    useDiaryInfiniteQuery(view);
  const [pages, setPages] = useState(data?.pages);

  const behind =
    hasNextPage &&
    beingRead.length > 0 &&
    (data?.pages.length ?? 0) < (pages?.length ?? 0) + MOST_PAGES_BEHIND &&
    !data?.pages.some(({ entries }) => entries.some(({ postId }) => beingRead.includes(postId)));
  if (!behind && pages !== data?.pages) setPages(data?.pages);
  useEffect(() => {
    if (behind && !isFetching) void fetchNextPage();
  }, [behind, data, isFetching, fetchNextPage]);

  return { pages, error, refetch, loadMore: () => hasNextPage && void fetchNextPage() };
}

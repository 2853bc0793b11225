import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import type { Feed } from '@/lib/timeline/rows';
import { filterSlice } from '@/store/filter';
import { readingOf, useFeedQuery, useUnreadQuery } from '@/store/timeline';
import { useAccount } from './useAccount';

export const useFilter = () => useSelector(filterSlice.selectSlice);

export const useReading = (feed: Feed) => readingOf(useAccount())[feed];

/** Undefined until it is loaded. */
export function useUnread(feed: Feed): ReadonlySet<string> | undefined {
  const { ids } = useUnreadQuery(feed, {
    selectFromResult: ({ currentData }) => ({ ids: currentData }),
  });
  return useMemo(() => ids && new Set(ids), [ids]);
}

/** The unread posts that the filters let through. */
export function useUnreadRows(feed: Feed) {
  const { rows } = useFeedQuery(
    { feed, filter: useFilter() },
    { selectFromResult: ({ data }) => ({ rows: data?.rows }) },
  );
  const unread = useUnread(feed);
  return useMemo(() => rows?.filter((row) => unread?.has(row)) ?? [], [rows, unread]);
}

import { readFeed, unreadIds, type FeedView } from '@/db/timeline/read';
import { markRead } from '@/db/timeline/write';
import type { TimelineFilter } from '@/lib/timeline/filter';
import { isPostRow, openingOf, type Feed, type Row } from '@/lib/timeline/rows';
import type { AccountContext } from '@/services/context';
import { readingOf } from '@/services/timeline/reading';
import { fillGap, loadOlder, refreshFeed } from '@/services/timeline/refresh';
import { api, fromDatabase, fromService } from './api';
import { primeCards } from './posts';
import type { Store } from './store';

export { readingOf };

/** Loads the cards that scrolling from `index` will reach next. */
export const primeAround = (
  context: AccountContext,
  rows: readonly Row[],
  index: number,
  reach: number,
) => primeCards(context, rows.slice(Math.max(0, index - reach), index + reach).filter(isPostRow));

const FIRST_REACH = 10;

const timelineApi = api.injectEndpoints({
  endpoints: (build) => ({
    feed: build.query<FeedView, { feed: Feed; filter: TimelineFilter }>({
      queryFn: fromService(async (context, view) => {
        const reading = readingOf(context)[view.feed];
        await reading.load();
        const feed = await context.db.read((reader) => readFeed(reader, view));
        const unread = view.filter.oldestFirst
          ? await context.db.read((reader) => unreadIds(reader, view.feed))
          : [];
        await primeAround(
          context,
          feed.rows,
          openingOf(feed.rows, reading.place(), new Set(unread))?.index ?? 0,
          FIRST_REACH,
        );
        return feed;
      }),
      providesTags: (_result, _error, { feed }) => [{ type: 'timeline', id: feed }],
      keepUnusedDataFor: 5,
    }),
    unread: build.query<string[], Feed>({
      queryFn: fromDatabase(unreadIds),
      providesTags: (_result, _error, id) => [
        { type: 'timeline', id },
        { type: 'unread', id },
      ],
    }),
    markAllRead: build.mutation({
      queryFn: fromService(({ db }, feed: Feed) => db.write((tx) => markRead(tx, feed))),
    }),
    refreshMentions: build.mutation<void, void>({
      queryFn: fromService(
        async (context) => void (await refreshFeed(context, { feed: 'mentions' })),
      ),
    }),
    fillGap: build.mutation({ queryFn: fromService(fillGap) }),
    loadOlder: build.mutation({ queryFn: fromService(loadOlder) }),
  }),
});

/** Reads what the timeline opens with, so that the app's first render is of posts. */
export const preloadTimeline = ({ dispatch, getState }: Store) =>
  Promise.all([
    dispatch(
      timelineApi.endpoints.feed.initiate(
        { feed: 'home', filter: getState().filter },
        { subscribe: false },
      ),
    ),
    dispatch(timelineApi.endpoints.unread.initiate('home', { subscribe: false })),
  ]);

export const {
  useFeedQuery,
  useUnreadQuery,
  useMarkAllReadMutation,
  useRefreshMentionsMutation,
  useFillGapMutation,
  useLoadOlderMutation,
} = timelineApi;

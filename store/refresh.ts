import { lastAutomaticRun } from '@/db/collections/lastRun';
import { feedCursor } from '@/db/timeline/cursor';
import { refreshOnRequest } from '@/services/refresh/worker';
import { roomInBudget } from '@/services/usage/budget';
import { api, fromDatabase, fromService } from './api';

export { catchUpOf } from '@/services/refresh/worker';

export const { useRefreshMutation, useHomeCursorQuery, useLastRunQuery, useWithinBudgetQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      refresh: build.mutation({ queryFn: fromService(refreshOnRequest) }),
      homeCursor: build.query({
        queryFn: fromDatabase(feedCursor('home').read),
        providesTags: [feedCursor('home').tag],
      }),
      lastRun: build.query({
        queryFn: fromDatabase(lastAutomaticRun.read),
        providesTags: [lastAutomaticRun.tag],
      }),
      withinBudget: build.query({
        // Neither a new day nor a new budget is a commit, so both are in the cache key instead.
        queryFn: fromService(
          async (context, { posts }: { posts: number; day: number; budget: number | null }) =>
            (await roomInBudget(context, 'postRead')) >= posts,
        ),
        providesTags: ['usage'],
      }),
    }),
  });

import { lastAutomaticRun } from '@/db/collections/lastRun';
import { refreshOnRequest } from '@/services/refresh/worker';
import { roomInBudget } from '@/services/usage/budget';
import { api, fromDatabase, fromService } from './api';

export const { useRefreshMutation, useLastRunQuery, useWithinBudgetQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    refresh: build.mutation({ queryFn: fromService(refreshOnRequest) }),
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

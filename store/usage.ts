import { chargesSince } from '@/db/usage/charges';
import { DAYS_SHOWN, summarize } from '@/lib/usage/summary';
import { api, fromDatabase } from './api';

export const { useUsageQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    usage: build.query({
      queryFn: fromDatabase(async (reader, today: number) =>
        summarize(await chargesSince(reader, today - DAYS_SHOWN), today),
      ),
      providesTags: ['usage'],
    }),
  }),
});

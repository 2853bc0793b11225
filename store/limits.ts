import { storedLimits } from '@/db/usage/limits';
import type { Limits } from '@/lib/usage/limits';
import { api, fromDatabase } from './api';

export const { useLimitsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    limits: build.query<Limits, void>({
      queryFn: fromDatabase(storedLimits.read),
      providesTags: [storedLimits.tag],
    }),
  }),
});

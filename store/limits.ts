import { storedLimits } from '@/db/usage/limits';
import type { Limits } from '@/lib/usage/limits';
import { currentLimits } from '@/services/network/ledger';
import { api, fromService } from './api';

export const { useLimitsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    limits: build.query<Limits, void>({
      queryFn: fromService(currentLimits),
      providesTags: [storedLimits.tag],
    }),
  }),
});

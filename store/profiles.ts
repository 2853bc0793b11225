import { cachedAuthors, readProfile, recentProfiles } from '@/db/profiles/read';
import type { SavedProfile } from '@/lib/insights/types';
import type { Author } from '@/lib/post/types';
import { loadProfile } from '@/services/profiles/load';
import { api, fromDatabase, fromService } from './api';

export const {
  useSavedProfileQuery,
  useRecentProfilesQuery,
  useCachedAuthorsQuery,
  useLoadProfileMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    savedProfile: build.query<SavedProfile | null, string>({
      queryFn: fromDatabase(readProfile),
      providesTags: (_saved, _error, handle) => [{ type: 'profile', id: handle }],
    }),
    // Read afresh each time the picker opens, so that its rows never move under a finger.
    recentProfiles: build.query<Author[], void>({
      queryFn: fromDatabase(recentProfiles),
      keepUnusedDataFor: 0,
    }),
    cachedAuthors: build.query<Author[], void>({
      queryFn: fromDatabase(cachedAuthors),
      providesTags: [{ type: 'timeline', id: 'home' }],
    }),
    loadProfile: build.mutation({ queryFn: fromService(loadProfile) }),
  }),
});

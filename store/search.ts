import { readListing, recentSubjects, type Listing } from '@/db/discussion/listings';
import { listedId } from '@/lib/post/facts';
import { forgetSearch, runSearch } from '@/services/discussion/search';
import { api, fromDatabase, fromService } from './api';

export const {
  useSearchResultsQuery,
  useRecentSearchesQuery,
  useRunSearchMutation,
  useForgetSearchMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    searchResults: build.query<Listing | null, string>({
      queryFn: fromDatabase((reader, subject: string) =>
        readListing(reader, { kind: 'search', subject }),
      ),
      providesTags: (results) => [
        'discussion',
        ...(results?.posts ?? []).map((post) => ({ type: 'post' as const, id: listedId(post) })),
      ],
    }),
    recentSearches: build.query<string[], void>({
      queryFn: fromDatabase((reader) => recentSubjects(reader, 'search')),
      providesTags: ['discussion'],
    }),
    runSearch: build.mutation({ queryFn: fromService(runSearch) }),
    forgetSearch: build.mutation({ queryFn: fromService(forgetSearch) }),
  }),
});

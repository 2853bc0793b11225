import { collectionIdsOf, describeCollection, listCollections } from '@/db/collections/read';
import { entryIdOf } from '@/lib/records';
import { addByHand, removePost, restorePost } from '@/services/collections/membership';
import { acceptOffers, declineOffers, dismissGaps } from '@/services/collections/offers';
import { deleteCollection } from '@/services/collections/remove';
import { runCollection, saveCollection, setPaused } from '@/services/collections/save';
import { previewMatches } from '@/services/collections/storedMatches';
import { api, fromDatabase, fromService } from './api';

export const {
  useCollectionsQuery,
  useCollectionQuery,
  useCollectionIdsQuery,
  useMatchPreviewQuery,
  useSaveCollectionMutation,
  useRunCollectionMutation,
  usePauseCollectionMutation,
  useDeleteCollectionMutation,
  useAcceptOffersMutation,
  useDeclineOffersMutation,
  useDismissGapsMutation,
  useAddToCollectionMutation,
  useRemoveFromCollectionMutation,
  useRestoreToCollectionMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    collections: build.query({
      queryFn: fromDatabase(listCollections),
      providesTags: ['collection'],
    }),
    collection: build.query({
      queryFn: fromDatabase(describeCollection),
      providesTags: ['collection'],
    }),
    collectionIds: build.query({
      queryFn: fromDatabase(collectionIdsOf),
      providesTags: (_result, _error, postId) => [{ type: 'entry', id: entryIdOf(postId) }],
    }),
    matchPreview: build.query({
      queryFn: fromDatabase(previewMatches),
      providesTags: [{ type: 'timeline', id: 'home' }],
      keepUnusedDataFor: 0,
    }),
    saveCollection: build.mutation({ queryFn: fromService(saveCollection) }),
    runCollection: build.mutation({ queryFn: fromService(runCollection) }),
    pauseCollection: build.mutation({ queryFn: fromService(setPaused) }),
    deleteCollection: build.mutation({ queryFn: fromService(deleteCollection) }),
    acceptOffers: build.mutation({ queryFn: fromService(acceptOffers) }),
    declineOffers: build.mutation({ queryFn: fromService(declineOffers) }),
    dismissGaps: build.mutation({ queryFn: fromService(dismissGaps) }),
    addToCollection: build.mutation({ queryFn: fromService(addByHand) }),
    removeFromCollection: build.mutation({ queryFn: fromService(removePost) }),
    restoreToCollection: build.mutation({ queryFn: fromService(restorePost) }),
  }),
});

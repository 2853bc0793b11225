import { collectionIdsOf, describeCollection, listCollections } from '@/db/collections/read';
import { entryIdOf } from '@/lib/records';
import { addByHand, removePost, restorePost } from '@/services/collections/membership';
import { api, fromDatabase, fromService } from './api';

export const {
  useCollectionsQuery,
  useCollectionQuery,
  useCollectionIdsQuery,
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
      providesTags: (_result, _error, id) => [{ type: 'collection', id }],
    }),
    collectionIds: build.query({
      queryFn: fromDatabase(collectionIdsOf),
      providesTags: (_result, _error, postId) => [{ type: 'entry', id: entryIdOf(postId) }],
    }),
    addToCollection: build.mutation({ queryFn: fromService(addByHand) }),
    removeFromCollection: build.mutation({ queryFn: fromService(removePost) }),
    restoreToCollection: build.mutation({ queryFn: fromService(restorePost) }),
  }),
});

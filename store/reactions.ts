import { deleteOwnPost } from '@/services/reactions/deleteOwnPost';
import { toggleReaction, type Toggle } from '@/services/reactions/toggle';
import { api, fromService } from './api';

export const { endpoints: reactionEndpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    toggleReaction: build.mutation<void, Toggle>({ queryFn: fromService(toggleReaction) }),
    deleteOwnPost: build.mutation<void, Toggle['post']>({ queryFn: fromService(deleteOwnPost) }),
  }),
});

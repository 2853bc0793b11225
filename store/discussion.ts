import { readDiscussion } from '@/db/discussion/discussion';
import type { Discussion } from '@/lib/discussion/types';
import { loadOlderReactions, loadQuotes } from '@/services/discussion/reactions';
import { loadOlderReplies, loadThread } from '@/services/discussion/thread';
import { api, fromDatabase, fromService } from './api';

export const {
  useDiscussionQuery,
  useLoadThreadMutation,
  useLoadQuotesMutation,
  useLoadOlderRepliesMutation,
  useLoadOlderReactionsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    discussion: build.query<Discussion | null, string>({
      queryFn: fromDatabase(readDiscussion),
      providesTags: (shown, _error, id) => {
        const { ancestors = [], replies = [], reactions = [] } = shown ?? {};
        const posts = [{ id }, ...ancestors, ...replies.map((reply) => reply.post), ...reactions];
        return ['discussion', ...posts.map((post) => ({ type: 'post' as const, id: post.id }))];
      },
    }),
    loadThread: build.mutation({ queryFn: fromService(loadThread) }),
    loadQuotes: build.mutation({ queryFn: fromService(loadQuotes) }),
    loadOlderReplies: build.mutation({ queryFn: fromService(loadOlderReplies) }),
    loadOlderReactions: build.mutation({ queryFn: fromService(loadOlderReactions) }),
  }),
});

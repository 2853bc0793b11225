import { inboxCursor, type InboxCursor } from '@/db/messages/cursor';
import { listConversations, readHistory } from '@/db/messages/read';
import { markRead } from '@/db/messages/write';
import { conversationWith } from '@/services/messages/people';
import { locateMessagePhoto } from '@/services/messages/photos';
import { loadEarlierMessages, pollMessages, refreshMessages } from '@/services/messages/refresh';
import { api, fromDatabase, fromService } from './api';

export const messagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    conversations: build.query({
      queryFn: fromDatabase(listConversations),
      providesTags: ['conversation'],
    }),
    messageHistory: build.query({
      queryFn: fromService(({ db, user }, page: { id: string; limit: number }) =>
        db.read((reader) => readHistory(reader, { ...page, userId: user.id })),
      ),
      providesTags: ['conversation'],
    }),
    inboxCursor: build.query<InboxCursor, void>({
      queryFn: fromDatabase(inboxCursor.read),
      providesTags: [inboxCursor.tag],
    }),
    messagePhoto: build.query({ queryFn: fromService(locateMessagePhoto) }),

    markConversationRead: build.mutation({
      queryFn: fromService(({ db, user }, { id, upTo }: { id: string; upTo: number }) =>
        db.write((tx) => markRead(tx, user.id, id, upTo)),
      ),
    }),
    refreshMessages: build.mutation<void, void>({
      queryFn: fromService((context) => refreshMessages(context)),
    }),
    pollMessages: build.mutation({ queryFn: fromService(pollMessages) }),
    loadEarlierMessages: build.mutation<void, void>({ queryFn: fromService(loadEarlierMessages) }),
    startConversation: build.mutation({ queryFn: fromService(conversationWith) }),
  }),
});

export const {
  useConversationsQuery,
  useMessageHistoryQuery,
  useInboxCursorQuery,
  useMessagePhotoQuery,
  useMarkConversationReadMutation,
  useRefreshMessagesMutation,
  useLoadEarlierMessagesMutation,
  useStartConversationMutation,
} = messagesApi;

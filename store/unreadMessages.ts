import { countUnreadMessages } from '@/db/messages/unread';
import { api, fromDatabase } from './api';

// Apart from the other message endpoints, because the tab bar loads it at launch.
export const { useUnreadMessageCountQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    unreadMessageCount: build.query<number, void>({
      queryFn: fromDatabase(countUnreadMessages),
      providesTags: ['conversation'],
    }),
  }),
});

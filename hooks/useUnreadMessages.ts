import { useUnreadMessageCountQuery } from '@/store/unreadMessages';

export function useUnreadMessages(): number {
  return useUnreadMessageCountQuery(undefined, {
    selectFromResult: ({ data }) => ({ count: data ?? 0 }),
  }).count;
}

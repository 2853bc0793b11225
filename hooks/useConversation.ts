import { useEffect, useRef, useState } from 'react';
import type { ListHandle } from '@/components/ui/List/types';
import { conversationRows } from '@/lib/messages/rows';
import { useSubmittedQuery } from '@/store/compose';
import { useMarkConversationReadMutation, useMessageHistoryQuery } from '@/store/messages';
import { useOnScreen } from './usePanes';

const PAGE = 60;

/** A conversation's rows. Whatever arrives while it is in view counts as read. */
export function useConversation(id: string) {
  const [limit, setLimit] = useState(PAGE);
  const query = useMessageHistoryQuery({ id, limit });
  const { data: submitted } = useSubmittedQuery();
  const [markRead] = useMarkConversationReadMutation();
  const onScreen = useOnScreen();

  const history = query.data;
  const upTo = history?.unreadCount ? history.messages.at(-1)?.createdAt : undefined;
  useEffect(() => {
    if (upTo && onScreen) void markRead({ id, upTo });
  }, [id, upTo, onScreen, markRead]);

  const unsent = submitted?.filter((draft) => draft.conversationId === id) ?? [];
  const list = useRef<ListHandle>(null);
  const justSent = unsent.at(-1)?.id;
  useEffect(() => {
    if (justSent) list.current?.scrollToEnd();
  }, [justSent]);

  return {
    query,
    list,
    rows: history ? conversationRows(history, unsent) : [],
    showMore: history?.messages.length === limit ? () => setLimit(limit + PAGE) : undefined,
  };
}

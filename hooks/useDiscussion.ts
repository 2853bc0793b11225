import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  useDiscussionQuery,
  useLoadOlderReactionsMutation,
  useLoadOlderRepliesMutation,
  useLoadQuotesMutation,
  useLoadThreadMutation,
} from '@/store/discussion';
import { showFailure } from '@/store/overlays';
import type { DiscussionTab } from '@/lib/discussion/types';
import { useOnline } from './useAccount';

/** Shows what is saved of a discussion at once, and fetches the rest. */
export function useDiscussion(id: string) {
  const online = useOnline();
  const focused = useIsFocused();
  const [tab, setTab] = useState<DiscussionTab>('thread');
  const [refreshing, setRefreshing] = useState(false);
  const saved = useDiscussionQuery(id);
  const [loadThread, thread] = useLoadThreadMutation();
  const [loadQuotes, quotes] = useLoadQuotesMutation();
  const [loadOlderReplies, olderReplies] = useLoadOlderRepliesMutation();
  const [loadOlderReactions, olderReactions] = useLoadOlderReactionsMutation();
  const onThread = tab === 'thread';

  useEffect(() => {
    if (online && focused) void loadThread({ id });
  }, [id, online, focused, loadThread]);

  // Quotes are billed, so they wait until someone looks.
  useEffect(() => {
    if (online && !onThread) void loadQuotes({ id });
  }, [id, online, onThread, loadQuotes]);

  const loads = onThread ? [thread] : [thread, quotes];
  return {
    saved,
    tab,
    setTab,
    loading: online && loads.some((load) => load.isLoading || load.isUninitialized),
    error: online ? loads.find((load) => load.error)?.error : { kind: 'offline' },
    refreshing,
    refresh() {
      const anew = { id, again: true };
      setRefreshing(true);
      void Promise.all([loadThread(anew).unwrap(), onThread || loadQuotes(anew).unwrap()])
        .catch(showFailure)
        .finally(() => setRefreshing(false));
    },
    loadingMore: olderReplies.isLoading || olderReactions.isLoading,
    loadMore: () =>
      void (onThread ? loadOlderReplies : loadOlderReactions)(id).unwrap().catch(showFailure),
  };
}

export type DiscussionState = ReturnType<typeof useDiscussion>;

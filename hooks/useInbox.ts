import { useEffect, useState } from 'react';
import type { Failure } from '@/lib/failure';
import { SECOND } from '@/lib/time';
import { messagesApi, useRefreshMessagesMutation } from '@/store/messages';
import { showFailure } from '@/store/overlays';
import { useAccount, useOnline } from './useAccount';
import { useOnScreen } from './usePanes';
import { useRun } from './useRun';

/** How often to offer a poll. The inbox's allowance decides which of them call the network. */
const OFFER_EVERY_MS = 15 * SECOND;

/** Keeps messages fresh while the screen is in view, and knows why they are not. */
export function useInbox() {
  const run = useRun();
  const online = useOnline();
  const onScreen = useOnScreen();
  const { session } = useAccount();
  const [failure, setFailure] = useState<Failure | null>(null);
  const [refresh, { isLoading: refreshing }] = useRefreshMessagesMutation();

  useEffect(() => {
    if (!online || !onScreen) return;
    const poll = (automatic: boolean) =>
      void run(messagesApi.endpoints.pollMessages, { automatic }).then(
        (polled) => polled && setFailure(null),
        setFailure,
      );
    poll(false);
    const timer = setInterval(() => poll(true), OFFER_EVERY_MS);
    return () => clearInterval(timer);
  }, [run, online, onScreen]);

  const forbidden = failure?.kind === 'refused' && failure.status === 403;
  return {
    hasAccess: session.scopes().includes('dm.read') && !forbidden,
    // The screen's own strip says when the device is offline.
    failure: online ? failure : null,
    refreshing,
    refresh: () =>
      void refresh()
        .unwrap()
        .then(() => setFailure(null), online ? setFailure : showFailure),
  };
}

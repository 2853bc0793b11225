import { useState } from 'react';
import { useCatchUp } from '@/hooks/useCatchUp';
import type { Failure } from '@/lib/failure';
import { isBlockage } from '@/lib/failure/network';
import type { Feed } from '@/lib/timeline/rows';
import { showFailure } from '@/store/overlays';
import { useRefreshMutation } from '@/store/refresh';
import { useRefreshMentionsMutation } from '@/store/timeline';

export function useFeedRefresh(feed: Feed) {
  const home = useRefreshMutation();
  const mentions = useRefreshMentionsMutation();
  const [run, { isLoading, error }] = feed === 'home' ? home : mentions;
  const catchUp = useCatchUp();
  const [pulled, setPulled] = useState(false);

  async function press() {
    const failure = (await run(undefined)).error as Failure | undefined;
    // A pause or a cap has its banner already.
    if (failure && failure.kind !== 'rateLimited' && !isBlockage(failure)) showFailure(failure);
  }

  return {
    busy: isLoading || (feed === 'home' && catchUp.busy),
    error,
    press,
    quietly: () => void run(undefined),
    /** Only a pull shows the list's own spinner, which pushes the posts down. */
    pulled,
    pull() {
      setPulled(true);
      void press().then(() => setPulled(false));
    },
  };
}

export type FeedRefresh = ReturnType<typeof useFeedRefresh>;

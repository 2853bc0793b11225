import { useCallback, useSyncExternalStore } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/hooks/useAccount';
import { HOME_ENDPOINT, NO_LIMITS } from '@/lib/usage/limits';
import { describeFailure } from '@/locales/failures';
import { useLimitsQuery } from '@/store/limits';

function useIsBefore(time: number): boolean {
  const { now, foreground } = useAccount();
  const subscribe = useCallback(
    (check: () => void) => {
      // A timer can fire a moment early, and stands still while a phone sleeps.
      let timer: ReturnType<typeof setTimeout> | undefined;
      const wait = () => {
        clearTimeout(timer);
        if (now() < time) timer = setTimeout(wait, time - now());
        else check();
      };
      wait();
      const stop = foreground.subscribe(wait);
      return () => {
        clearTimeout(timer);
        stop();
      };
    },
    [time, now, foreground],
  );
  return useSyncExternalStore(subscribe, () => now() < time);
}

/** Says why the feed cannot be refreshed, for as long as that is so. */
export function LimitBanner() {
  const { data: limits = NO_LIMITS } = useLimitsQuery();
  const until = Math.max(limits.pausedUntil, limits.heldUntil[HOME_ENDPOINT] ?? 0);
  const paused = useIsBefore(until);
  if (!paused && !limits.blockage) return null;
  return (
    <Banner
      icon={limits.blockage ? 'card' : 'pause-circle'}
      tint={limits.blockage ? 'danger' : 'warn'}
      text={describeFailure(limits.blockage ?? { kind: 'rateLimited', until })}
      className="mx-3 mt-2"
    />
  );
}

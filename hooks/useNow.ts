import { useSyncExternalStore } from 'react';
import { SECOND } from '@/lib/time';

const TICK_MS = 30 * SECOND;
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void) {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((tell) => tell()), TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

const read = () => Math.ceil(Date.now() / TICK_MS) * TICK_MS;

/** The time to within half a minute, for ages such as "8m". All callers share one timer. */
export const useNow = () => useSyncExternalStore(subscribe, read);

import { useCallback, useSyncExternalStore } from 'react';
import type { AccountContext } from '@/services/context';
import type { Lookup } from '@/store/lookup';
import { useAccount } from './useAccount';

/** Follows one value of a lookup. Null both while it loads and when there is none. */
export function useLookup<T>(of: (context: AccountContext) => Lookup<T>, id: string): T | null {
  const values = of(useAccount());
  const subscribe = useCallback(
    (listener: () => void) => values.subscribe(id, listener),
    [values, id],
  );
  return useSyncExternalStore(subscribe, () => values.get(id) ?? null);
}

import { useEffect, useState } from 'react';
import { showFailure } from '@/store/overlays';
import { useLoadProfileMutation, useSavedProfileQuery } from '@/store/profiles';
import { useOnline } from './useAccount';
import { useOnScreen } from './usePanes';

const OFFLINE = { kind: 'offline' };

/**
 * Shows what is saved of an account at once, and fetches what it lacks of the `wanted` latest
 * posts. With none wanted it does nothing.
 */
export function useProfile(anyCaseHandle: string, wanted: number) {
  const handle = anyCaseHandle.toLowerCase();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  const query = useSavedProfileQuery(handle, { skip: wanted === 0 });
  const [load, { originalArgs: asked, isLoading, error }] = useLoadProfileMutation();
  // What is saved is drawn before the network's work can get in its way.
  const active = useOnScreen() && online && wanted > 0 && query.currentData !== undefined;

  useEffect(() => {
    if (active) void load({ handle, wanted });
  }, [active, handle, wanted, load]);

  const started = asked?.handle === handle && asked.wanted >= wanted;
  const loadError = started ? error : undefined;
  return {
    /** Undefined while the device is being read, and null if it has nothing. */
    saved: query.currentData,
    loading: started ? isLoading : active,
    error: query.error ?? (online || query.currentData === undefined ? loadError : OFFLINE),
    refreshing,
    refresh() {
      setRefreshing(true);
      void load({ handle, wanted, again: true })
        .unwrap()
        .catch(showFailure)
        .finally(() => setRefreshing(false));
    },
    extendTo: (count: number) => void load({ handle, wanted: count }).unwrap().catch(showFailure),
  };
}

export type ProfileState = ReturnType<typeof useProfile>;

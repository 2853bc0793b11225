import { useEffect, useLayoutEffect } from 'react';
import { deferred } from '@/components/ui/deferred';
import { OpenAccount } from '@/hooks/useAccount';
import { useObservable } from '@/hooks/useObservable';
import type { AccountContext } from '@/services/context';
import { overlays } from '@/store/overlays';
import { followDatabase, startAccountWork, type Store } from '@/store/store';
import { Navigation } from './navigation/Navigation';

/** The first screen has the database and the processor to itself for this long. */
const FIRST_SCREEN_MS = 300;

const Viewer = deferred(() => import('@/components/viewer/Viewer'));

function ViewerHost() {
  const viewing = useObservable(overlays.viewer);
  return viewing && <Viewer {...viewing} onClose={() => overlays.viewer.set(null)} />;
}

export function OpenedAccount({ context, store }: { context: AccountContext; store: Store }) {
  useLayoutEffect(() => followDatabase(store, context.db), [store, context]);
  // What one account left open must not show to the next.
  useEffect(
    () => () =>
      [overlays.viewer, overlays.menu, overlays.toast].forEach((overlay) => overlay.set(null)),
    [],
  );
  useEffect(() => {
    const timer = setTimeout(() => startAccountWork(context), FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [context]);
  return (
    <OpenAccount value={context}>
      <Navigation />
      <ViewerHost />
    </OpenAccount>
  );
}

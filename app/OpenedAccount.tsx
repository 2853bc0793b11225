import { useEffect, useLayoutEffect } from 'react';
import { deferred } from '@/components/ui/deferred';
import { OpenAccount } from '@/hooks/useAccount';
import { useObservable } from '@/hooks/useObservable';
import type { AccountContext } from '@/services/context';
import { overlays } from '@/store/overlays';
import { followDatabase, startAccountWork, type Store } from '@/store/store';
import { Navigation } from './navigation/Navigation';

const Viewer = deferred(() => import('@/components/viewer/Viewer'));

function ViewerHost() {
  const viewing = useObservable(overlays.viewer);
  return viewing && <Viewer {...viewing} onClose={() => overlays.viewer.set(null)} />;
}

export function OpenedAccount({ context, store }: { context: AccountContext; store: Store }) {
  useLayoutEffect(() => followDatabase(store, context.db), [store, context]);
  useEffect(() => startAccountWork(context), [context]);
  return (
    <OpenAccount value={context}>
      <Navigation />
      <ViewerHost />
    </OpenAccount>
  );
}

import { useEffect, type ComponentType } from 'react';
import { useObservable } from '@/hooks/useObservable';
import { createObservable } from '@/lib/observable';
import { quietly } from '@/lib/quietly';
import { ErrorState } from './Loaded';

/**
 * A component whose code loads on first use. `React.lazy` would hold
 * its fallback for 300 ms however fast the code came, and would never retry a failed download.
 */
export function deferred<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  const code = createObservable<{ default: ComponentType<Props> } | 'failed' | null>(null);
  const fetchCode = () => load().then(code.set, () => code.set('failed'));

  function Deferred(props: Props) {
    const loaded = useObservable(code);
    useEffect(() => void fetchCode(), []);
    if (loaded === 'failed')
      return <ErrorState error={{ kind: 'unreachable' }} onRetry={fetchCode} />;
    return loaded && <loaded.default {...props} />;
  }

  return Object.assign(Deferred, { preload: () => quietly(load().then(code.set)) });
}

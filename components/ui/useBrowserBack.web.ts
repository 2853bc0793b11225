import { useEffect, useEffectEvent } from 'react';

/** Spends the browser's Back on closing an overlay, and not on leaving the screen beneath it. */
export function useBrowserBack(close: () => void): void {
  const onNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated) return;
    event.preventDefault();
    close();
  });
  useEffect(() => {
    if (!('navigation' in window)) return;
    window.navigation.addEventListener('navigate', onNavigate);
    return () => window.navigation.removeEventListener('navigate', onNavigate);
  }, []);
}

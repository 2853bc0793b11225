import { useEffect } from 'react';
import { backgroundTask } from '@/platform/backgroundTask';
import { notifier } from '@/platform/notifier';
import { showFailure } from '@/store/overlays';
import { useGo } from './useGo';
import { usePreferences } from './usePreferences';

/** Keeps the background task scheduled as the preference says, and opens a tapped notification. */
export function useBackgroundRefresh(): void {
  const [{ backgroundRefresh }] = usePreferences();
  const go = useGo();
  useEffect(() => {
    backgroundTask.setScheduled(backgroundRefresh).catch(showFailure);
  }, [backgroundRefresh]);
  useEffect(() => notifier.onOpen((id) => go('Collection', { id })), [go]);
}

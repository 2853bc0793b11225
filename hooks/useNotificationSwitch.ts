import { useEffect, useState } from 'react';
import { notifier } from '@/platform/notifier';
import { useAccount } from './useAccount';
import { useObservable } from './useObservable';
import { usePreferences } from './usePreferences';

/** The switch is on only while the system also allows notifications, which it may stop doing at any time. */
export function useNotificationSwitch() {
  const [{ notifications: wanted }, change] = usePreferences();
  const foreground = useObservable(useAccount().foreground);
  const [allowed, setAllowed] = useState(true);
  useEffect(() => {
    if (foreground) void notifier.isAllowed().then(setAllowed);
  }, [foreground]);

  // A refused wish is remembered, so that the switch is on when the user is back from the settings.
  async function set(on: boolean) {
    if (on) setAllowed(await notifier.askPermission());
    change({ notifications: on });
  }
  return { on: wanted && allowed, denied: wanted && !allowed, set };
}

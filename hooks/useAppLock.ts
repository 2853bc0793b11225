import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Keyboard, type AppStateStatus } from 'react-native';
import { i18n } from '@/locales/i18n';
import { askOwner, hideInAppSwitcher } from '@/platform/deviceLock';
import { showFailure } from '@/store/overlays';
import { usePreferences } from './usePreferences';

/** Android leaves the app to pick a photo or to sign in, and such a trip should not need a key. */
const GRACE_MS = 30_000;

const ask = () =>
  askOwner(i18n.t('diary.lock.prompt'), i18n.t('common.cancel')).catch(() => 'refused' as const);

/** Whether the app is locked. It locks at launch, and after a while in the background. */
export function useAppLock() {
  const [{ appLock }] = usePreferences();
  const [locked, setLocked] = useState(appLock);
  const leftAt = useRef<number | null>(null);
  const asking = useRef(false);

  function unlock() {
    if (asking.current) return;
    asking.current = true;
    void ask().then((answer) => {
      asking.current = false;
      // Removing the device's passcode took that passcode, and must not shut its owner out for good.
      if (answer !== 'refused') setLocked(false);
    });
  }

  const follow = useEffectEvent((state: AppStateStatus) => {
    if (state === 'background' && appLock && !locked) {
      // Covered on leaving, so that no frame of the diary shows on the way back.
      leftAt.current = Date.now();
      setLocked(true);
      Keyboard.dismiss();
    }
    if (state !== 'active' || leftAt.current === null) return;
    const away = Date.now() - leftAt.current;
    leftAt.current = null;
    if (away >= 0 && away < GRACE_MS) setLocked(false);
    else unlock();
  });
  const greet = useEffectEvent(() => locked && unlock());

  useEffect(() => {
    greet();
    const subscription = AppState.addEventListener('change', (state) => follow(state));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!appLock) return;
    hideInAppSwitcher(true).catch(showFailure);
    return () => void hideInAppSwitcher(false).catch(showFailure);
  }, [appLock]);

  return { locked: locked && appLock, unlock };
}

/** The setting. Only the owner may change it, either way. */
export function useAppLockSwitch() {
  const [{ appLock }, change] = usePreferences();
  async function turn(on: boolean) {
    const answer = await ask();
    if (answer === 'unprotected' && on) showFailure({ kind: 'noPasscode' });
    else if (answer !== 'refused') change({ appLock: on });
  }
  return [appLock, turn] as const;
}

import { useEffect, useState } from 'react';
import { AppState, Keyboard, type AppStateStatus } from 'react-native';
import { createObservable } from '@/lib/observable';
import { SECOND } from '@/lib/time';
import { i18n } from '@/locales/i18n';
import { askOwner, canLock, hideInAppSwitcher } from '@/platform/deviceLock';
import { showFailure } from '@/store/overlays';
import { useObservable } from './useObservable';
import { usePreferences } from './usePreferences';

/** Android leaves the app to pick a photo or to sign in, and such a trip should not need a key. */
const GRACE_MS = 30 * SECOND;

const ask = () =>
  askOwner(i18n.t('diary.lock.prompt'), i18n.t('common.cancel')).catch(() => 'refused' as const);

/** Kept outside React, since the app can leave and return between two renders. */
function createLock(shut: boolean) {
  const locked = createObservable(shut);
  let leftAt: number | null = shut ? -Infinity : null;
  let asking = false;

  async function unlock() {
    if (asking) return;
    asking = true;
    // Removing the device's passcode took that passcode, and must not shut its owner out for good.
    if ((await ask()) !== 'refused') locked.set(false);
    asking = false;
  }

  function follow(state: AppStateStatus) {
    if (state === 'background' && !locked.get()) {
      // Covered on leaving, so that no frame of the diary shows on the way back.
      leftAt = Date.now();
      locked.set(true);
      Keyboard.dismiss();
    }
    // Returning from the system's own prompt finds `leftAt` cleared, and so does not ask again.
    if (state !== 'active' || leftAt === null) return;
    const away = Date.now() - leftAt;
    leftAt = null;
    if (away >= 0 && away < GRACE_MS) locked.set(false);
    else void unlock();
  }

  return { locked, unlock, follow };
}

/** Whether the app is locked. It locks at launch, and after a while in the background. */
export function useAppLock() {
  const [{ appLock }] = usePreferences();
  const [{ locked, unlock, follow }] = useState(() => createLock(appLock));

  useEffect(() => {
    if (!appLock) return locked.set(false);
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    hideInAppSwitcher(true).catch(showFailure);
    return () => {
      subscription.remove();
      hideInAppSwitcher(false).catch(showFailure);
    };
  }, [appLock, locked, follow]);

  return { locked: useObservable(locked), unlock };
}

/** The setting. Only the owner may change it, either way. */
export function useAppLockSwitch() {
  const [{ appLock }, change] = usePreferences();
  async function turn(on: boolean) {
    const answer = await ask();
    if (answer === 'unprotected' && on) showFailure({ kind: 'noPasscode' });
    else if (answer !== 'refused') change({ appLock: on });
  }
  return { offered: canLock || appLock, on: appLock, turn };
}

import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

export const canLock: boolean = true;

/** Asks for the owner's face, fingerprint or passcode. An `unprotected` device has none of them. */
export async function askOwner(promptMessage: string, cancelLabel: string) {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unprotected';
  const { success } = await authenticateAsync({ promptMessage, cancelLabel });
  return success ? 'confirmed' : 'refused';
}

/** Android hides an app's preview only by refusing screenshots too. */
export function hideInAppSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === 'ios')
    return hidden
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : disableAppSwitcherProtectionAsync();
  return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

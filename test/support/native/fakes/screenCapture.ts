import { Platform } from 'react-native';

export const privacy = { blocksCapture: false, blursInSwitcher: false };
beforeEach(() => void Object.assign(privacy, { blocksCapture: false, blursInSwitcher: false }));

async function blurInSwitcher(blurs) {
  if (Platform.OS !== 'ios') throw new Error('App switcher protection is available only on iOS.');
  privacy.blursInSwitcher = blurs;
}

export const enableAppSwitcherProtectionAsync = () => blurInSwitcher(true);
export const disableAppSwitcherProtectionAsync = () => blurInSwitcher(false);
export const preventScreenCaptureAsync = async () => void (privacy.blocksCapture = true);
export const allowScreenCaptureAsync = async () => void (privacy.blocksCapture = false);

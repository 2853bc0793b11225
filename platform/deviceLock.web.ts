import type * as native from './deviceLock';

/** A browser can neither ask for the device's passcode nor hide a tab's preview. */
export const canLock = false;

export const askOwner: typeof native.askOwner = async () => 'unprotected';

export const hideInAppSwitcher: typeof native.hideInAppSwitcher = async () => {};

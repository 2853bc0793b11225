// A browser can neither ask for the device's passcode nor hide a tab's preview.
export { Fragment as LockGate } from 'react';

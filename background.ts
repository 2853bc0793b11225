import { backgroundTask } from '@/platform/backgroundTask';
import { checkConnection } from '@/platform/connectivity';
import { notifier } from '@/platform/notifier';
import { refreshInBackground } from '@/services/refresh/background';
import { accounts, ready } from './runtime';

backgroundTask.define(async (signal) => {
  await ready;
  // An earlier run of this process may have found the phone locked, or left it offline.
  await Promise.all([accounts.restore(), checkConnection()]);
  const account = accounts.state.get();
  if (account.status !== 'signedIn') return true;
  return refreshInBackground(account.context, { notifier, signal });
});

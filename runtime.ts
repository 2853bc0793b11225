import { randomUUID } from 'expo-crypto';
import { online } from '@/platform/connectivity';
import { foreground } from '@/platform/foreground';
import { openImageStore } from '@/platform/imageStore';
import { secrets } from '@/platform/secrets';
import { forgetSeenPictures } from '@/platform/seenPictures';
import { client, serverUrl } from '@/platform/server';
import { signInPage } from '@/platform/signIn';
import { deleteDatabase, openConnection } from '@/platform/sqlite';
import { storageLock } from '@/platform/storageLock';
import { createAccounts } from '@/services/accounts/accounts';
import type { Accounts } from '@/services/accounts/types';
import { createStore } from '@/store/store';

// The one place where the device, the services and the store meet, for the UI and the background task.

const { store, preferences, rehydrated } = createStore(() => accounts);

const accounts: Accounts = createAccounts({
  link: { client, serverUrl, online, fetch: (url, init) => fetch(url, init) },
  now: () => Date.now(),
  newId: randomUUID,
  foreground,
  preferences,
  secrets,
  signInPage,
  storageLock,
  openConnection,
  deleteDatabase,
  openImageStore,
  clearLeftovers: () =>
    Promise.all([
      forgetSeenPictures(),
      import('@/platform/files/exportFolder').then(({ exportFolder }) => exportFolder.clear()),
    ]),
});

/** The preferences are read and the account is restored. It never rejects: see `accounts.state`. */
const ready = Promise.all([rehydrated, accounts.restore()]);

export { accounts, ready, store };

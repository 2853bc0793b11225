import { openDatabase, type Transaction } from '@/db/database';
import { clearMessages } from '@/db/messages/write';
import { clearTimelines } from '@/db/timeline/write';
import { ignoreFailure, quietly } from '@/lib/quietly';
import type { AccountContext } from '../context';
import { forgetReadLater } from '../readLater/handles';
import { createSession, type Credentials } from '../session/session';
import { deviceIdOf, rememberAccount } from './remembered';
import type { Device } from './types';

export type OpenedAccount = Awaited<ReturnType<typeof openAccount>>;

async function openNamed(device: Device, name: string) {
  const connection = await device.openConnection(name);
  return openDatabase(connection).catch(async (error: unknown) => {
    await connection.close();
    throw error;
  });
}

/** Removes what was read from the network. What the user kept or wrote stays. */
async function clearCaches(tx: Transaction) {
  await clearTimelines(tx);
  await clearMessages(tx);
}

/** Each account has a database and an image folder of its own, so no other account can see them. */
export async function openAccount(device: Device, account: Credentials, onLost: () => void) {
  const { link, now, newId, foreground, preferences } = device;
  const { user } = account;
  const databaseName = `account-${user.id}.db`;
  const deviceId = await deviceIdOf(device);
  const db = await openNamed(device, databaseName);
  const images = device.openImageStore(user.id);
  const messageImages = device.openImageStore(`${user.id}-messages`);
  const lifetime = new AbortController();
  const { signal } = lifetime;

  const session = createSession(link, account, {
    lifetime: signal,
    onLost,
    onRefreshed(credentials) {
      // The refresh token never changes, so a failed save costs only another refresh.
      if (!signal.aborted) quietly(rememberAccount(device, credentials));
    },
  });
  const context: AccountContext = {
    user,
    deviceId,
    db,
    images,
    messageImages,
    session,
    now,
    newId,
    online: link.online,
    foreground,
    preferences,
    signal,
  };

  return {
    context,
    account,
    /** Cancels the account's running work, then removes as much as was asked. */
    async close(remove: 'nothing' | 'caches' | 'everything') {
      lifetime.abort();
      // A full disk must not keep anyone signed in.
      if (remove === 'caches') await ignoreFailure(db.write(clearCaches));
      await db.close();
      if (remove === 'nothing') return;

      await Promise.allSettled([
        forgetReadLater(context, device.secrets),
        messageImages.removeAll(),
        device.clearLeftovers(),
      ]);
      if (remove === 'caches') return;

      await device.deleteDatabase(databaseName);
      await images.removeAll();
    },
  };
}

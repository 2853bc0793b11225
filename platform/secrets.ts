import * as SecureStore from 'expo-secure-store';
import { FailureError } from '@/lib/failure';

export interface Secrets {
  /** Null means that there is no such value. A store that cannot be read throws. */
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

// Readable in a background run while the phone is locked, and never copied by a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function locked(cause: unknown): never {
  throw new FailureError({ kind: 'deviceLocked' }, { cause });
}

export const secrets: Secrets = {
  read: (name) => SecureStore.getItemAsync(name, OPTIONS).catch(locked),
  write: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS).catch(locked),
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS).catch(locked),
};

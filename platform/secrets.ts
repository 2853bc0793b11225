import AsyncStorage from '@react-native-async-storage/async-storage';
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

// iOS keeps the keychain when an app is deleted. Installing it again would then resume the session,
// without the app lock. So a value counts only beside a mark that is deleted with the app.
const markOf = (name: string) => `secret.${name}`;

async function read(name: string) {
  const value = await SecureStore.getItemAsync(name, OPTIONS);
  if (value === null || (await AsyncStorage.getItem(markOf(name)))) return value;
  await SecureStore.deleteItemAsync(name, OPTIONS);
  return null;
}

async function write(name: string, value: string) {
  if (!(await AsyncStorage.getItem(markOf(name)))) await AsyncStorage.setItem(markOf(name), 'ours');
  await SecureStore.setItemAsync(name, value, OPTIONS);
}

export const secrets: Secrets = {
  read: (name) => read(name).catch(locked),
  write: (name, value) => write(name, value).catch(locked),
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS).catch(locked),
};

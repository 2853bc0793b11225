import type { Connection } from '@/db/connection';
import type { Failure } from '@/lib/failure';
import type { Observable } from '@/lib/observable';
import type { ImageStore } from '@/platform/imageStore/types';
import type { Secrets } from '@/platform/secrets';
import type { SignInPage } from '@/platform/signIn/types';
import type { StorageLock } from '@/platform/storageLock';
import type { AccountContext } from '../context';
import type { Link } from '../session/send';
import type { EraseOptions } from './erase';

export type AccountState =
  | { status: 'opening' }
  /** Another browser tab holds the database. */
  | { status: 'waiting' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; context: AccountContext }
  /** The session was refused, or this device erased the account. The diary still opens. */
  | { status: 'lost'; context: AccountContext; erased?: boolean }
  | { status: 'failed'; failure: Failure };

export type SignInAttempt = { status: 'none' | 'pending' } | { status: 'failed'; failure: Failure };

export interface Accounts {
  state: Observable<AccountState>;
  attempt: Observable<SignInAttempt>;
  /** Opens the remembered account without waiting on the network. After a failure it tries again. */
  restore(): Promise<void>;
  /** Never throws: `attempt` holds the outcome. */
  signIn(): Promise<void>;
  /** Keeps the diary, for this account's next sign-in. */
  signOut(): Promise<void>;
  /** Signs out, and removes the account's database and images from this device. */
  deleteLocalData(): Promise<void>;
  /** Removes the account from the server, which ends every device's session. Each keeps its diary. */
  erase(options?: EraseOptions): Promise<void>;
  /** Ends `waiting` by having the other tab step aside. */
  takeOver(): void;
}

/** All that accounts need of the device that they run on. */
export interface Device extends Pick<
  AccountContext,
  'now' | 'newId' | 'foreground' | 'preferences'
> {
  link: Link;
  secrets: Secrets;
  signInPage: SignInPage;
  storageLock: StorageLock;
  openConnection(name: string): Promise<Connection>;
  deleteDatabase(name: string): Promise<void>;
  openImageStore(accountId: string): ImageStore;
  /** Removes what an account leaves outside its own files, such as cached pictures. */
  clearLeftovers(): Promise<unknown>;
}

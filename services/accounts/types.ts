import type { Failure } from '@/lib/failure';
import type { Observable } from '@/lib/observable';
import type { AccountContext } from '../context';

export type AccountState =
  | { status: 'opening' }
  /** Another browser tab holds the database. */
  | { status: 'waiting' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; context: AccountContext }
  /** The network refused the session. The diary still opens. */
  | { status: 'lost'; context: AccountContext }
  | { status: 'failed'; failure: Failure };

export interface Accounts {
  state: Observable<AccountState>;
  /** Opens the remembered account without waiting on the network. */
  restore(): Promise<void>;
}

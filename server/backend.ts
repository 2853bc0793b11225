import type { Vault } from './crypto';
import type { Settings } from './settings';
import type { Store } from './store';

/** What every group of routes is given. */
export interface Backend {
  settings: Settings;
  store: Store;
  vault: Vault;
  now: () => number;
  /** The origin at which users reach this server. */
  publicUrl: () => string;
}

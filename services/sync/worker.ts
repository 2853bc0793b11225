import type { AccountContext } from '../context';

export function startSyncing(_context: AccountContext): void {}

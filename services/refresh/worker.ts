import type { AccountContext } from '../context';

export function startRefreshing(_context: AccountContext): void {}

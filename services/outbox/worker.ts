import type { AccountContext } from '../context';

export function startOutbox(_context: AccountContext): void {}

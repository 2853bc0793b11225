import type { AccountContext } from '../context';

export function startPictureCopying(_context: AccountContext): void {}

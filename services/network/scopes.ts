import { FailureError } from '@/lib/failure';
import type { AccountContext } from '../context';

/** The network's refusal of a missing scope has no known shape, so it is caught before the call. */
export function requireScope(context: AccountContext, scope: string): void {
  if (!context.session.scopes().includes(scope)) throw new FailureError({ kind: 'missingScope' });
}

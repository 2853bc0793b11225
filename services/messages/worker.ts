import { quietly } from '@/lib/quietly';
import type { AccountContext } from '../context';
import { onTimedRefresh, onWake } from '../triggers';
import { pollMessages } from './refresh';

/** Keeps the tab's badge current. Failures are shown when Messages is opened and tries again. */
export function startMessagePolling(context: AccountContext): void {
  const poll = (automatic: boolean) => quietly(pollMessages(context, { automatic }));
  onTimedRefresh(context, () => poll(true));
  onWake(context, () => poll(false));
  poll(false);
}

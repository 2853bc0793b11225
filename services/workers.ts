import { quietly } from '@/lib/quietly';
import type { AccountContext } from './context';
import { startDiaryUpkeep } from './diary/worker';
import { startMessagePolling } from './messages/worker';
import { startOutbox } from './outbox/worker';
import { recoverReactions } from './reactions/toggle';
import { startRefreshing } from './refresh/worker';
import { startSyncing } from './sync/worker';

/** Starts the work that goes on while the app is open. It ends when the account closes. */
export function startWorkers(context: AccountContext): void {
  startRefreshing(context);
  startOutbox(context);
  quietly(recoverReactions(context));
  startMessagePolling(context);
  startDiaryUpkeep(context);
  startSyncing(context);
}

import { onWake, type AccountContext } from '../context';
import { pollMessages } from './refresh';

const EVERY_MS = 5 * 60_000;

/** Keeps the tab's badge current. Failures are shown when Messages is opened and tries again. */
export function startMessagePolling(context: AccountContext): void {
  const poll = (automatic: boolean) => void pollMessages(context, { automatic }).catch(() => {});
  const timer = setInterval(() => {
    if (context.preferences.get().backgroundRefresh) poll(true);
  }, EVERY_MS);
  context.signal.addEventListener('abort', () => clearInterval(timer));
  onWake(context, () => poll(false));
  poll(false);
}

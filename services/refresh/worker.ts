import { onWake, type AccountContext } from '../context';
import { matchBetweenRefreshes, refreshAll } from './refresh';

const TIMED_EVERY_MS = 5 * 60_000;
/** A glance at another app, or at a permission prompt, is not worth a refresh. */
const FRESH_FOR_MS = 30_000;

/** Refreshes when the app opens, returns or reconnects, and on a timer while it is in view. */
export function startRefreshing(context: AccountContext): void {
  const { foreground, online, preferences } = context;
  let freshUntil = 0;

  function refresh(automatic: boolean) {
    if (!foreground.get() || !online.get() || context.now() < freshUntil) return;
    freshUntil = context.now() + FRESH_FOR_MS;
    refreshAll(context, { automatic }).catch(() => (freshUntil = 0));
  }

  const timer = setInterval(() => {
    if (preferences.get().backgroundRefresh) refresh(true);
  }, TIMED_EVERY_MS);
  const stops = [
    () => clearInterval(timer),
    online.subscribe(() => {
      if (!online.get()) freshUntil = 0;
    }),
    // If this fails, the cursors stay where they are and the next refresh takes the posts.
    context.db.subscribe((changes) => {
      if (foreground.get() && changes.some(({ type, id }) => type === 'timeline' && id === 'home'))
        matchBetweenRefreshes(context).catch(() => {});
    }),
  ];
  context.signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
  onWake(context, () => refresh(false));
  refresh(false);
}

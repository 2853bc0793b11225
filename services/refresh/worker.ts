import { FailureError, failureOf, type Failure } from '@/lib/failure';
import { createObservable } from '@/lib/observable';
import { quietly } from '@/lib/quietly';
import { perAccount, type AccountContext } from '../context';
import { onCommit, onTimedRefresh, onTurn, onWake } from '../triggers';
import { matchBetweenRefreshes, refreshAll, type RefreshOptions } from './refresh';

/** A glance at another app, or at a permission prompt, is not worth a refresh. */
const FRESH_FOR_MS = 30_000;

const freshnessOf = perAccount(() => ({ until: 0 }));

/** The refresh that runs as the app opens or returns. Its failure stands until any refresh works. */
export const catchUpOf = perAccount(() => ({
  busy: createObservable(false),
  failure: createObservable<Failure | null>(null),
}));

async function refreshInView(context: AccountContext, options: RefreshOptions) {
  freshnessOf(context).until = context.now() + FRESH_FOR_MS;
  try {
    await refreshAll(context, {
      ...options,
      onTimeline(failure) {
        if (!failure) catchUpOf(context).failure.set(null);
        options.onTimeline?.(failure);
      },
    });
  } catch (error) {
    freshnessOf(context).until = 0;
    throw error;
  }
}

/** A pull or a press. It ends with the timeline, and the collections' searches carry on after it. */
export const refreshOnRequest = (context: AccountContext) =>
  new Promise<void>((resolve, reject) => {
    refreshInView(context, {
      onTimeline: (failure) => (failure ? reject(new FailureError(failure)) : resolve()),
    }).catch(reject);
  });

/** Refreshes when the app opens, returns or reconnects, and on a timer while it is in view. */
export function startRefreshing(context: AccountContext): void {
  const { foreground, online } = context;
  const freshness = freshnessOf(context);
  const catchUp = catchUpOf(context);

  function refresh(automatic: boolean) {
    if (!foreground.get() || !online.get() || context.now() < freshness.until) return;
    if (automatic) return quietly(refreshInView(context, { automatic }));
    catchUp.busy.set(true);
    void refreshOnRequest(context)
      .catch((error: unknown) => catchUp.failure.set(failureOf(error)))
      .finally(() => catchUp.busy.set(false));
  }

  onCommit(
    context,
    ({ type, id }) => type === 'timeline' && id === 'home' && foreground.get(),
    // If this fails, the cursors stay where they are and the next refresh takes the posts.
    () => quietly(matchBetweenRefreshes(context)),
  );
  onTurn(context, online, false, () => (freshness.until = 0));
  onTimedRefresh(context, () => refresh(true));
  onWake(context, () => refresh(false));
  refresh(false);
}

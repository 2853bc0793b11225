import type { Change } from '@/db/changes';
import type { Observable } from '@/lib/observable';
import { MINUTE } from '@/lib/time';
import type { AccountContext } from './context';

// What sets a worker going. Each lasts until the account closes.

const TIMED_REFRESH_MS = 5 * MINUTE;

const onClose = ({ signal }: AccountContext, stop: () => void) =>
  signal.addEventListener('abort', stop);

/** Calls `listener` whenever `state` turns to `value`. */
export function onTurn(
  context: AccountContext,
  state: Observable<boolean>,
  value: boolean,
  listener: () => void,
): void {
  const stop = state.subscribe(() => {
    if (state.get() === value) listener();
  });
  onClose(context, stop);
}

/** Calls `listener` whenever the device reconnects or the app returns to the foreground. */
export function onWake(context: AccountContext, listener: () => void): void {
  onTurn(context, context.online, true, listener);
  onTurn(context, context.foreground, true, listener);
}

export function onCommit(
  context: AccountContext,
  matters: (change: Change) => boolean,
  listener: () => void,
): void {
  const stop = context.db.subscribe((changes) => {
    if (changes.some(matters)) listener();
  });
  onClose(context, stop);
}

/** Calls `listener` every few minutes, while "Background refresh" is on. */
export function onTimedRefresh(context: AccountContext, listener: () => void): void {
  const timer = setInterval(() => {
    if (context.preferences.get().backgroundRefresh) listener();
  }, TIMED_REFRESH_MS);
  onClose(context, () => clearInterval(timer));
}

/** One timer. The returned function sets it anew, or with `Infinity` switches it off. */
export function createAlarm(context: AccountContext, ring: () => void): (ms: number) => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  onClose(context, () => clearTimeout(timer));
  return (ms) => {
    clearTimeout(timer);
    if (ms < Infinity && !context.signal.aborted) timer = setTimeout(ring, ms);
  };
}

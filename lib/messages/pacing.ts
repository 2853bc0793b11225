import { MINUTE, SECOND } from '../time';

// The network allows 15 reads of the inbox in 15 minutes.
const WINDOW_MS = 15 * MINUTE;
const ALLOWED = 15;

/** The rest is kept for Refresh, and for checking on a send that got no answer. */
const ALLOWED_UNASKED = 12;
const ALLOWED_IN_A_BURST = 3;
const STEADY_GAP_MS = 90 * SECOND;

/** Of the times of past calls, those that still count. A clock that went back forgets the rest. */
export const recentCalls = (calls: readonly number[], now: number) =>
  calls.filter((at) => Math.abs(now - at) < WINDOW_MS);

/** When the next call is allowed, or null if it is allowed now. */
export function heldUntil(calls: readonly number[], now: number): number | null {
  const recent = recentCalls(calls, now);
  return recent.length < ALLOWED ? null : Math.min(...recent) + WINDOW_MS;
}

/** Whether to look for new messages without being asked. */
export function isPollDue(calls: readonly number[], now: number): boolean {
  const recent = recentCalls(calls, now);
  if (recent.length < ALLOWED_IN_A_BURST) return true;
  return recent.length < ALLOWED_UNASKED && now - Math.max(...recent) >= STEADY_GAP_MS;
}

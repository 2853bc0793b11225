import type { Failure } from '@/lib/failure';
import { isBlockage } from '@/lib/failure/network';
import { DAY, MINUTE } from '@/lib/time';
import type { Limits } from '@/lib/usage/limits';

const WINDOW_MS = 15 * MINUTE;
const LONGEST_WAIT_MS = DAY;
const ALLOWANCES = ['x-rate-limit', 'x-user-limit-24hour', 'x-app-limit-24hour'];

export interface Outcome {
  endpoint: string;
  response: Pick<Response, 'status' | 'headers'>;
  failure: Failure | null;
  now: number;
}

function resetOf({ response, now }: Outcome, allowance: string): number {
  const reset = Number(response.headers.get(`${allowance}-reset`)) * 1000 || 0;
  return Math.min(reset, now + LONGEST_WAIT_MS);
}

/** When the last of the used-up allowances is renewed, or 0 if none is used up. */
function renewalOf(outcome: Outcome): number {
  const usedUp = ALLOWANCES.filter(
    (allowance) => outcome.response.headers.get(`${allowance}-remaining`) === '0',
  );
  return Math.max(0, ...usedUp.map((allowance) => resetOf(outcome, allowance)));
}

/** When the pause that a 429 starts is over. */
export function endOfPause(outcome: Outcome): number {
  const reset = renewalOf(outcome) || resetOf(outcome, 'x-rate-limit');
  // A reset that seems past means that this device's clock is fast.
  if (reset) return reset > outcome.now ? reset : outcome.now + MINUTE;
  const wait = Number(outcome.response.headers.get('retry-after')) * 1000;
  return outcome.now + (wait > 0 ? Math.min(wait, LONGEST_WAIT_MS) : WINDOW_MS);
}

/** The limits after one more reply. Calls overlap, so a success never shortens a wait. */
export function limitsAfter(limits: Limits, outcome: Outcome): Limits {
  const { endpoint, response, failure, now } = outcome;
  const renewal = Math.max(renewalOf(outcome), limits.heldUntil[endpoint] ?? 0);
  const holds = Object.entries({ ...limits.heldUntil, [endpoint]: renewal });
  const paused = response.status === 429;
  const stillBlocked = failure && !paused ? limits.blockage : null;
  return {
    pausedUntil: Math.max(limits.pausedUntil, paused ? endOfPause(outcome) : 0),
    heldUntil: Object.fromEntries(holds.filter(([, until]) => until > now)),
    blockage: failure && isBlockage(failure) ? failure : stillBlocked,
  };
}

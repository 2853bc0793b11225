import { MINUTE, SECOND } from '@/lib/time';
import { plainProblem, Refusal } from './problems';

export const LIMIT_WINDOW = 15 * MINUTE;

const limitHeaders = (limit: number, remaining: number, resetAt: number) => ({
  'x-rate-limit-limit': String(limit),
  'x-rate-limit-remaining': String(remaining),
  'x-rate-limit-reset': String(Math.ceil(resetAt / SECOND)),
});

export const tooManyRequests = (limit: number, resetAt: number) =>
  new Refusal(429, plainProblem(429, 'Too Many Requests'), limitHeaders(limit, 0, resetAt));

export type Limiter = ReturnType<typeof createLimiter>;

export function createLimiter(now: () => number, enforced: boolean) {
  const windows = new Map<string, { used: number; resetAt: number }>();
  return {
    /** Counts one call and returns its headers, or refuses it. */
    spend(key: string, limit: number) {
      const open = windows.get(key);
      const window =
        open && open.resetAt > now() ? open : { used: 0, resetAt: now() + LIMIT_WINDOW };
      if (window.used >= limit) throw tooManyRequests(limit, window.resetAt);
      window.used += 1;
      if (enforced) windows.set(key, window);
      return limitHeaders(limit, limit - window.used, window.resetAt);
    },
    lift: () => {
      enforced = false;
      windows.clear();
    },
  };
}

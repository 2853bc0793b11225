import { STATUS_CODES } from 'node:http';
import { LIMIT_WINDOW, tooManyRequests } from './api/limits';
import { plainProblem, problemType, Refusal } from './api/problems';
import type { RouteName } from './routeNames';
import type { Call } from './traffic';

export interface Fault {
  /** Answers with this status, and with `body` or else a body in X's style. */
  status?: number;
  body?: unknown;
  /** Sent with the answer, even a successful one. */
  headers?: Record<string, string>;
  /** When a 429 ends, in milliseconds since 1970. By default, in 15 minutes. */
  resetAt?: number;
  problem?: keyof typeof PROBLEMS;
  /** Closes the connection without an answer. */
  drop?: boolean;
  /** Waits this many milliseconds, or for this promise. */
  delay?: number | Promise<unknown>;
  /** Lets the call take effect first, so that only its reply is late, lost or replaced. */
  after?: boolean;
  /** How many calls it strikes. By default, all until it is lifted. */
  times?: number;
  when?: (call: Call) => boolean;
}

const PROBLEMS = {
  noCredit: {
    status: 402,
    type: problemType('credits-depleted'),
    title: 'CreditsDepleted',
    detail: 'Your enrolled account does not have any credits to fulfill this request.',
  },
  spendCap: {
    status: 403,
    type: 'about:blank',
    title: 'SpendCapReached',
    detail: 'Your enrolled account has reached its billing cycle spend cap.',
  },
  usageCap: {
    status: 429,
    type: problemType('usage-capped'),
    title: 'UsageCapExceeded',
    detail: 'Usage cap exceeded: Monthly product cap',
    period: 'Monthly',
    scope: 'Product',
  },
};

/** The answer that a fault gives in place of the true one, if it gives any. */
export function refusalOf(fault: Fault, now: number): Refusal | undefined {
  const { status, body, resetAt = now + LIMIT_WINDOW } = fault;
  if (body !== undefined) return new Refusal(status ?? 200, body);
  const problem = fault.problem ?? (status === 402 ? 'noCredit' : undefined);
  if (problem) return new Refusal(PROBLEMS[problem].status, PROBLEMS[problem]);
  if (status === undefined) return undefined;
  if (status === 429) return tooManyRequests(180, resetAt);
  return new Refusal(status, plainProblem(status, STATUS_CODES[status] ?? 'Error'));
}

/** `api` stands for every route that takes a user's token. */
type Target = RouteName | 'api';

export type Faults = ReturnType<typeof createFaults>;

export const isApiCall = ({ path }: Call) => /^\/2\/(?!oauth2)/.test(path);

export function createFaults() {
  const active = new Set<{ targets: Target[]; fault: Fault; left: number }>();
  return {
    /** Returns a function that lifts the fault. */
    add: (target: Target | Target[], fault: Fault) => {
      const entry = { targets: [target].flat(), fault, left: fault.times ?? Infinity };
      active.add(entry);
      return () => void active.delete(entry);
    },
    clear: () => active.clear(),
    /** The earliest fault that applies to the call. */
    take(call: Call) {
      const aimed = (target: Target) =>
        target === 'api' ? isApiCall(call) : target === call.route;
      const entry = [...active].find(
        ({ targets, fault, left }) =>
          left > 0 && targets.some(aimed) && (fault.when?.(call) ?? true),
      );
      if (entry && --entry.left === 0) active.delete(entry);
      return entry?.fault;
    },
  };
}

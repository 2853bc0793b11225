import { FailureError, failureOf } from '@/lib/failure';
import { createObservable } from '@/lib/observable';
import { sumOf, type JobState, type Tally } from '@/lib/transfer/types';
import { perAccount, type AccountContext } from '../context';

const REPORT_MS = 100;

export interface Job {
  signal: AbortSignal;
  /** Reports progress, and throws if the job has been cancelled. */
  advance(step?: JobState['step'], progress?: number | null): Promise<void>;
  /** Adds to the totals. Count only what has been committed. */
  count(tally: Tally): void;
}

/** An account runs one long job at a time. It goes on when its screen is left. */
export const currentJob = perAccount(() => ({
  state: createObservable<JobState | null>(null),
  stop: new AbortController(),
}));

export const cancelJob = (context: AccountContext) => currentJob(context).stop.abort();

/** A job that fails or is cancelled ends normally, since what it did until then still counts. */
export async function runJob(
  context: AccountContext,
  kind: JobState['kind'],
  work: (job: Job) => Promise<void>,
): Promise<JobState> {
  const current = currentJob(context);
  if (current.state.get()?.outcome === null) throw new FailureError({ kind: 'transferRunning' });
  current.stop = new AbortController();
  const signal = AbortSignal.any([context.signal, current.stop.signal]);
  let state: JobState = { kind, step: 'starting', progress: null, tally: {}, outcome: null };
  let reportedAt = 0;

  async function advance(step = state.step, progress = state.progress) {
    const due = step !== state.step || Math.abs(context.now() - reportedAt) >= REPORT_MS;
    state = { ...state, step, progress };
    if (due) {
      current.state.set(state);
      // A phone's files answer at once, so nothing else would let the screen draw or hear Cancel.
      // In the background nobody is looking, and timers are slowed or stopped.
      if (context.foreground.get()) await new Promise((resume) => setTimeout(resume, 0));
      reportedAt = context.now();
    }
    if (signal.aborted) throw new FailureError({ kind: 'cancelled' });
  }

  const count = (tally: Tally) => void (state = { ...state, tally: sumOf(state.tally, tally) });

  current.state.set(state);
  const outcome = await work({ signal, advance, count }).then(() => 'done' as const, failureOf);
  state = { ...state, outcome };
  current.state.set(state);
  return state;
}

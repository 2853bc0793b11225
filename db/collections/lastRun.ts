import type { Failure } from '@/lib/failure';
import { storedValue } from '../values';

export interface RunResult {
  at: number;
  newPosts: number;
  /** Additions to collections. */
  gathered: number;
  failure: Failure | null;
}

/** The latest refresh that nobody asked for: in the background, or on the timer. */
export const lastAutomaticRun = storedValue<RunResult | null>('lastAutomaticRun', null);

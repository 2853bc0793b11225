import { SECOND } from '@/lib/time';

export const SHORTEST_INTERVAL_MINUTES = 15;

/** iOS can end a background run after about 30 seconds, and gives no notice that can be relied on. */
export const TIME_BUDGET_MS = 25 * SECOND;

/** `signal` aborts when time is up. Resolves to whether the work succeeded. */
export type BackgroundWork = (signal: AbortSignal) => Promise<boolean>;

/** When the work can run: also with the app closed, only in an open tab, or not in the background. */
export type BackgroundReach = 'always' | 'whileOpen' | 'restricted';

export interface BackgroundTask {
  /** Must be called as the bundle loads: the system may start it with no screen at all. */
  define(work: BackgroundWork): void;
  setScheduled(scheduled: boolean): Promise<void>;
  reach(): Promise<BackgroundReach>;
}

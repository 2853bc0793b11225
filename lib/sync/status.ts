import type { Failure } from '../failure';

export interface SyncOutcome {
  succeededAt: number | null;
  /** Why the last attempt left something undone. */
  failure: Failure | null;
}

export interface SyncStatus extends SyncOutcome {
  waiting: number;
  /** From 0 to 1 while the whole diary is being fetched, and otherwise null. */
  progress: number | null;
}

export function stateOf({ failure, progress, waiting, succeededAt }: SyncStatus) {
  if (failure) return 'failed';
  if (progress !== null) return 'fetching';
  if (waiting > 0) return 'waiting';
  return succeededAt === null ? 'never' : 'synced';
}

import type { Failure } from '../failure';

export const MOVED = ['entries', 'notes', 'images', 'collections', 'filed'] as const;
export const SKIPPED = [
  'known',
  'editedSince',
  'removed',
  'reposts',
  'superseded',
  'unavailable',
  'unreadable',
  'imagesMissing',
  'imagesNotHere',
] as const;

export type Skip = (typeof SKIPPED)[number];

/** What a job has moved, and what it has left out for each reason. */
export type Tally = Partial<Record<(typeof MOVED)[number] | Skip, number>>;

export function sumOf(...tallies: Tally[]): Tally {
  const sum: Tally = {};
  for (const name of [...MOVED, ...SKIPPED]) {
    const total = tallies.reduce((count, tally) => count + (tally[name] ?? 0), 0);
    if (total > 0) sum[name] = total;
  }
  return sum;
}

export interface JobState {
  kind: 'export' | 'restore' | 'bookmarks' | 'xArchive';
  step: 'starting' | 'checking' | 'checkingImages' | 'syncing' | 'adding' | 'packing';
  /** Of the step, from 0 to 1. Null when its length is unknown. */
  progress: number | null;
  tally: Tally;
  /** Null while it runs. */
  outcome: 'done' | Failure | null;
}

import type { SyncOutcome } from '@/lib/sync/status';
import { storedValue } from '../values';
import type { Kind } from './tables';

/** The server's cursor, which is opaque. Null before the first page. */
export const syncCursor = storedValue<string | null>('sync.cursor', null);

/** From 0 to 1 while a first or full pull has pages to come. */
export const fullPullProgress = storedValue<number | null>('sync.progress', null);

/** The versions in the last push, until the server is known to have them. */
export const batchInFlight = storedValue<{
  id: string;
  versions: { kind: Kind; id: string; updatedAt: number; device: string }[];
} | null>('sync.batch', null);

export const syncOutcome = storedValue<SyncOutcome>('sync.outcome', {
  succeededAt: null,
  failure: null,
});

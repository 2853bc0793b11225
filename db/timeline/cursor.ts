import type { Feed } from '@/lib/timeline/rows';
import { storedValue } from '../values';

export interface IdRange {
  sinceId: string;
  untilId: string;
}

interface FeedCursor {
  fetched: boolean;
  newestId: string | null;
  /** Null once the network has nothing older. */
  oldestId: string | null;
  /** The stretch just below the newest post, where one may yet become visible. */
  unsettled: IdRange | null;
}

export const NEVER_FETCHED: FeedCursor = {
  fetched: false,
  newestId: null,
  oldestId: null,
  unsettled: null,
};

export const feedCursor = (feed: Feed) => storedValue(`cursor:${feed}`, NEVER_FETCHED);

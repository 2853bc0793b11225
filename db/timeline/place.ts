import type { Feed, Place } from '@/lib/timeline/rows';
import { storedValue } from '../values';

export const readingPlace = (feed: Feed) => storedValue<Place | null>(`place:${feed}`, null);

/** The newest post that has been on screen. The "N new" banner counts from it. */
export const newestSeen = (feed: Feed) => storedValue<string | null>(`seen:${feed}`, null);

/** Keeps 16 MB of pages in memory, enough for the upper levels of every index. */
export const TUNING = 'PRAGMA cache_size = -16000';

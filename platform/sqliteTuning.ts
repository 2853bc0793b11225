/**
 * A new database gets pages of 8 KB, since only two or three entries fit the default. 16 MB of them
 * stay in memory, enough for the upper levels of every index.
 */
export const TUNING = 'PRAGMA page_size = 8192; PRAGMA cache_size = -16000';

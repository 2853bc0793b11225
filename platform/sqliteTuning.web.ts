/**
 * One tab at a time has the database. Saying so spares SQLite checking the file before each query
 * and making a journal for each write, and every file operation is slow in a browser.
 */
export const TUNING = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -16000';

/**
 * Every file operation is slow in a browser, whatever its size. Large pages make them fewer, in a
 * new database. Saying that one tab at a time has the database spares SQLite checking the file
 * before each query and making a journal for each write.
 */
export const TUNING =
  'PRAGMA page_size = 32768; PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -16000';

import { Directory, File, Paths } from 'expo-file-system';

// Expo's own mock is a file system in memory. This adds what can befall a phone's.

let documents;
let full;
const original = Paths.document;
const { write } = File.prototype;

Object.defineProperty(Paths, 'document', { get: () => new Directory(documents.uri) });

File.prototype.write = function (...content) {
  if (full) throw new Error('write failed: ENOSPC (No space left on device)');
  return write.apply(this, content);
};

beforeEach(() => {
  for (const folder of [documents ?? original, Paths.cache])
    folder.list().forEach((item) => item.delete());
  documents = original;
  full = false;
});

export const setDiskFull = (isFull) => void (full = isFull);

/** Gives the document folder a new path, as an update does on iOS. */
export async function moveDocuments() {
  const moved = new Directory(`${documents.uri.replace(/\/$/, '')}-moved/`);
  moved.create({ intermediates: true, idempotent: true });
  for (const item of documents.list()) await item.move(moved);
  documents = moved;
}

let cached = 0;

/** Puts bytes where pickers and editors leave their results. */
export function cacheFile(bytes, extension) {
  const file = new File(Paths.cache, `${++cached}.${extension}`);
  file.write(new Uint8Array(bytes));
  return file;
}

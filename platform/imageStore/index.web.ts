import { fileNameOf } from './fileName';
import type { ImageStore } from './types';

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** Keeps images beside the database, in the origin's private file system. */
export function openImageStore(accountId: string): ImageStore {
  const folderName = `images-${fileNameOf(accountId)}`;
  const addresses = new Map<string, string>();
  let persisted: Promise<boolean> | undefined;

  async function handleOf(key: string, options?: { create: boolean }) {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle(folderName, { create: true });
    return { folder, file: await folder.getFileHandle(fileNameOf(key), options) };
  }

  const fileOf = (key: string) => handleOf(key).then(({ file }) => file.getFile(), nullIfMissing);

  function forgetAddress(key: string) {
    const address = addresses.get(key);
    if (address) URL.revokeObjectURL(address);
    addresses.delete(key);
  }

  return {
    async write(key, bytes) {
      // A browser short of space may clear a site that has not asked to stay.
      persisted ??= navigator.storage.persist();
      const { file } = await handleOf(key, { create: true });
      const stream = await file.createWritable();
      await stream.write(bytes as Uint8Array<ArrayBuffer>);
      await stream.close();
      forgetAddress(key);
    },
    async read(key) {
      const file = await fileOf(key);
      return file && new Uint8Array(await file.arrayBuffer());
    },
    async uri(key) {
      const file = addresses.has(key) ? null : await fileOf(key);
      // Any image type will do, since browsers read the real one from the bytes. Naming one stops
      // the address from ever opening as a page.
      if (file && !addresses.has(key))
        addresses.set(key, URL.createObjectURL(file.slice(0, file.size, 'image/jpeg')));
      return addresses.get(key) ?? null;
    },
    async remove(key) {
      forgetAddress(key);
      await handleOf(key).then(({ folder, file }) => folder.removeEntry(file.name), nullIfMissing);
    },
    async removeAll() {
      [...addresses.keys()].forEach(forgetAddress);
      const root = await navigator.storage.getDirectory();
      await root.removeEntry(folderName, { recursive: true }).catch(nullIfMissing);
    },
  };
}

import { Directory, File, Paths } from 'expo-file-system';
import { fileNameOf } from './fileName';
import type { ImageStore } from './types';

export function openImageStore(accountId: string): ImageStore {
  // iOS moves the document folder when the app is updated, so its address is never kept.
  const folder = () => new Directory(Paths.document, 'images', fileNameOf(accountId));
  const fileOf = (key: string) => new File(folder(), fileNameOf(key));
  const ifPresent = <Item extends File | Directory>(item: Item) => (item.exists ? item : null);

  return {
    async write(key, bytes) {
      folder().create({ intermediates: true, idempotent: true });
      fileOf(key).write(bytes);
    },
    read: async (key) => ifPresent(fileOf(key))?.bytes() ?? null,
    uri: async (key) => ifPresent(fileOf(key))?.uri ?? null,
    remove: async (key) => ifPresent(fileOf(key))?.delete(),
    removeAll: async () => ifPresent(folder())?.delete(),
  };
}

import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { IncomingFile } from './types';

/** The asset is the picker's own copy, which unlike a cloud drive's stream can be read at any place. */
export function openPicked({ uri }: DocumentPickerAsset): IncomingFile {
  const copy = new File(uri);
  const handle = copy.open(FileMode.ReadOnly);
  return {
    size: copy.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      if (copy.exists) copy.delete();
    },
  };
}

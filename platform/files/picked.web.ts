import type { DocumentPickerAsset } from 'expo-document-picker';
import type { IncomingFile } from './types';

export function openPicked({ uri, file }: DocumentPickerAsset): IncomingFile {
  const blob = file ?? new Blob();
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: () => URL.revokeObjectURL(uri),
  };
}

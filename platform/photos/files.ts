import { File } from 'expo-file-system';

export const readBytes = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

/** The picker and the encoder leave copies in the cache, which would outlive a deleted photo. */
export function discard(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

import { File } from 'expo-file-system';

/** What the share sheet has been given. */
export const sharedFiles = [];
beforeEach(() => void sharedFiles.splice(0));

export async function shareAsync(uri, { mimeType }) {
  const file = new File(uri);
  sharedFiles.push({ name: file.name, mimeType, bytes: await file.bytes() });
}

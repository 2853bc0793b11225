import { cacheFile } from './fileSystem';

let chosen;
beforeEach(() => void (chosen = null));

/** The bytes of the file that the user picks next. With none, the user cancels. */
export const chooseFile = (bytes) => void (chosen = bytes);

export async function getDocumentAsync() {
  if (!chosen) return { canceled: true, assets: null };
  const { uri, name, size } = cacheFile(chosen, 'zip');
  chosen = null;
  return { canceled: false, assets: [{ uri, name, size }] };
}

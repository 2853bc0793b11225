import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportFolder } from './types';

const folder = () => new Directory(Paths.cache, 'export');

export const exportFolder: ExportFolder = {
  async create(name) {
    const file = new File(folder(), name);
    file.create({ intermediates: true });
    const handle = file.open(FileMode.WriteOnly);
    const close = async () => handle.close();
    return { write: async (bytes) => handle.writeBytes(bytes), finish: close, abandon: close };
  },
  async clear() {
    if (folder().exists) folder().delete();
  },
};

/** Opens the share sheet, which also saves to the device's files. */
export async function handOverExport(): Promise<void> {
  for (const { uri } of folder().list())
    await shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}

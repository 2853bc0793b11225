import type { ExportFolder } from './types';

// An export is written to the origin's private file system, so that it never has to fit in memory.

const folder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('export', { create: true });

let link: HTMLAnchorElement | null = null;

export const exportFolder: ExportFolder = {
  async create(name) {
    const file = await (await folder()).getFileHandle(name, { create: true });
    const stream = await file.createWritable();
    return {
      write: (bytes) => stream.write(bytes),
      abandon: () => stream.abort(),
      async finish() {
        await stream.close();
        const href = URL.createObjectURL(await file.getFile());
        link = Object.assign(document.createElement('a'), { href, download: name });
      },
    };
  },
  async clear() {
    if (link) URL.revokeObjectURL(link.href);
    link = null;
    const root = await navigator.storage.getDirectory();
    await root.removeEntry((await folder()).name, { recursive: true });
  },
};

export const handOverExport = async (): Promise<void> => link?.click();

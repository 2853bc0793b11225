import {
  DATA_FOLDER,
  FORMAT,
  MANIFEST,
  type ExportedCollection,
  type ExportedEntry,
} from '../format';
import type { ZipWriter } from '../zip/write';

/** Small enough for any JSON tool, and for a phone, to read a file in one go. */
const FILE_LENGTH = 500_000;

interface About {
  exportedAt: number;
  account: { id: string; handle: string; name: string };
  collections: ExportedCollection[];
}

/** Writes the JSON that a restore reads. */
export function dataWriter(zip: ZipWriter) {
  const entryFiles: string[] = [];
  const lines: string[] = [];
  let length = 0;

  function flush() {
    const name = `entries-${String(entryFiles.length + 1).padStart(4, '0')}.json`;
    entryFiles.push(name);
    length = 0;
    return zip.addText(DATA_FOLDER + name, `[\n${lines.splice(0).join(',\n')}\n]\n`);
  }

  return {
    async add(entry: ExportedEntry) {
      const line = JSON.stringify(entry);
      lines.push(line);
      length += line.length;
      if (length >= FILE_LENGTH) await flush();
    },
    async finish(about: About) {
      if (lines.length > 0) await flush();
      const manifest = JSON.stringify({ ...FORMAT, ...about, entryFiles }, null, 2);
      await zip.addText(DATA_FOLDER + MANIFEST, `${manifest}\n`);
    },
  };
}

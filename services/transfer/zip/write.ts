import { deflateSync, strToU8, Zip, ZipPassThrough } from 'fflate';
import type { OutgoingFile } from '@/platform/files/types';

// fflate writes and zip.js reads. fflate can neither seek nor check what it reads, while zip.js
// takes twice the memory and ten times as long for each of the many small files that it writes.

const BLOCK_BYTES = 1024 * 1024;

class Stored extends ZipPassThrough {
  /** Says that the sizes follow the data. fflate would say so in only one of a file's two headers. */
  flag = 0b100;
}

/** Unlike fflate's `ZipDeflate`, it keeps no compressor alive until the archive ends. */
class Deflated extends Stored {
  override compression = 8;

  protected override process(bytes: Uint8Array) {
    this.ondata(null, deflateSync(bytes, { level: 3 }), true);
  }
}

export type ZipWriter = ReturnType<typeof writeZip>;

export function writeZip(file: OutgoingFile) {
  const waiting: Uint8Array[] = [];
  let waitingBytes = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    waiting.push(bytes);
    waitingBytes += bytes.length;
  });

  function flush() {
    const block = new Uint8Array(waitingBytes);
    for (const bytes of waiting.splice(0)) {
      block.set(bytes, block.length - waitingBytes);
      waitingBytes -= bytes.length;
    }
    return file.write(block);
  }

  async function add(part: Stored, bytes: Uint8Array) {
    zip.add(part);
    part.push(bytes, true);
    if (waitingBytes >= BLOCK_BYTES) await flush();
  }

  return {
    addText: (name: string, text: string) => add(new Deflated(name), strToU8(text)),
    addImage: (name: string, bytes: Uint8Array) => add(new Stored(name), bytes),
    async finish() {
      zip.end();
      await flush();
      await file.finish();
    },
  };
}

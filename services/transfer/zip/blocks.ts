import type { IncomingFile } from '@/platform/files/types';

const BLOCK_BYTES = 256 * 1024;
const MOST_BLOCKS = 8;

/**
 * Reads a file in blocks and keeps the latest few. A ZIP is read in many small pieces that lie
 * side by side, and each real read is a call to another thread or process.
 */
export function readInBlocks(file: IncomingFile): IncomingFile['read'] {
  const blocks = new Map<number, Promise<Uint8Array>>();

  function blockAt(start: number) {
    const block = blocks.get(start) ?? file.read(start, Math.min(BLOCK_BYTES, file.size - start));
    blocks.set(start, block);
    const [oldest = start] = blocks.keys();
    if (blocks.size > MOST_BLOCKS) blocks.delete(oldest);
    return block;
  }

  return async (offset, length) => {
    if (length > BLOCK_BYTES) return file.read(offset, length);
    const end = Math.min(offset + length, file.size);
    const bytes = new Uint8Array(Math.max(end - offset, 0));
    for (let start = offset - (offset % BLOCK_BYTES); start < end; start += BLOCK_BYTES) {
      const from = Math.max(offset, start);
      bytes.set((await blockAt(start)).subarray(from - start, end - start), from - offset);
    }
    return bytes;
  };
}

// This build of zip.js needs no WebAssembly, which Hermes lacks.
import * as zipJs from '@zip.js/zip.js/index-native.cjs';
import { FailureError, type Failure } from '@/lib/failure';
import type { IncomingFile } from '@/platform/files/types';
import { readInBlocks } from './blocks';

/** The list of a ZIP's files is read in one piece. This is room for half a million. */
const LARGEST_READ = 64 * 1024 * 1024;

/** A file inside a ZIP. Its name is only ever compared: it never reaches a file system. */
export interface Part {
  name: string;
  size: number;
  /** Where it lies in the ZIP. Parts are read soonest in this order. */
  offset: number;
  bytes(): Promise<Uint8Array>;
  /** Hands over the content piece by piece, waiting for each to be taken. */
  stream(take: (bytes: Uint8Array) => Promise<void>): Promise<void>;
}

/** Lists the parts anew on each call. Each holds kilobytes, so keep few of them. */
export type Zip = () => AsyncIterable<Part>;

class Source extends zipJs.Reader<IncomingFile> {
  private readonly read: IncomingFile['read'];

  constructor(file: IncomingFile) {
    super(file);
    this.read = readInBlocks(file);
    this.size = file.size;
  }

  override readUint8Array(offset: number, length: number) {
    if (length > LARGEST_READ) throw new FailureError({ kind: 'zipTooLarge' });
    return this.read(offset, length);
  }
}

function explained(error: unknown, otherwise: Failure) {
  if (error instanceof FailureError) return error;
  const known: Record<string, Failure> = {
    [zipJs.ERR_ENCRYPTED]: { kind: 'zipLocked' },
    [zipJs.ERR_ENCRYPTED_CENTRAL_DIRECTORY]: { kind: 'zipLocked' },
    [zipJs.ERR_UNSUPPORTED_COMPRESSION]: { kind: 'zipUnsupported' },
    [zipJs.ERR_SPLIT_ZIP_FILE]: { kind: 'zipUnsupported' },
  };
  return new FailureError(known[(error as Error).message] ?? otherwise, { cause: error });
}

function partOf(entry: zipJs.FileEntry): Part {
  // Some Windows tools write backslashes.
  const name = entry.filename.replaceAll('\\', '/');
  const damaged = (error: unknown) =>
    Promise.reject(explained(error, { kind: 'partDamaged', name }));
  return {
    name,
    size: entry.uncompressedSize,
    offset: entry.offset,
    bytes: () => entry.getData(new zipJs.Uint8ArrayWriter()).catch(damaged),
    async stream(take) {
      let taken = Promise.resolve();
      const sink = new WritableStream<Uint8Array>({ write: (bytes) => (taken = take(bytes)) });
      // What `take` throws, such as a full disk, is no fault of the file's.
      await entry.getData(sink).catch((error: unknown) => taken.then(() => damaged(error)));
    },
  };
}

export async function readZip(file: IncomingFile): Promise<Zip> {
  if (String.fromCharCode(...(await file.read(0, 2))) !== 'PK')
    throw new FailureError({ kind: 'notZip' });
  return async function* () {
    const reader = new zipJs.ZipReader(new Source(file), {
      // Tools get headers wrong in harmless ways. The checksum says whether the content is right.
      strictness: 'tolerant',
      checkCrc32: true,
      useWebWorkers: false,
    });
    try {
      for await (const entry of reader.getEntriesGenerator())
        if (!entry.directory) yield partOf(entry);
    } catch (error) {
      throw explained(error, { kind: 'zipCutOff' });
    }
  };
}

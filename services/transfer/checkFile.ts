import { LARGEST_IMAGE } from '@/lib/diary/snapshot';
import type { AccountContext } from '../context';
import { commit, type Batch } from './batch';
import type { Job } from './job';
import { partsWhere } from './zip/contents';
import type { Part, Zip } from './zip/read';

/** With more images than this, a ZIP is listed several times instead of being held whole. */
const MOST_HELD = 10_000;
/** Images that several entries share, as an author's avatar is, are kept in memory up to this. */
const MOST_SHARED_BYTES = 16 * 1024 * 1024;

/** Reads a file from its start, giving the same batches each time. */
export type ReadBatches = (take: (batch: Batch) => Promise<void>) => Promise<void>;

const imageAmong = (paths: Pick<Set<string>, 'has'>) => (part: Part) =>
  paths.has(part.name) && part.size > 0 && part.size <= LARGEST_IMAGE;

/**
 * Reads all that will be used of a file and writes nothing, so that a fault anywhere in it leaves
 * the diary as it was. Returns the function that then adds it.
 */
export async function checkFile(context: AccountContext, job: Job, zip: Zip, read: ReadBatches) {
  // Consecutive batches share one set of paths, and so one listing of the ZIP.
  let paths = new Set<string>();
  const pathsByBatch: Set<string>[] = [];
  const uses = new Map<string, number>();
  await read(({ imagePaths, progress }) => {
    if (paths.size > MOST_HELD) paths = new Set();
    for (const path of imagePaths) {
      paths.add(path);
      uses.set(path, (uses.get(path) ?? 0) + 1);
    }
    pathsByBatch.push(paths);
    return job.advance('checking', progress);
  });
  const shared = await checkImages(job, zip, uses);

  return async function addToDiary() {
    let held: { paths?: Set<string>; parts: Map<string, Part> } = { parts: new Map() };
    await job.advance('adding', 0);
    await read(async (batch) => {
      const needed = pathsByBatch.shift();
      if (needed && needed !== held.paths) {
        held = { paths: needed, parts: new Map() };
        for (const part of await partsWhere(job, zip, imageAmong(needed)))
          held.parts.set(part.name, { ...part, ...shared.get(part.name) });
      }
      job.count(await commit(context, job, batch, held.parts));
      await job.advance('adding', batch.progress);
    });
  };
}

/** Returns the shared images, which need not be read again. */
async function checkImages(job: Job, zip: Zip, uses: ReadonlyMap<string, number>) {
  const shared = new Map<string, Pick<Part, 'bytes'>>();
  let room = MOST_SHARED_BYTES;
  let checked = 0;
  for await (const part of zip()) {
    if (imageAmong(uses)(part)) {
      const bytes = await part.bytes();
      if (uses.get(part.name) !== 1 && bytes.length <= room) {
        shared.set(part.name, { bytes: () => Promise.resolve(bytes) });
        room -= bytes.length;
      }
      checked += 1;
    }
    await job.advance('checkingImages', checked / (uses.size || 1));
  }
  return shared;
}

import { LARGEST_IMAGE } from '@/lib/diary/snapshot';
import type { AccountContext } from '../context';
import { commit, type Batch } from './batch';
import type { Job } from './job';
import { partsWhere } from './zip/contents';
import type { Part, Zip } from './zip/read';

/** With more images than this, a ZIP is listed several times instead of being held whole. */
const MOST_HELD = 10_000;

/** Reads a file from its start, giving the same batches each time. */
export type ReadBatches = (take: (batch: Batch) => Promise<void>) => Promise<void>;

const imageAmong = (paths: ReadonlySet<string>) => (part: Part) =>
  paths.has(part.name) && part.size > 0 && part.size <= LARGEST_IMAGE;

/**
 * Reads all that will be used of a file and writes nothing, so that a fault anywhere in it leaves
 * the diary as it was. Returns the function that then adds it.
 */
export async function checkFile(context: AccountContext, job: Job, zip: Zip, read: ReadBatches) {
  // Consecutive batches share one set of paths, and so one listing of the ZIP.
  let paths = new Set<string>();
  const pathsByBatch: Set<string>[] = [];
  await read(({ imagePaths, progress }) => {
    if (paths.size > MOST_HELD) paths = new Set();
    imagePaths.forEach((path) => paths.add(path));
    pathsByBatch.push(paths);
    return job.advance('checking', progress);
  });
  await checkImages(job, zip, new Set([...new Set(pathsByBatch)].flatMap((some) => [...some])));

  return async function addToDiary() {
    let held: { paths?: Set<string>; parts: Map<string, Part> } = { parts: new Map() };
    await job.advance('adding', 0);
    await read(async (batch) => {
      const needed = pathsByBatch.shift();
      if (needed && needed !== held.paths) {
        held = { paths: needed, parts: new Map() };
        for (const part of await partsWhere(job, zip, imageAmong(needed)))
          held.parts.set(part.name, part);
      }
      job.count(await commit(context, job, batch, held.parts));
      await job.advance('adding', batch.progress);
    });
  };
}

async function checkImages(job: Job, zip: Zip, paths: ReadonlySet<string>) {
  let checked = 0;
  for await (const part of zip()) {
    if (imageAmong(paths)(part)) {
      await part.bytes();
      checked += 1;
    }
    await job.advance('checkingImages', checked / (paths.size || 1));
  }
}

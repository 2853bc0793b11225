import { markCopied } from '@/db/diary/imageWork';
import {
  imagesToDownload,
  imagesToUpload,
  markUploaded,
  markVanished,
  postponeDownloads,
} from '@/db/sync/images';
import { chunk } from '@/lib/chunk';
import type { Cycle } from './types';

/** A long queue of images is spread over cycles, so that a new note never waits behind it. */
const IMAGES_PER_CYCLE = 60;
const AT_ONCE = 4;

/** Moves images a few at a time. What succeeded is saved before a failure is thrown. */
async function transfer<Result>(
  keys: readonly string[],
  move: (key: string) => Promise<Result>,
  save: (keysThatEnded: (result: Result) => string[]) => Promise<void>,
) {
  for (const group of chunk(keys, AT_ONCE)) {
    const results = new Map<string, Result>();
    const moves = group.map(async (key) => results.set(key, await move(key)));
    await Promise.allSettled(moves);
    await save((result) => group.filter((key) => results.get(key) === result));
    await Promise.all(moves);
  }
}

const uploadQueue = ({ context, refused }: Cycle) =>
  context.db.read((reader) => imagesToUpload(reader, [...refused.keys()], IMAGES_PER_CYCLE));

const downloadQueue = ({ context }: Cycle) =>
  context.db.read((reader) => imagesToDownload(reader, context.now(), IMAGES_PER_CYCLE));

export const imagesAreWaiting = async (cycle: Cycle) =>
  (await uploadQueue(cycle)).length > 0 || (await downloadQueue(cycle)).length > 0;

export async function uploadImages(cycle: Cycle) {
  const { context, backend, refused } = cycle;
  await transfer(
    await uploadQueue(cycle),
    async (key) => {
      const bytes = await context.images.read(key);
      if (!bytes) return 'vanished';
      const result = await backend.upload(key, bytes);
      if (result !== 'uploaded') refused.set(key, result);
      return result;
    },
    (keysThatEnded) =>
      context.db.write(async (tx) => {
        await markUploaded(tx, keysThatEnded('uploaded'));
        await markVanished(tx, keysThatEnded('vanished'));
      }),
  );
}

export async function downloadImages(cycle: Cycle) {
  const { context, backend } = cycle;
  await transfer(
    await downloadQueue(cycle),
    async (key) => {
      const bytes = await backend.download(key);
      if (!bytes) return 'missing';
      await context.images.write(key, bytes);
      return 'stored';
    },
    (keysThatEnded) =>
      context.db.write(async (tx) => {
        await markCopied(tx, keysThatEnded('stored'));
        await postponeDownloads(tx, keysThatEnded('missing'), context.now());
      }),
  );
}

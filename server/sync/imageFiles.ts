import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { millisecondsInDay } from 'date-fns/constants';
import { SYNC_LIMITS } from '@/protocol/sync';
import { Refusal } from '../errors';

const ABANDONED_AFTER_MS = millisecondsInDay;

const incomingFolder = (dataDir: string) => join(dataDir, 'images', 'incoming');

export const imagePath = (dataDir: string, accountId: string, key: string) =>
  join(dataDir, 'images', `account-${encodeURIComponent(accountId)}`, key);

export const makeImageFolder = (dataDir: string) =>
  mkdir(incomingFolder(dataDir), { recursive: true, mode: 0o700 });

/** Streams a body to a file of its own, which is gone after `use` unless that has placed it. */
export async function receiveFile(
  dataDir: string,
  body: Readable,
  use: (path: string, size: number) => Promise<void>,
) {
  const path = join(incomingFolder(dataDir), randomUUID());
  let size = 0;
  async function* measured() {
    // The connection must outlive a refusal, to carry it.
    for await (const part of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      size += part.length;
      if (size > SYNC_LIMITS.imageBytes) throw imageTooLarge();
      yield part;
    }
  }
  try {
    await pipeline(measured, createWriteStream(path, { flush: true }));
    await use(path, size);
  } finally {
    await rm(path, { force: true });
  }
}

export const imageTooLarge = () => new Refusal(413, 'tooLarge', { limit: SYNC_LIMITS.imageBytes });

async function flushFolder(path: string) {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Moves a received file to its place, in a way that survives a power cut. */
export async function placeFile(from: string, to: string) {
  const folder = dirname(to);
  if (await mkdir(folder, { recursive: true })) await flushFolder(dirname(folder));
  await rename(from, to);
  await flushFolder(folder);
}

/** Null when there is no such file. */
export const sizeOfFile = (path: string) => statOrNull(path).then((file) => file?.size ?? null);

const statOrNull = (path: string) =>
  stat(path).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    return null;
  });

/** Removes the uploads that a killed process left half written. */
export async function removeAbandonedFiles(dataDir: string, now: number) {
  for (const name of await readdir(incomingFolder(dataDir))) {
    const path = join(incomingFolder(dataDir), name);
    const file = await statOrNull(path);
    if (file && file.mtimeMs < now - ABANDONED_AFTER_MS) await rm(path, { force: true });
  }
}

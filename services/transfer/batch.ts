import type { Transaction } from '@/db/database';
import type { Image } from '@/db/diary/imageWork';
import { lackingAmong, markStored } from '@/db/diary/images';
import { markVanished, uploadAgain } from '@/db/sync/images';
import { chunk } from '@/lib/chunk';
import { sumOf, type Tally } from '@/lib/transfer/types';
import type { AccountContext } from '../context';
import type { Job } from './job';
import type { Part } from './zip/read';

const WRITTEN_AT_ONCE = 4;

interface NamedImage {
  key: string;
  /** Its path in the ZIP, if it is meant to be there. */
  path: string | null;
}

/** What one transaction adds to the diary. */
export interface Batch {
  /** How far through the file it ends, from 0 to 1. */
  progress: number;
  /** Every path that `write` may name. */
  imagePaths: string[];
  write(tx: Transaction): Promise<{ tally: Tally; images: NamedImage[] }>;
}

const keysOf = (images: readonly Image[]) => images.map(({ key }) => key);

/** Tells sync what became of images that this device lacked. */
async function recordImages(tx: Transaction, found: readonly Image[], absent: readonly Image[]) {
  await markStored(tx, keysOf(found));
  // The server may lack them too, and the user's own photo can be had nowhere else.
  await uploadAgain(
    tx,
    keysOf(found.filter(({ sourceUrl, failures }) => !sourceUrl || failures > 0)),
  );
  // Sync would wait for ever to upload a photo that has no bytes, and hold its caption back.
  await markVanished(tx, keysOf(absent.filter(({ sourceUrl }) => !sourceUrl)));
  if (found.length > 0) tx.announce('unsent');
}

/** Images are written inside the transaction, so that no record is ever seen without its own. */
export async function commit(
  context: AccountContext,
  job: Job,
  batch: Batch,
  parts: ReadonlyMap<string, Part>,
) {
  const written: Image[] = [];

  async function store([part, copies]: [Part, Image[]]) {
    const bytes = await part.bytes();
    written.push(...copies);
    for (const { key } of copies) await context.images.write(key, bytes);
  }

  async function storeImages(tx: Transaction, named: readonly NamedImage[]): Promise<Tally> {
    const pathOf = new Map(named.map(({ key, path }) => [key, path]));
    const copiesOf = new Map<Part, Image[]>();
    const absent: Image[] = [];
    for (const image of await lackingAmong(tx, [...pathOf.keys()])) {
      const part = parts.get(pathOf.get(image.key) ?? '');
      if (part) copiesOf.set(part, [...(copiesOf.get(part) ?? []), image]);
      else absent.push(image);
    }
    const inOrder = [...copiesOf].sort(([a], [b]) => a.offset - b.offset);
    for (const group of chunk(inOrder, WRITTEN_AT_ONCE)) {
      const writes = group.map(store);
      // If one fails, the others must have ended before they are removed.
      await Promise.allSettled(writes);
      await Promise.all(writes);
      await job.advance();
    }
    await recordImages(tx, written, absent);
    const promised = absent.filter(({ key }) => pathOf.get(key));
    return { images: written.length, imagesMissing: promised.length };
  }

  try {
    return await context.db.write(async (tx) => {
      const { tally, images } = await batch.write(tx);
      return sumOf(tally, await storeImages(tx, images));
    });
  } catch (error) {
    for (const { key } of written) await context.images.remove(key);
    throw error;
  }
}

import type { Transaction } from '@/db/database';
import { chunk } from '@/lib/chunk';
import { FailureError } from '@/lib/failure';
import { ignoreFailure } from '@/lib/quietly';
import { SECOND } from '@/lib/time';
import { sumOf } from '@/lib/transfer/types';
import type { IncomingFile } from '@/platform/files/types';
import type { AccountContext } from '../../context';
import { syncNow } from '../../sync/sync';
import { checkFile } from '../checkFile';
import {
  DATA_FOLDER,
  entriesSchema,
  FORMAT,
  headerSchema,
  imagesOf,
  MANIFEST,
  manifestSchema,
  type ExportedEntry,
} from '../format';
import { runJob, type Job } from '../job';
import { findData, type DataFolder } from '../zip/contents';
import { readJson, validated } from '../zip/json';
import { readZip } from '../zip/read';
import { mergeCollections, mergeEntries, mergeMemberships, mergeNotes } from './merge';

const BATCH = 200;
const LONGEST_SYNC_MS = 20 * SECOND;

async function readManifest({ folder, parts }: DataFolder) {
  function partNamed(name: string) {
    const part = parts.get(name);
    if (!part) throw new FailureError({ kind: 'partMissing', name: folder + name });
    return part;
  }
  const manifest = partNamed(MANIFEST);
  const json = await readJson(manifest);
  const { version } = validated(headerSchema, json, manifest);
  if (version > FORMAT.version) throw new FailureError({ kind: 'newerExport', version });
  const { collections, entryFiles } = validated(manifestSchema, json, manifest);
  return { collections, entryFiles: entryFiles.map(partNamed) };
}

/** A restore can bring back only the deletions that this device knows of. */
async function catchUp(context: AccountContext, job: Job) {
  await job.advance('syncing', null);
  const signal = AbortSignal.any([job.signal, AbortSignal.timeout(LONGEST_SYNC_MS)]);
  if (context.online.get()) await ignoreFailure(syncNow(context, { signal }));
  await job.advance();
}

function batchOf(context: AccountContext, entries: readonly ExportedEntry[], top: string) {
  const images = entries
    .flatMap(imagesOf)
    .map(({ key, file }) => ({ key, path: file && top + file }));
  async function write(tx: Transaction) {
    const tallies = [];
    for (const merge of [mergeEntries, mergeNotes, mergeMemberships])
      tallies.push(await merge(tx, context, entries));
    return { tally: sumOf(...tallies), images };
  }
  return { imagePaths: images.flatMap(({ path }) => path ?? []), write };
}

/** Merges an export into the diary. It adds and brings back, and never deletes. */
export const restoreDiary = (context: AccountContext, file: IncomingFile) =>
  runJob(context, 'restore', async (job) => {
    const zip = await readZip(file);
    const data = await findData(job, zip, 'export');
    const { collections, entryFiles } = await readManifest(data);
    const top = data.folder.slice(0, -DATA_FOLDER.length);

    const addToDiary = await checkFile(context, job, zip, async (take) => {
      for (const [done, part] of entryFiles.entries()) {
        const batches = chunk(validated(entriesSchema, await readJson(part), part), BATCH);
        for (const [index, entries] of batches.entries()) {
          const progress = (done + (index + 1) / batches.length) / entryFiles.length;
          await take({ ...batchOf(context, entries, top), progress });
        }
      }
    });
    await catchUp(context, job);
    job.count(await context.db.write((tx) => mergeCollections(tx, context, collections)));
    await addToDiary();
  });

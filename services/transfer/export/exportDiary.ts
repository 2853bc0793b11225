import { formatISO } from 'date-fns/formatISO';
import { listCollections } from '@/db/collections/read';
import { countToExport, entriesToExport, type WholeEntry } from '@/db/transfer/read';
import { FailureError } from '@/lib/failure';
import type { ExportFolder } from '@/platform/files/types';
import type { AccountContext } from '../../context';
import { runJob, type Job } from '../job';
import { writeZip, type ZipWriter } from '../zip/write';
import { bookWriter } from './book';
import { dataWriter } from './data';
import { imagePacker } from './images';
import { exportedCollection, exportedEntry } from './records';

const BATCH = 200;

async function* batchesOf({ db }: AccountContext, collectionId?: string) {
  let batch: WholeEntry[] = [];
  do {
    const range = { collectionId, after: batch.at(-1)?.entry, limit: BATCH };
    batch = await db.read((reader) => entriesToExport(reader, range));
    yield batch;
  } while (batch.length === BATCH);
}

const describeScope = ({ db }: AccountContext, collectionId?: string) =>
  db.read(async (reader) => {
    const all = await listCollections(reader);
    const only = all.find(({ id }) => id === collectionId);
    const total = collectionId && !only ? 0 : await countToExport(reader, collectionId);
    return { only, collections: only ? [only] : all, total };
  });

type Scope = Awaited<ReturnType<typeof describeScope>>;

async function pack(context: AccountContext, job: Job, zip: ZipWriter, scope: Scope) {
  const { id, handle, name } = context.user;
  const about = {
    exportedAt: context.now(),
    account: { id, handle, name },
    collections: scope.collections.map(exportedCollection),
  };
  const { webUrl } = context.session.config();
  const book = bookWriter(zip, { ...about, webUrl, collectionName: scope.only?.name });
  const data = dataWriter(zip);
  const packImages = imagePacker(context, job, zip);

  let packed = 0;
  for await (const batch of batchesOf(context, scope.only?.id)) {
    await job.advance('packing', packed / scope.total);
    const files = await packImages(batch);
    for (const entry of batch.map((whole) => exportedEntry(whole, files))) {
      await data.add(entry);
      await book.add(entry);
    }
    packed += batch.length;
    job.count({ entries: batch.length, notes: batch.flatMap(({ notes }) => notes).length });
  }
  job.count({ collections: about.collections.length });
  await data.finish(about);
  await book.finish();
  await zip.finish();
}

function fileNameOf(subject: string, time: number) {
  const words = [...subject.toLowerCase()]
    .slice(0, 40)
    .join('')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return `${['tuckbird', ...(words ?? []), formatISO(time, { representation: 'date' })].join('-')}.zip`;
}

/** Writes the diary, or one collection, into the folder. It reads nothing but this device. */
export const exportDiary = (
  context: AccountContext,
  { folder, collectionId }: { folder: ExportFolder; collectionId?: string },
) =>
  runJob(context, 'export', async (job) => {
    const scope = await describeScope(context, collectionId);
    if (scope.total === 0) throw new FailureError({ kind: 'nothingToExport' });

    await folder.clear();
    const file = await folder.create(fileNameOf(scope.only?.name ?? 'diary', context.now()));
    try {
      await pack(context, job, writeZip(file), scope);
    } catch (error) {
      await file.abandon();
      await folder.clear();
      throw error;
    }
  });

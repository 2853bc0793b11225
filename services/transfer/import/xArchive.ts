import type { Transaction } from '@/db/database';
import type { Post } from '@/lib/post/types';
import { importIdOf } from '@/lib/transfer/imports';
import { sumOf, type Skip } from '@/lib/transfer/types';
import { likedPost, ownPost } from '@/lib/transfer/xArchive/posts';
import { i18n } from '@/locales/i18n';
import type { IncomingFile } from '@/platform/files/types';
import type { AccountContext } from '../../context';
import { checkFile } from '../checkFile';
import { runJob } from '../job';
import { findData, type DataFolder } from '../zip/contents';
import { forEachListed } from '../zip/json';
import { readZip } from '../zip/read';
import { addPosts, type Destination } from './addPosts';
import { longTextsOf, ownerOf, partsOf, photoPath } from './xArchiveFiles';

const BATCH = 200;
const FILES = { posts: 'tweets?', likes: 'like' };

export type ArchiveSource = keyof typeof FILES;

function batchOf(
  context: AccountContext,
  data: DataFolder,
  into: Destination,
  read: (Post | Skip)[],
) {
  const posts = read.filter((post) => typeof post !== 'string');
  const skipped = read.filter((post) => typeof post === 'string').map((why) => ({ [why]: 1 }));
  async function write(tx: Transaction) {
    const arrivals = posts.map((post) => ({ post, at: post.createdAt }));
    const { entries, tally } = await addPosts(tx, context, into, arrivals);
    const images = entries.flatMap(({ pictures, postSnapshot }) =>
      pictures.map(({ key, url }) => ({ key, path: photoPath(data, postSnapshot, url) })),
    );
    return { tally: sumOf(tally, ...skipped), images };
  }
  const imagePaths = posts.flatMap((post) =>
    post.media.flatMap(({ url }) => photoPath(data, post, url) ?? []),
  );
  return { imagePaths, write };
}

/** Imports from the archive that X lets a user download. It never calls the network's API. */
export const importXArchive = (
  context: AccountContext,
  { file, sources }: { file: IncomingFile; sources: readonly ArchiveSource[] },
) =>
  runJob(context, 'xArchive', async (job) => {
    const zip = await readZip(file);
    const data = await findData(job, zip, 'xArchive');
    const owner = (await ownerOf(job, data)) ?? context.user;
    const findLongText = await longTextsOf(job, data);
    const unknownAuthor = i18n.t('transfer.unknownAuthor');
    const readers = {
      posts: (item: unknown) => ownPost(item, owner, findLongText, context.now()),
      likes: (item: unknown) => likedPost(item, unknownAuthor, context.now()),
    };
    const lists = sources.flatMap((source) =>
      partsOf(data, FILES[source]).map((part) => ({ source, part })),
    );
    const totalBytes = lists.reduce((sum, { part }) => sum + part.size, 0);

    const addToDiary = await checkFile(context, job, zip, async (take) => {
      let bytesBefore = 0;
      for (const { source, part } of lists) {
        const into = {
          id: importIdOf(source, owner.id),
          name: i18n.t(`transfer.collections.${source}`, { handle: owner.handle }),
          // One copy for each post would be the same face fifty thousand times.
          copyAvatars: false,
        };
        const read: (Post | Skip)[] = [];
        const flush = (bytes: number) =>
          take({
            ...batchOf(context, data, into, read.splice(0)),
            progress: (bytesBefore + bytes) / totalBytes,
          });
        await forEachListed(part, async (item, bytes) => {
          read.push(readers[source](item));
          if (read.length === BATCH) await flush(bytes);
        });
        await flush(part.size);
        bytesBefore += part.size;
      }
    });
    await addToDiary();
  });

import type { Transaction } from '@/db/database';
import { readAuthor } from '@/lib/post/includes';
import type { Author, Post } from '@/lib/post/types';
import { importIdOf } from '@/lib/transfer/imports';
import { sumOf, type Skip } from '@/lib/transfer/types';
import { readAccount, readNoteTweet, readProfile } from '@/lib/transfer/xArchive/items';
import { indexLongTexts } from '@/lib/transfer/xArchive/longTexts';
import { likedPost, ownPost } from '@/lib/transfer/xArchive/posts';
import { i18n } from '@/locales/i18n';
import type { IncomingFile } from '@/platform/files/types';
import type { AccountContext } from '../../context';
import { checkFile } from '../checkFile';
import { runJob, type Job } from '../job';
import { findData, type DataFolder } from '../zip/contents';
import { forEachListed } from '../zip/json';
import { readZip } from '../zip/read';
import { addPosts, type Destination } from './addPosts';

const BATCH = 200;
const FILES = { posts: 'tweets?', likes: 'like' };

export type ArchiveSource = keyof typeof FILES;

/** A large file continues in `name-part1.js` and so on. */
function partsOf({ parts }: DataFolder, pattern: string) {
  const named = new RegExp(`^${pattern}(-part\\d+)?\\.js$`);
  return [...parts].flatMap(([name, part]) => (named.test(name) ? part : []));
}

async function readAll<Item>(
  job: Job,
  data: DataFolder,
  name: string,
  read: (item: unknown) => Item | null,
) {
  const items: Item[] = [];
  for (const part of partsOf(data, name))
    await forEachListed(part, (listed) => {
      const item = read(listed);
      if (item) items.push(item);
      return job.advance();
    });
  return items;
}

async function ownerOf(job: Job, data: DataFolder): Promise<Author | undefined> {
  const [account] = await readAll(job, data, 'account', readAccount);
  const [profile] = await readAll(job, data, 'profile', readProfile);
  return (
    account &&
    readAuthor({
      id: account.accountId,
      username: account.username,
      name: account.accountDisplayName,
      profile_image_url: profile?.avatarMediaUrl,
    })
  );
}

/** An archive has a post's photos, named after both, but no still of a video. */
function photoPath({ folder, parts }: DataFolder, post: Post, url: string) {
  if (!post.media.some((media) => media.url === url && media.kind === 'photo')) return null;
  const photos = parts.has('tweet.js') ? 'tweet_media' : 'tweets_media';
  return `${folder}${photos}/${post.id}-${url.slice(url.lastIndexOf('/') + 1)}`;
}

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
    const findLongText = indexLongTexts(await readAll(job, data, 'note-tweet', readNoteTweet));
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

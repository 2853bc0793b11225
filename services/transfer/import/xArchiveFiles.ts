import { readAuthor } from '@/lib/post/includes';
import type { Author, Post } from '@/lib/post/types';
import { readAccount, readNoteTweet, readProfile } from '@/lib/transfer/xArchive/items';
import { indexLongTexts } from '@/lib/transfer/xArchive/longTexts';
import type { Job } from '../job';
import type { DataFolder } from '../zip/contents';
import { forEachListed, limitSize } from '../zip/json';

/** For a list that stays in memory throughout: some 20,000 long posts. */
const LARGEST_HELD = 64_000_000;

/** A large file continues in `name-part1.js` and so on. */
export function partsOf({ parts }: DataFolder, pattern: string) {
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
  for (const part of partsOf(data, name)) {
    limitSize(part.name, part.size, LARGEST_HELD);
    await forEachListed(part, (listed) => {
      const item = read(listed);
      if (item) items.push(item);
      return job.advance();
    });
  }
  return items;
}

export async function ownerOf(job: Job, data: DataFolder): Promise<Author | undefined> {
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

export const longTextsOf = async (job: Job, data: DataFolder) =>
  indexLongTexts(await readAll(job, data, 'note-tweet', readNoteTweet));

/** An archive has a post's photos, named after both, but no still of a video. */
export function photoPath({ folder, parts }: DataFolder, post: Post, url: string) {
  if (!post.media.some((media) => media.url === url && media.kind === 'photo')) return null;
  const photos = parts.has('tweet.js') ? 'tweet_media' : 'tweets_media';
  return `${folder}${photos}/${post.id}-${url.slice(url.lastIndexOf('/') + 1)}`;
}

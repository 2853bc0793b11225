import { storedAmong } from '@/db/diary/images';
import type { WholeEntry } from '@/db/transfer/read';
import { chunk } from '@/lib/chunk';
import { extensionOf, fingerprintOf } from '@/lib/transfer/imageBytes';
import type { AccountContext } from '../../context';
import type { Job } from '../job';
import type { ZipWriter } from '../zip/write';

const READ_AT_ONCE = 4;

function imagesIn({ entry: { pictures, postSnapshot: post }, notes }: WholeEntry) {
  const avatars = [post.author.avatarUrl, post.quoted?.author.avatarUrl];
  return [
    ...pictures.map(({ key, url }) => [key, avatars.includes(url) ? url : null] as const),
    ...notes.flatMap(({ imageSyncKey: key }) => (key ? [[key, null] as const] : [])),
  ];
}

/** Makes a function that adds some entries' images to the ZIP, and gives the file of each key. */
export function imagePacker({ db, images }: AccountContext, job: Job, zip: ZipWriter) {
  // Every entry has its own copy of its author's avatar. In an export they share one file.
  const avatarFiles = new Map<string, string>();

  async function pack(key: string, bytes: Uint8Array, avatarUrl?: string | null) {
    const avatar = avatarUrl ? `${fingerprintOf(bytes)} ${avatarUrl}` : '';
    const packed = avatarFiles.get(avatar);
    if (packed) return packed;
    const file = `images/${key}.${extensionOf(bytes)}`;
    await zip.addImage(file, bytes);
    if (avatar) avatarFiles.set(avatar, file);
    return file;
  }

  return async (entries: readonly WholeEntry[]) => {
    const avatarUrls = new Map(entries.flatMap(imagesIn));
    const stored = await db.read((reader) => storedAmong(reader, [...avatarUrls.keys()]));
    const files = new Map<string, string>();
    for (const keys of chunk(stored, READ_AT_ONCE)) {
      const read = keys.map(async (key) => ({ key, bytes: await images.read(key) }));
      for (const { key, bytes } of await Promise.all(read))
        if (bytes) files.set(key, await pack(key, bytes, avatarUrls.get(key)));
      await job.advance();
    }
    job.count({ images: files.size, imagesNotHere: avatarUrls.size - files.size });
    return files;
  };
}

import {
  forgetImages,
  markCopied,
  picturesToCopy,
  postponeCopy,
  unusedImages,
  type Image,
} from '@/db/diary/imageWork';
import { LARGEST_IMAGE } from '@/lib/diary/snapshot';
import { isNetworkMedia } from '@/lib/post/mediaHosts';
import { pictureUrl } from '@/lib/post/pictures';
import { DAY, SECOND } from '@/lib/time';
import type { AccountContext } from '../context';
import { wholeReply } from '../session/wholeReply';

const AT_ONCE = 6;
const REMOVED_AT_ONCE = 25;
const TIMEOUT_MS = 30 * SECOND;
const RETRY_MS = { first: 15 * SECOND, longest: 7 * DAY };

async function download(context: AccountContext, { sourceUrl, size }: Image, signal: AbortSignal) {
  // A restored or imported record can name any address, and none but the network's is called.
  if (!sourceUrl || !isNetworkMedia(sourceUrl, context.session.config().mediaUrl)) return 'refused';
  try {
    const patience = AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT_MS)]);
    const reply = await fetch(pictureUrl(sourceUrl, size), {
      credentials: 'omit',
      signal: patience,
    });
    const response = await wholeReply(reply, patience);
    const bytes = new Uint8Array(await response.arrayBuffer());
    // A hotel's sign-in page answers 200 too.
    const isPicture = response.ok && response.headers.get('content-type')?.startsWith('image/');
    return isPicture && bytes.length > 0 && bytes.length <= LARGEST_IMAGE ? bytes : 'refused';
  } catch {
    return 'unreachable';
  }
}

/** Copies the snapshot pictures that are due, until none is left or the network stops answering. */
export async function copyPictures(context: AccountContext, signal = context.signal) {
  const { db, images, now, online } = context;
  while (online.get() && !signal.aborted) {
    const due = await db.read((reader) => picturesToCopy(reader, now(), AT_ONCE));
    if (due.length === 0) return;
    const results = await Promise.all(
      due.map(async (image) => ({ image, result: await download(context, image, signal) })),
    );
    if (signal.aborted) return;

    const copied: string[] = [];
    for (const { image, result } of results) {
      if (typeof result === 'string') continue;
      await images.write(image.key, result);
      copied.push(image.key);
    }
    await db.write(async (tx) => {
      await markCopied(tx, copied);
      for (const image of due.filter(({ key }) => !copied.includes(key))) {
        const wait = Math.min(RETRY_MS.first * 4 ** image.failures, RETRY_MS.longest);
        await postponeCopy(tx, image, now() + wait);
      }
    });
    if (results.every(({ result }) => result === 'unreachable')) return;
  }
}

/** Frees the space of images that no record names any more. */
export async function removeUnusedImages({ db, images }: AccountContext) {
  while ((await db.read((reader) => unusedImages(reader, 1))).length > 0) {
    // The files go inside the transaction, so that no record can name one again halfway.
    await db.write(async (tx) => {
      const keys = (await unusedImages(tx, REMOVED_AT_ONCE)).map((image) => image.key);
      await forgetImages(tx, keys);
      await Promise.all(keys.map((key) => images.remove(key)));
    });
  }
}

import { guardedPhotoName } from '@/lib/messages/photos';
import type { AccountContext } from '../context';
import { fetchMessagePhoto } from '../network/messages';

/** An address that an image view can show. A photo that needs a token is fetched once, and kept. */
export async function locateMessagePhoto(context: AccountContext, url: string) {
  const { messageImages } = context;
  const name = guardedPhotoName(url);
  if (!name) return url;
  const kept = await messageImages.uri(name);
  if (kept) return kept;

  const bytes = await fetchMessagePhoto(context, name);
  // Signing out empties the folder, and nothing may land in it afterwards.
  if (context.signal.aborted) return null;
  await messageImages.write(name, bytes).catch(async (error: unknown) => {
    await messageImages.remove(name);
    throw error;
  });
  return messageImages.uri(name);
}

import type { DraftPhoto } from '@/lib/compose/types';
import { FailureError } from '@/lib/failure';
import type { AccountContext } from '../context';
import { setAltText, uploadPicture, type Upload } from '../network/media';

/** Keeps a JPEG beside the drafts, so that it outlasts a restart as their text does. */
export async function keepPhoto(context: AccountContext, jpeg: Uint8Array): Promise<DraftPhoto> {
  const key = `draft-${context.newId()}`;
  await context.images.write(key, jpeg);
  return { key, alt: '' };
}

/** A file that cannot be removed only takes up room, which is no reason to fail. */
export async function dropPhotos(context: AccountContext, photos: readonly DraftPhoto[]) {
  await Promise.allSettled(photos.map(({ key }) => context.images.remove(key)));
}

/** An upload publishes nothing by itself, so it is safe to repeat. */
export async function uploadPhotos(
  context: AccountContext,
  photos: readonly DraftPhoto[],
  use: Upload['use'],
): Promise<string[]> {
  const mediaIds: string[] = [];
  for (const { key, alt } of photos) {
    const bytes = await context.images.read(key);
    if (!bytes) throw new FailureError({ kind: 'draftPhotoMissing' });
    const { id } = await uploadPicture(context, { bytes, type: 'image/jpeg', use });
    if (alt.trim()) await setAltText(context, id, alt.trim());
    mediaIds.push(id);
  }
  return mediaIds;
}

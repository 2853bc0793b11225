import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { LARGEST_IMAGE } from '@/lib/diary/snapshot';
import { FailureError, failureOf } from '@/lib/failure';
import { discard, readBytes } from './files';
import type { Photo, PhotoRequest } from './types';

const LONGEST_SIDE = 2048;
/** At this quality even 2048 × 2048 px of pure noise is under the network's 5 MB. */
const QUALITY = 0.8;
/** Every device shows these. An iPhone's HEIC, for one, would not show in a browser. */
const PORTABLE = /^image\/(jpeg|png|webp|gif)$/;

async function choose({ source, most }: PhotoRequest) {
  // The system's own picker needs no permission: it hands over only what the user chose.
  if (source === 'library')
    return launchImageLibraryAsync({
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
      orderedSelection: true,
    });
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new FailureError({ kind: 'cameraDenied' });
  return launchCameraAsync().catch((error: { code?: string }) => {
    // Before Android 10, the camera goes on to ask for storage as well.
    if (error.code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
    throw new FailureError({ kind: 'cameraDenied' });
  });
}

async function encode(uri: string): Promise<Photo> {
  const editor = ImageManipulator.manipulate(uri);
  // Measured after loading, which turns it upright: a picker may report the size as it is stored.
  const upright = await editor.renderAsync();
  const longest = upright.width > upright.height ? 'width' : 'height';
  if (upright[longest] > LONGEST_SIDE) editor.resize({ [longest]: LONGEST_SIDE });
  const image = await editor.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  [upright, image, editor].forEach((held) => held.release());
  const bytes = await readBytes(saved.uri);
  discard(saved.uri);
  return { bytes, width: saved.width, height: saved.height };
}

async function prepare(asset: ImagePickerAsset, use: PhotoRequest['use']): Promise<Photo> {
  const { uri, width, height, mimeType = '' } = asset;
  if (use === 'diary' && width > 0 && PORTABLE.test(mimeType)) {
    const bytes = await readBytes(uri);
    if (bytes.length <= LARGEST_IMAGE) return { bytes, width, height };
  }
  return encode(uri);
}

function unreadable(error: unknown): never {
  const explained = failureOf(error).kind !== 'unexpected';
  throw explained ? error : new FailureError({ kind: 'photoUnreadable' }, { cause: error });
}

/** Lets the user choose photos, and hands them over one at a time so that few are in memory. */
export async function pickPhotos(request: PhotoRequest, take: (photo: Photo) => unknown) {
  const assets = (await choose(request).catch(unreadable)).assets ?? [];
  try {
    // A browser's file dialog cannot be told a limit.
    if (assets.length > request.most)
      throw new FailureError({ kind: 'tooManyPhotos', most: request.most });
    for (const asset of assets) await take(await prepare(asset, request.use).catch(unreadable));
  } finally {
    assets.forEach((asset) => discard(asset.uri));
  }
}

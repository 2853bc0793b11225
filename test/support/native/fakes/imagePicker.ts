import { cacheFile } from './fileSystem';
import { createPermission } from './permission';

export const cameraPermission = createPermission();
/** Before Android 10, opening the camera asks for this too. */
export const storagePermission = createPermission();

let chosen;
beforeEach(() => void (chosen = []));

/** The encoded pictures that the user picks or takes next. With none, the user cancels. */
export const choosePhotos = (...photos) => void (chosen = photos);

async function toAsset(bytes) {
  const { format, autoOrient } = await host.require('sharp')(bytes).metadata();
  const { uri, name, size } = cacheFile(bytes, format);
  return {
    type: 'image',
    uri,
    fileName: name,
    fileSize: size,
    mimeType: `image/${format}`,
    ...autoOrient,
  };
}

export async function launchImageLibraryAsync() {
  const assets = await Promise.all(chosen.splice(0).map(toAsset));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export async function launchCameraAsync() {
  if (cameraPermission.status !== 'granted') throw new Error('Missing camera permission');
  if (!(await storagePermission.request()).granted)
    throw Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    });
  return launchImageLibraryAsync();
}

export const requestCameraPermissionsAsync = cameraPermission.request;

import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Copies of what the user picked stay here if the app is killed before it has finished with them. */
const PICKER_FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

export async function forgetSeenPictures(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  for (const name of PICKER_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

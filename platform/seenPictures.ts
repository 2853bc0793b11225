import { Image } from 'expo-image';

export const forgetSeenPictures = () =>
  Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);

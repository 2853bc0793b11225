import { Share } from 'react-native';

/** Opens the system's share sheet. Null where there is none. */
export const shareLink: ((url: string) => Promise<unknown>) | null = (url) =>
  Share.share({ message: url });

import { isNetworkMedia } from '@/lib/post/mediaHosts';
import { useAccount } from './useAccount';

const ON_DEVICE = /^(file|blob):/;

/**
 * The address if it is the network's or this device's, and otherwise null. A restored or imported
 * post can name any host, and loading from it would tell that host that the diary was opened.
 */
export function useLoadable(uri: string | null): string | null {
  const { mediaUrl } = useAccount().session.config();
  return uri && (isNetworkMedia(uri, mediaUrl) || ON_DEVICE.test(uri)) ? uri : null;
}

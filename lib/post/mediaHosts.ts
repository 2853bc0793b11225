/** X keeps videos and default avatars on siblings of its picture host. */
const X_MEDIA = /^https:\/\/[a-z0-9-]+\.twimg\.com\//;

/**
 * Whether the network serves this address. `mediaUrl` is its picture origin. The text itself is
 * compared, because a phone's image loader may find another host in it than `URL` would.
 */
export function isNetworkMedia(url: string, mediaUrl: string): boolean {
  const root = `${mediaUrl}/`;
  return url.startsWith(root) || (X_MEDIA.test(root) && X_MEDIA.test(url));
}

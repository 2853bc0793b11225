import type { Post } from '../post/types';

/** A snapshot's own copy of a picture. The key is chosen at once; the bytes may arrive later. */
export interface SnapshotPicture {
  url: string;
  key: string;
  size: 'small' | 'full';
}

/** In bytes. A larger photo is resized. */
export const LARGEST_IMAGE = 10_000_000;

const withQuoted = (post: Post) => (post.quoted ? [post, post.quoted] : [post]);

/**
 * The copies that a snapshot needs. Those it has stay, so that a small copy still shows when the
 * network has dropped the picture before the full one was asked for.
 */
export function planPictures(
  post: Post,
  size: SnapshotPicture['size'],
  newKey: () => string,
  existing: readonly SnapshotPicture[] = [],
): SnapshotPicture[] {
  const pictures = [...existing];
  const want = (url: string | null, wanted: SnapshotPicture['size']) => {
    if (url && !pictures.some((picture) => picture.url === url && picture.size === wanted))
      pictures.push({ url, key: newKey(), size: wanted });
  };
  for (const { author, media } of withQuoted(post)) {
    want(author.avatarUrl, 'small');
    media.forEach(({ url }) => want(url, size));
  }
  return pictures;
}

/** The post with its pictures at other addresses. One that has no replacement keeps its own. */
export function withPictures(post: Post, replacements: ReadonlyMap<string, string>): Post {
  const replace = (url: string) => replacements.get(url) ?? url;
  return {
    ...post,
    author: { ...post.author, avatarUrl: post.author.avatarUrl && replace(post.author.avatarUrl) },
    media: post.media.map((media) => ({ ...media, url: replace(media.url) })),
    quoted: post.quoted && withPictures(post.quoted, replacements),
  };
}

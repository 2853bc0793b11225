import type { Post } from './types';

export type PostKind = 'original' | 'reply' | 'repost';

/** A quote counts as an original. */
export function kindOf(post: Post): PostKind {
  if (post.repost) return 'repost';
  return post.inReplyToId ? 'reply' : 'original';
}

/** The id that a post is listed and paged under: a repost has its own. */
export const listedId = (post: Post) => post.repost?.id ?? post.id;

export const listedAt = (post: Post) => post.repost?.createdAt ?? post.createdAt;

/** The network files replies and quotes under the version that they answered. */
export const versionIdsOf = (post: Post) =>
  post.versionIds ?? [...new Set([post.firstId, post.id])];

/** Each version of a thread's first post starts a conversation of its own. */
export const conversationIdsOf = (post: Post) =>
  post.inReplyToId ? [post.conversationId] : versionIdsOf(post);

export const linksOf = (post: Post) =>
  post.entities.flatMap((entity) => (entity.kind === 'link' ? [entity.url] : []));

export const hasLinks = (post: Post) => post.entities.some((entity) => entity.kind === 'link');

export const hasMedia = (post: Post) => post.media.length > 0;

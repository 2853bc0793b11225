// Pages on the network's own site. `webUrl` is its origin, from the session's config.
import type { Post } from './types';

function address(webUrl: string, path: string, query: Record<string, string | null | undefined>) {
  const pairs = Object.entries(query).flatMap(([name, value]) => (value ? [[name, value]] : []));
  // The network's apps read a `+` as a plus, not as a space.
  return `${webUrl}${path}?${String(new URLSearchParams(pairs)).replace(/\+/g, '%20')}`;
}

/** The site finds a post by its id alone, so `i` stands in for an unknown author. */
export const permalink = (webUrl: string, post: Pick<Post, 'id'> & Partial<Pick<Post, 'author'>>) =>
  `${webUrl}/${encodeURIComponent(post.author?.handle || 'i')}/status/${post.id}`;

export const postIntent = (webUrl: string, draft: { text: string; replyToId?: string | null }) =>
  address(webUrl, '/intent/tweet', { in_reply_to: draft.replyToId, text: draft.text });

export const likeIntent = (webUrl: string, postId: string) =>
  address(webUrl, '/intent/like', { tweet_id: postId });

export const repostIntent = (webUrl: string, postId: string) =>
  address(webUrl, '/intent/retweet', { tweet_id: postId });

export const messageIntent = (webUrl: string, userId: string, text?: string) =>
  address(webUrl, '/messages/compose', { recipient_id: userId, text });

const LONGEST_READABLE = 60;

/** An address without its scheme, short enough for a line. */
export function readableLink(url: string): string {
  const bare = url.replace(/^https?:\/\/(?:www\.)?|\/$/gi, '');
  return bare.length > LONGEST_READABLE ? `${bare.slice(0, LONGEST_READABLE)}…` : bare;
}

const POST_LINK = /([\w.:-]+)\/(?:i\/web|\w+)\/status(?:es)?\/(\d{1,19})(?!\d)/gi;
const OWN_HOST = /^(?:(?:www|mobile|m)\.)?(?:x|twitter)\.com$/;

/** The id in a link to a post, however it was copied. */
export function postIdIn(text: string, webUrl: string): string | null {
  for (const [, site = '', id = ''] of text.matchAll(POST_LINK)) {
    const host = site.toLowerCase();
    if (OWN_HOST.test(host) || webUrl.endsWith(`//${host}`)) return id;
  }
  return null;
}

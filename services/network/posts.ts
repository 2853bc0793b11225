import { FailureError } from '@/lib/failure';
import { parsePosts } from '@/lib/post/parse';
import type { Post } from '@/lib/post/types';
import type { AccountContext } from '../context';
import { fetchPage, POST_FIELDS, type PageOptions } from './pages';
import { request, type CallOptions } from './request';
import { requireScope } from './scopes';

/** Throws `postDeleted` or `postProtected`. */
export async function fetchPost(
  context: AccountContext,
  id: string,
  options?: CallOptions,
): Promise<{ post: Post; related: Post[] }> {
  if (!/^\d{1,19}$/.test(id)) throw new FailureError({ kind: 'postDeleted' });
  const path = `/2/tweets/${id}`;
  const reply = await request(
    context,
    { endpoint: 'post', path, query: POST_FIELDS, subject: 'post', reads: 'postRead' },
    options,
  );
  const { posts, related } = parsePosts(reply, context.now());
  if (!posts[0]) throw new FailureError({ kind: 'unreadableReply' });
  return { post: posts[0], related };
}

export function fetchQuotes(context: AccountContext, id: string, options?: PageOptions) {
  const path = `/2/tweets/${encodeURIComponent(id)}/quote_tweets`;
  // Each repost of a quote would be billed as another quote.
  const query = { exclude: 'retweets' };
  return fetchPage(context, { endpoint: 'quotes', path, query, smallestPage: 10 }, options);
}

export async function fetchBookmarks(context: AccountContext, options?: PageOptions) {
  requireScope(context, 'bookmark.read');
  const path = `/2/users/${context.user.id}/bookmarks`;
  return fetchPage(context, { endpoint: 'bookmarks', path, smallestPage: 1 }, options);
}

import { HOME_ENDPOINT } from '@/lib/usage/limits';
import type { AccountContext } from '../context';
import { fetchPage, type PageCall, type PostPage, type RangeOptions } from './pages';
import { LARGEST_PAGE } from './request';

/** The network can answer with an empty page in the middle of a timeline. This reads past those. */
const fetchTimeline: typeof fetchPage = async (context, call, options) => {
  let page = await fetchPage(context, call, options);
  while (page.nextToken && !page.oldestId)
    page = await fetchPage(context, call, { ...options, pageToken: page.nextToken });
  return options?.automatic ? fillUp(context, call, options, page) : page;
};

/** The budget sizes a page for the dearest posts. Most cost far less, which leaves room for more. */
async function fillUp(
  context: AccountContext,
  call: PageCall,
  options: RangeOptions,
  first: PostPage,
) {
  let page = first;
  while (page.nextToken) {
    const limit = (options.limit ?? LARGEST_PAGE) - page.posts.length;
    if (limit < call.smallestPage) break;
    // What has come is paid for, so it is kept whatever stops the rest.
    const next = await fetchPage(context, call, {
      ...options,
      limit,
      pageToken: page.nextToken,
    }).catch(() => null);
    if (!next?.oldestId) return { ...page, nextToken: (next ?? page).nextToken };
    page = {
      ...next,
      newestId: page.newestId,
      posts: [...page.posts, ...next.posts],
      related: [...page.related, ...next.related],
    };
  }
  return page;
}

export function fetchHome(context: AccountContext, options?: RangeOptions) {
  const path = `/2/users/${context.user.id}/timelines/reverse_chronological`;
  return fetchTimeline(context, { endpoint: HOME_ENDPOINT, path, smallestPage: 1 }, options);
}

export function fetchMentions(context: AccountContext, options?: RangeOptions) {
  const path = `/2/users/${context.user.id}/mentions`;
  return fetchTimeline(context, { endpoint: 'mentions', path, smallestPage: 5 }, options);
}

/** Throws `userNotFound`, `userProtected` or `userSuspended`. */
export function fetchUserPosts(context: AccountContext, userId: string, options?: RangeOptions) {
  const path = `/2/users/${encodeURIComponent(userId)}/tweets`;
  return fetchTimeline(
    context,
    { endpoint: 'userPosts', path, subject: 'user', smallestPage: 5 },
    options,
  );
}

import { HOME_ENDPOINT } from '@/lib/usage/limits';
import type { AccountContext } from '../context';
import { fetchPage, type RangeOptions } from './pages';

/** The network can answer with an empty page in the middle of a timeline. This reads past those. */
const fetchTimeline: typeof fetchPage = async (context, call, options) => {
  let page = await fetchPage(context, call, options);
  while (page.nextToken && !page.oldestId)
    page = await fetchPage(context, call, { ...options, pageToken: page.nextToken });
  return page;
};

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

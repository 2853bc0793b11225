import { HOME_ENDPOINT } from '@/lib/usage/limits';
import type { AccountContext } from '../context';
import { fetchPage, type RangeOptions } from './pages';

export function fetchHome(context: AccountContext, options?: RangeOptions) {
  const path = `/2/users/${context.user.id}/timelines/reverse_chronological`;
  return fetchPage(context, { endpoint: HOME_ENDPOINT, path, smallestPage: 1 }, options);
}

export function fetchMentions(context: AccountContext, options?: RangeOptions) {
  const path = `/2/users/${context.user.id}/mentions`;
  return fetchPage(context, { endpoint: 'mentions', path, smallestPage: 5 }, options);
}

/** Throws `userNotFound`, `userProtected` or `userSuspended`. */
export function fetchUserPosts(context: AccountContext, userId: string, options?: RangeOptions) {
  const path = `/2/users/${encodeURIComponent(userId)}/tweets`;
  return fetchPage(
    context,
    { endpoint: 'userPosts', path, subject: 'user', smallestPage: 5 },
    options,
  );
}

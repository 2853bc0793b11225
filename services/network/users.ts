import { FailureError } from '@/lib/failure';
import { parseProfile } from '@/lib/post/profile';
import type { Profile } from '@/lib/post/types';
import type { AccountContext } from '../context';
import { USER_FIELDS } from './pages';
import { request, type CallOptions } from './request';

const query = {
  'user.fields': `${USER_FIELDS},description,entities,location,url,created_at,profile_banner_url,protected,verified,public_metrics,receives_your_dm`,
};

async function fetchProfile(
  context: AccountContext,
  call: { endpoint: string; path: string },
  options?: CallOptions,
): Promise<Profile> {
  const reply = await request(
    context,
    { ...call, query, subject: 'user', reads: 'userRead' },
    options,
  );
  const profile = parseProfile(reply, context.now());
  if (!profile) throw new FailureError({ kind: 'unreadableReply' });
  return profile;
}

/** Throws `userNotFound` or `userSuspended`. */
export const fetchUser = (context: AccountContext, id: string, options?: CallOptions) =>
  fetchProfile(context, { endpoint: 'user', path: `/2/users/${encodeURIComponent(id)}` }, options);

/** `handle` has no `@`. Throws `userNotFound` or `userSuspended`. */
export async function fetchUserByHandle(
  context: AccountContext,
  handle: string,
  options?: CallOptions,
) {
  if (!/^\w{1,15}$/.test(handle)) throw new FailureError({ kind: 'userNotFound' });
  const path = `/2/users/by/username/${handle}`;
  return fetchProfile(context, { endpoint: 'userByHandle', path }, options);
}

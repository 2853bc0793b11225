import { failureOf, FailureError } from '@/lib/failure';
import type { AccountContext } from '../context';
import { request } from './request';

async function react(context: AccountContext, list: string, postId: string, on: boolean) {
  const path = `/2/users/${context.user.id}/${list}`;
  await request(context, {
    subject: 'post',
    ...(on
      ? { endpoint: list, method: 'POST', path, json: { tweet_id: postId }, action: 'reaction' }
      : {
          endpoint: `undo:${list}`,
          method: 'DELETE',
          path: `${path}/${encodeURIComponent(postId)}`,
          action: 'undo',
        }),
  });
}

/** Throws `likeRefused` on a plan without likes. */
export async function setLiked(context: AccountContext, postId: string, liked: boolean) {
  try {
    await react(context, 'likes', postId, liked);
  } catch (error) {
    const failure = failureOf(error);
    const refused = failure.kind === 'refused' && failure.status === 403;
    throw refused ? new FailureError({ kind: 'likeRefused' }) : error;
  }
}

export const setReposted = (context: AccountContext, postId: string, reposted: boolean) =>
  react(context, 'retweets', postId, reposted);

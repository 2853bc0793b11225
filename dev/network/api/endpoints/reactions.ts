import * as z from 'zod';
import { addPost, deletePost, listPosts } from '../../world/posts';
import type { ApiCall, Endpoint } from '../endpoint';
import { lookUpPosts } from '../includes';
import { checkId } from '../paging';
import { forbidden, Id, invalid, validated } from '../problems';

interface Reaction {
  name: 'like' | 'repost' | 'bookmark' | 'follow';
  segment: string;
  scope: string;
  field?: string;
  set: (call: ApiCall, id: string, on: boolean) => object;
}

function toggle(members: Set<string>, id: string, on: boolean) {
  if (on) members.add(id);
  else members.delete(id);
}

function readablePost(call: ApiCall, id: string) {
  const [post] = lookUpPosts(call, [id], 'tweet_id').posts;
  if (!post) throw invalid('This Tweet cannot be found.', { tweet_id: [id] });
  return call.world.posts.get(post.repostId ?? '') ?? post;
}

function requireFullPlan({ viewer }: ApiCall) {
  if (viewer.access !== 'selfServe') return;
  throw forbidden('This endpoint is not available at your level of access.', 'client-forbidden');
}

const REACTIONS: Reaction[] = [
  {
    name: 'like',
    segment: 'likes',
    scope: 'like.write',
    set(call, id, on) {
      requireFullPlan(call);
      const post = readablePost(call, id);
      post.counts.likes += Number(on) - Number(call.viewer.likes.has(post.id));
      toggle(call.viewer.likes, post.id, on);
      return { liked: on };
    },
  },
  {
    name: 'repost',
    segment: 'retweets',
    scope: 'tweet.write',
    set(call, id, on) {
      const { world, viewer } = call;
      const original = readablePost(call, id);
      const [repost] = listPosts(
        world,
        viewer,
        (post) => post.authorId === viewer.id && post.repostId === original.id,
      );
      if (on && !repost) addPost(world, { author: viewer, repost: original });
      if (!on && repost) deletePost(world, repost);
      return { retweeted: on, rest_id: on ? original.id : undefined };
    },
  },
  {
    name: 'bookmark',
    segment: 'bookmarks',
    scope: 'bookmark.write',
    set(call, id, on) {
      toggle(call.viewer.bookmarks, readablePost(call, id).id, on);
      return { bookmarked: on };
    },
  },
  {
    name: 'follow',
    segment: 'following',
    scope: 'follows.write',
    field: 'target_user_id',
    set(call, id, on) {
      requireFullPlan(call);
      const user = call.world.users.get(id);
      if (!user) throw invalid('This user cannot be found.', { target_user_id: [id] });
      const following = on && !user.protected;
      toggle(call.viewer.following, id, following);
      return { following, pending_follow: on ? user.protected : undefined };
    },
  },
];

export const reactions = REACTIONS.flatMap(
  ({ name, segment, scope, field = 'tweet_id', set }): Endpoint[] => [
    {
      name,
      method: 'POST',
      path: `/2/users/:me/${segment}`,
      limit: 50,
      scope,
      answer(call) {
        const body = validated(z.strictObject({ [field]: Id }), call.body);
        return { data: set(call, checkId(field, body[field]), true) };
      },
    },
    {
      name: `un${name}`,
      method: 'DELETE',
      path: `/2/users/:me/${segment}/:target`,
      limit: 50,
      scope,
      answer: (call) => ({ data: set(call, checkId(field, call.params.target), false) }),
    },
  ],
);

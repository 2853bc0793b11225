import { lastSentPostId, newestPostId, sentWithoutLocation } from '@/db/outbox/posts';
import { cachePosts } from '@/db/posts';
import type { Draft } from '@/lib/compose/types';
import { onFailure } from '@/lib/failure';
import type { Post } from '@/lib/post/types';
import { SECOND } from '@/lib/time';
import type { AccountContext } from '../context';
import { fetchPost } from '../network/posts';
import { publishPost } from '../network/publish';
import { fetchUserPosts } from '../network/timelines';
import type { Channel } from './channel';

const SEARCH_PAGES = [10, 100];
const READ_BACK_MS = 4 * SECOND;

export function postChannel(context: AccountContext, draft: Draft): Channel {
  const { replyToId, location } = draft;

  const show = (posts: Post[]) =>
    context.db.write(async (tx) => {
      await cachePosts(tx, posts);
      tx.announce('discussion');
    });

  /** Only reading a post back shows that the network dropped its place. It is out either way. */
  async function readBack(id: string): Promise<Post | null> {
    try {
      const { post } = await fetchPost(context, id, { signal: AbortSignal.timeout(READ_BACK_MS) });
      await show([post]);
      return post;
    } catch {
      return null;
    }
  }

  async function publish(text: string, mediaIds: string[], placeId?: string) {
    const { id } = await publishPost(context, { text, replyToId, mediaIds, placeId });
    const post = replyToId || placeId ? await readBack(id) : null;
    return { id, withoutLocation: location !== null && (!placeId || post?.placeName === null) };
  }

  return {
    kind: 'post',
    newestId: newestPostId,

    send: (text, mediaIds) =>
      publish(text, mediaIds, location?.place?.id).catch(
        onFailure('placeRefused', () => publish(text, mediaIds)),
      ),

    async sentSince(afterId) {
      const own: Post[] = [];
      const sinceId = afterId === '0' ? null : afterId;
      let pageToken: string | null = null;
      for (const limit of SEARCH_PAGES) {
        const page = await fetchUserPosts(context, context.user.id, { sinceId, limit, pageToken });
        own.push(...page.posts.filter((post) => !post.repost && post.inReplyToId === replyToId));
        pageToken = page.nextToken;
        if (!pageToken) break;
      }
      await show(own);
      return own.map((post) => ({
        ...post,
        withoutLocation: location !== null && !post.placeName,
      }));
    },

    async record(tx, { id, withoutLocation }) {
      await lastSentPostId.write(tx, id);
      if (withoutLocation) await sentWithoutLocation.write(tx, draft.id);
    },
  };
}

import { timeOfId } from './ids';
import { indexIncludes, isMediaLink, type Includes } from './includes';
import { readText } from './text';
import type { Post } from './types';
import { readEach, wirePost, type WirePost, type WireReply } from './wire';

export interface ParsedPosts {
  /** In the reply's order. */
  posts: Post[];
  /** Parents and quoted posts that came along. They are paid for, so worth caching. */
  related: Post[];
}

/** The one place where a reply becomes posts. A malformed post is left out. */
export function parsePosts(reply: WireReply, fetchedAt: number): ParsedPosts {
  const listed = readEach(wirePost, reply.data);
  const includes = indexIncludes(reply);
  const included = [...includes.posts.values()];
  for (const wire of listed) includes.posts.set(wire.id, wire);

  const posts = listed.map((wire) => readListed(wire, includes, fetchedAt));
  const shown = new Set(posts.map((post) => post.id));
  const related = included.flatMap((wire) => {
    if (shown.has(wire.id) || referenceOf(wire, 'retweeted')) return [];
    const post = readPost(wire, includes, fetchedAt);
    return isWhole(post, wire) ? [post] : [];
  });
  return { posts, related };
}

/** A reply expands references one level deep, so an included post can lack parts of its own. */
const isWhole = (post: Post, wire: WirePost) =>
  post.author.handle !== '' &&
  (!post.quotedId || post.quoted !== null) &&
  (!wire.geo?.place_id || post.placeName !== null) &&
  post.media.length === (wire.attachments?.media_keys.length ?? 0);

const referenceOf = (wire: WirePost, type: 'retweeted' | 'quoted' | 'replied_to') =>
  [...wire.referenced_tweets, ...wire.referenced_posts].find((each) => each.type === type)?.id ??
  null;

const versionsOf = (wire: WirePost) => [
  ...wire.edit_history_tweet_ids,
  ...wire.edit_history_post_ids,
];

export const timeOf = (wire: { id: string; created_at?: string }) =>
  Date.parse(wire.created_at ?? '') || timeOfId(wire.id);

function readListed(wire: WirePost, includes: Includes, fetchedAt: number): Post {
  const originalId = referenceOf(wire, 'retweeted');
  if (!originalId) return readPost(wire, includes, fetchedAt);
  const repost = { id: wire.id, by: includes.author(wire.author_id), createdAt: timeOf(wire) };
  const original = includes.posts.get(originalId);
  if (original) return { ...readPost(original, includes, fetchedAt), repost };

  // With no original in the reply, the repost's own shortened copy is better than a hole.
  const [prefix = '', handle = ''] = /^RT @(\w+): /.exec(wire.text) ?? [];
  const copy = wirePost.parse({
    id: originalId,
    text: wire.text.slice(prefix.length),
    entities: wire.entities,
    possibly_sensitive: wire.possibly_sensitive,
  });
  const author = { id: '', handle, name: handle, avatarUrl: null };
  return { ...readPost(copy, includes, fetchedAt), author, repost };
}

function readPost(wire: WirePost, includes: Includes, fetchedAt: number, nested = false): Post {
  const media = includes.media(wire.attachments?.media_keys);
  const quotedId = referenceOf(wire, 'quoted');
  const quoted = includes.posts.get(quotedId ?? '');
  // The address in the text names the version that was quoted, which an edit may have replaced.
  const quotedIds = [quotedId, ...(quoted ? versionsOf(quoted) : [])];
  const long = wire.note_tweet ?? wire.note_post;
  const counts = wire.public_metrics;
  const versionIds = versionsOf(wire);
  return {
    id: wire.id,
    firstId: versionIds[0] ?? wire.id,
    ...(versionIds.length > 1 && { versionIds }),
    author: includes.author(wire.author_id),
    ...readText(long?.text ?? wire.text, long?.entities ?? wire.entities, (link) => {
      if (media.length > 0 && isMediaLink(link)) return true;
      return quotedIds.includes(/\/status\/(\d+)/.exec(link.expanded_url ?? '')?.[1] ?? '');
    }),
    media,
    createdAt: timeOf(wire),
    conversationId: wire.conversation_id ?? wire.id,
    inReplyToId: referenceOf(wire, 'replied_to'),
    quotedId,
    quoted: quoted && !nested ? readPost(quoted, includes, fetchedAt, true) : null,
    repost: null,
    likeCount: counts?.like_count ?? 0,
    repostCount: counts?.retweet_count ?? counts?.repost_count ?? 0,
    replyCount: counts?.reply_count ?? 0,
    placeName: includes.placeName(wire.geo?.place_id),
    sensitive: wire.possibly_sensitive ?? false,
    fetchedAt,
  };
}

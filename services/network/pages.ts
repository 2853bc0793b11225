import { listedId } from '@/lib/post/facts';
import { parsePosts, type ParsedPosts } from '@/lib/post/parse';
import type { AccountContext } from '../context';
import { LARGEST_PAGE, request, type CallOptions, type NetworkRequest } from './request';

export const USER_FIELDS = 'name,username,profile_image_url';
export const MEDIA_FIELDS = 'type,url,preview_image_url,width,height,alt_text,variants';

/** The old names, which every version of the network accepts. Replies are read under both. */
export const POST_FIELDS = {
  'tweet.fields':
    'attachments,author_id,conversation_id,created_at,entities,geo,note_tweet,possibly_sensitive,public_metrics,referenced_tweets',
  expansions:
    'author_id,attachments.media_keys,geo.place_id,referenced_tweets.id,referenced_tweets.id.author_id,referenced_tweets.id.attachments.media_keys',
  'user.fields': USER_FIELDS,
  'media.fields': MEDIA_FIELDS,
  'place.fields': 'full_name',
};

export interface PageOptions extends CallOptions {
  /** How many to ask for, 100 by default. It is brought within the endpoint's bounds. */
  limit?: number;
  /** The previous page's `nextToken`. */
  pageToken?: string | null;
}

export interface RangeOptions extends PageOptions {
  /** Both ids are exclusive. */
  sinceId?: string | null;
  untilId?: string | null;
  /** Ignored beside a `sinceId`. */
  startTime?: number | null;
}

/** Posts come newest first. A short page is not the end of a list; a null `nextToken` is. */
export interface PostPage extends ParsedPosts {
  nextToken: string | null;
  /** The listed ids that the page spans, counting any post that was left out as malformed. */
  newestId: string | null;
  oldestId: string | null;
}

export type PageCall = NetworkRequest & { smallestPage: number };

export async function fetchPage(
  context: AccountContext,
  { smallestPage, ...call }: PageCall,
  options: RangeOptions = {},
): Promise<PostPage> {
  const { limit = LARGEST_PAGE, pageToken, sinceId, untilId, startTime } = options;
  const query = {
    ...call.query,
    pagination_token: pageToken,
    since_id: sinceId,
    until_id: untilId,
    start_time:
      startTime && !sinceId ? new Date(startTime).toISOString().replace(/\.\d+/, '') : null,
    ...POST_FIELDS,
  };
  const page = { wanted: limit, smallest: smallestPage };
  const reply = await request(context, { ...call, query, page, reads: 'postRead' }, options);
  const parsed = parsePosts(reply, context.now());
  const ids = parsed.posts.map(listedId);
  return {
    ...parsed,
    nextToken: reply.meta?.next_token ?? null,
    newestId: reply.meta?.newest_id ?? ids[0] ?? null,
    oldestId: reply.meta?.oldest_id ?? ids.at(-1) ?? null,
  };
}

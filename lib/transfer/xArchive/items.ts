// The items of the archive that X lets a user download. Numbers in it are written as strings.
import * as z from 'zod/mini';
import { listOf, maybe, wireId } from '../../post/wire';

const text = maybe(z.string());
const number = maybe(z.coerce.number());
const placed = { indices: listOf(z.coerce.number()) };
const link = { ...placed, url: text, expanded_url: text, display_url: text };
const tags = listOf(z.object({ ...placed, text: z.string() }));
const versions = maybe(z.object({ editTweetIds: listOf(wireId) }));

const media = listOf(
  z.object({
    ...link,
    media_url_https: z.string(),
    type: text,
    ext_alt_text: text,
    sizes: maybe(z.object({ large: z.object({ w: number, h: number }) })),
    video_info: maybe(
      z.object({ variants: listOf(z.object({ url: text, content_type: text, bitrate: number })) }),
    ),
  }),
);

const tweet = z.object({
  id_str: wireId,
  full_text: z.string(),
  created_at: text,
  in_reply_to_status_id_str: text,
  favorite_count: number,
  retweet_count: number,
  possibly_sensitive: maybe(z.boolean()),
  entities: maybe(
    z.object({
      hashtags: tags,
      symbols: tags,
      user_mentions: listOf(z.object({ ...placed, screen_name: z.string() })),
      urls: listOf(z.object(link)),
      media,
    }),
  ),
  extended_entities: maybe(z.object({ media })),
  edit_info: maybe(
    z.object({ initial: versions, edit: maybe(z.object({ editControlInitial: versions })) }),
  ),
});

const like = z.object({ tweetId: wireId, fullText: text });

const noteTweet = z.object({
  createdAt: z.string(),
  core: z.object({
    text: z.string(),
    urls: listOf(z.object({ shortUrl: z.string(), expandedUrl: text, displayUrl: text })),
  }),
});

/** An item is `{ name: content }`, or in older archives the content alone. Null if it is malformed. */
const itemReader =
  <Content>(name: string, schema: z.ZodMiniType<Content>) =>
  (item: unknown) =>
    schema.safeParse((item as Record<string, unknown> | null)?.[name] ?? item).data ?? null;

export const readTweet = itemReader('tweet', tweet);
export const readLike = itemReader('like', like);
export const readNoteTweet = itemReader('noteTweet', noteTweet);
export const readAccount = itemReader(
  'account',
  z.object({ accountId: wireId, username: z.string(), accountDisplayName: text }),
);
export const readProfile = itemReader('profile', z.object({ avatarMediaUrl: text }));

export type Tweet = z.output<typeof tweet>;
export type NoteTweet = z.output<typeof noteTweet>;

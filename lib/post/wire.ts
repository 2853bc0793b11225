// The network's replies as they arrive. Any key may be missing, and a field may carry its old
// "tweet" name or its new "post" name. A malformed part is dropped without costing what holds it.
import * as z from 'zod/mini';

export const maybe = <Schema extends z.ZodMiniType>(schema: Schema) =>
  z.catch(z.optional(schema), undefined);

export const listOf = <Schema extends z.ZodMiniType>(schema: Schema) =>
  z.pipe(
    z.optional(z.unknown()),
    z.transform((value) => readEach(schema, value)),
  );

/** The well-formed items of a list. A lone object counts as a list of one. */
export function readEach<Schema extends z.ZodMiniType>(schema: Schema, value: unknown) {
  if (value == null) return [];
  return [value].flat().flatMap((item): z.output<Schema>[] => {
    const result = schema.safeParse(item);
    return result.success ? [result.data] : [];
  });
}

export const wireId = z.string().check(z.regex(/^\d{1,20}$/));
const text = maybe(z.string());
const number = maybe(z.number());
const flag = maybe(z.boolean());
const tags = listOf(z.object({ start: number, tag: z.string() }));

export const wireEntities = z.object({
  hashtags: tags,
  cashtags: tags,
  mentions: listOf(z.object({ start: number, username: z.string() })),
  urls: listOf(
    z.object({
      start: number,
      url: z.string().check(z.minLength(1)),
      expanded_url: text,
      display_url: text,
      media_key: text,
    }),
  ),
});

export const wireAttachments = maybe(z.object({ media_keys: listOf(z.string()) }));
const references = listOf(z.object({ type: z.string(), id: wireId }));
const longText = maybe(z.object({ text: z.string(), entities: maybe(wireEntities) }));

export const wirePost = z.object({
  id: wireId,
  text: z.string(),
  author_id: text,
  created_at: text,
  conversation_id: maybe(wireId),
  entities: maybe(wireEntities),
  attachments: wireAttachments,
  geo: maybe(z.object({ place_id: text })),
  possibly_sensitive: flag,
  note_tweet: longText,
  note_post: longText,
  referenced_tweets: references,
  referenced_posts: references,
  edit_history_tweet_ids: listOf(wireId),
  edit_history_post_ids: listOf(wireId),
  public_metrics: maybe(
    z.object({
      like_count: number,
      reply_count: number,
      retweet_count: number,
      repost_count: number,
    }),
  ),
});

export const wireUser = z.object({
  id: z.string(),
  username: z.string(),
  name: text,
  profile_image_url: text,
});

const wireMedia = z.object({
  media_key: z.string(),
  type: text,
  url: text,
  preview_image_url: text,
  width: number,
  height: number,
  alt_text: text,
  variants: listOf(z.object({ url: z.string(), content_type: text, bit_rate: number })),
});

export const wireProblem = z.object({
  type: text,
  title: text,
  detail: text,
  message: text,
  period: text,
  resource_type: text,
  resource_id: text,
});

export const wireReply = z.object({
  data: z.optional(z.unknown()),
  includes: maybe(
    z.object({
      users: listOf(wireUser),
      tweets: listOf(wirePost),
      posts: listOf(wirePost),
      media: listOf(wireMedia),
      places: listOf(z.object({ id: z.string(), full_name: z.string() })),
    }),
  ),
  errors: listOf(wireProblem),
  meta: maybe(z.object({ next_token: text, newest_id: maybe(wireId), oldest_id: maybe(wireId) })),
});

export type WireEntities = z.output<typeof wireEntities>;
export type WirePost = z.output<typeof wirePost>;
export type WireUser = z.output<typeof wireUser>;
export type WireMedia = z.output<typeof wireMedia>;
export type WireProblem = z.output<typeof wireProblem>;
export type WireReply = z.output<typeof wireReply>;

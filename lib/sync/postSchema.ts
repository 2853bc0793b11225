import * as z from 'zod/mini';
import type { Post } from '../post/types';

const optionalText = z.nullable(z.string());
const optionalNumber = z.nullable(z.number());
const range = { start: z.number(), end: z.number() };

const author = z.object({
  id: z.string(),
  handle: z.string(),
  name: z.string(),
  avatarUrl: optionalText,
});

/** A snapshot that comes from outside this device. */
export const postSchema: z.ZodMiniType<Post> = z.object({
  id: z.string(),
  firstId: z.string(),
  versionIds: z.optional(z.array(z.string())),
  author,
  text: z.string(),
  entities: z.array(
    z.discriminatedUnion('kind', [
      z.object({ ...range, kind: z.enum(['hashtag', 'cashtag']), tag: z.string() }),
      z.object({ ...range, kind: z.literal('mention'), handle: z.string() }),
      z.object({ ...range, kind: z.literal('link'), url: z.string() }),
    ]),
  ),
  media: z.array(
    z.object({
      kind: z.enum(['photo', 'video', 'gif']),
      url: z.string(),
      videoUrl: optionalText,
      width: optionalNumber,
      height: optionalNumber,
      alt: optionalText,
    }),
  ),
  createdAt: z.number(),
  conversationId: z.string(),
  inReplyToId: optionalText,
  quotedId: optionalText,
  // With `z.lazy` the schema would be a cycle, which cannot be compiled.
  quoted: z.nullable(z.custom<Post>((quoted) => z.validate(postSchema, quoted))),
  repost: z.nullable(z.object({ id: z.string(), by: author, createdAt: z.number() })),
  likeCount: z.number(),
  repostCount: z.number(),
  replyCount: z.number(),
  placeName: optionalText,
  sensitive: z.boolean(),
  fetchedAt: z.number(),
});

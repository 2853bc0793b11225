// The JSON of an export, as docs/export-format.md describes it.
import * as z from 'zod/mini';
import { isWebAddress } from '@/lib/post/text';
import type { Post } from '@/lib/post/types';
import { wireId } from '@/lib/post/wire';
import { postSchema } from '@/lib/sync/postSchema';
import { tokenSchema } from '@/protocol/sync';
import { BODIES } from '../sync/bodies';

export const FORMAT = { format: 'tuckbird-diary', version: 1 } as const;
export const DATA_FOLDER = 'data/';
export const MANIFEST = 'tuckbird.json';

const END_OF_TIME = Date.UTC(10_000, 0);
const time = z.int().check(z.gte(0), z.lt(END_OF_TIME));

const hasIdsAndTime = (post: Post): boolean =>
  [post.id, post.firstId].every((id) => wireId.safeParse(id).success) &&
  time.safeParse(post.createdAt).success &&
  (!post.quoted || hasIdsAndTime(post.quoted));

const onTheWeb = (url: string | null) => (url && isWebAddress(url) ? url : null);

/** Screens open a post's addresses unchecked. A bad one is dropped, as it is from the network's replies. */
const withWebAddressesOnly = (post: Post): Post => ({
  ...post,
  author: { ...post.author, avatarUrl: onTheWeb(post.author.avatarUrl) },
  entities: post.entities.filter((entity) => entity.kind !== 'link' || onTheWeb(entity.url)),
  media: post.media
    .filter(({ url }) => onTheWeb(url))
    .map((media) => ({ ...media, videoUrl: onTheWeb(media.videoUrl) })),
  quoted: post.quoted && withWebAddressesOnly(post.quoted),
});

const version = { updatedAt: time, extra: z.optional(z.record(z.string(), z.unknown())) };

/** `file` is a path from the top of the export, or null if the device did not have the bytes. */
const image = { key: tokenSchema, file: z.nullable(z.string()) };

const entrySchema = z.object({
  post: z.pipe(postSchema.check(z.refine(hasIdsAndTime)), z.transform(withWebAddressesOnly)),
  archivedAt: time,
  keptAt: z.nullable(time),
  ...version,
  pictures: z.array(z.object({ url: z.string(), size: z.enum(['small', 'full']), ...image })),
  notes: z.array(
    z.object({
      id: tokenSchema,
      text: z.nullable(z.string()),
      photo: z.nullable(z.object(image)),
      createdAt: time,
      ...version,
    }),
  ),
  collections: z.array(
    z.object({ id: tokenSchema, matchedTerms: z.array(z.string()), addedAt: time, ...version }),
  ),
});

export const entriesSchema = z.array(entrySchema);

/** All that every version of the format promises. */
export const headerSchema = z.object({
  format: z.literal(FORMAT.format),
  version: z.int().check(z.positive()),
});

export const manifestSchema = z.object({
  entryFiles: z.array(z.string()),
  collections: z.array(
    z.extend(BODIES.collection, { id: tokenSchema, createdAt: time, ...version }),
  ),
});

export type ExportedEntry = z.infer<typeof entrySchema>;
export type ExportedCollection = z.infer<typeof manifestSchema>['collections'][number];

export const imagesOf = ({ pictures, notes }: ExportedEntry) => [
  ...pictures,
  ...notes.flatMap((note) => note.photo ?? []),
];

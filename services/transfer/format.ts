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

/** Nothing that the network's own replies could not have led to, since screens rely on that. */
const isSound = (post: Post): boolean =>
  [post.id, post.firstId].every((id) => wireId.safeParse(id).success) &&
  time.safeParse(post.createdAt).success &&
  [
    post.author.avatarUrl,
    ...post.media.flatMap(({ url, videoUrl }) => [url, videoUrl]),
    ...post.entities.map((entity) => (entity.kind === 'link' ? entity.url : null)),
  ].every((url) => url === null || isWebAddress(url)) &&
  (!post.quoted || isSound(post.quoted));

const version = { updatedAt: time, extra: z.optional(z.record(z.string(), z.unknown())) };

/** `file` is a path from the top of the export, or null if the device did not have the bytes. */
const image = { key: tokenSchema, file: z.nullable(z.string()) };

const entrySchema = z.object({
  post: postSchema.check(z.refine(isSound)),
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

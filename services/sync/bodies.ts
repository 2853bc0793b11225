import * as z from 'zod/mini';
import type { Kind, Rows } from '@/db/sync/tables';
import { postSchema } from '@/lib/sync/postSchema';
import { tokenSchema } from '@/protocol/sync';

type Bookkeeping = 'id' | 'updatedAt' | 'device' | 'deleted' | 'unsent' | 'seq' | 'extra';

const words = z.array(z.string());

/** The fields that travel in each kind's body. A new column fails to compile until it is listed. */
export const BODIES = {
  collection: z.object({
    name: z.string(),
    type: z.enum(['manual', 'smart']),
    terms: words,
    excludedTerms: words,
    matchMode: z.enum(['any', 'all']),
    searchNetwork: z.boolean(),
    state: z.enum(['active', 'paused']),
    createdAt: z.number(),
  }),
  entry: z.object({
    postId: z.string(),
    archivedAt: z.number(),
    keptAt: z.nullable(z.number()),
    pictures: z.array(
      z.object({ url: z.string(), key: tokenSchema, size: z.enum(['small', 'full']) }),
    ),
    postSnapshot: postSchema,
  }),
  annotation: z.object({
    diaryEntryId: z.string(),
    kind: z.enum(['text', 'image']),
    imageSyncKey: z.nullable(tokenSchema),
    createdAt: z.number(),
    body: z.nullable(z.string()),
  }),
  item: z.object({
    collectionId: z.string(),
    postId: z.string(),
    matchedTerms: words,
    addedAt: z.number(),
  }),
  place: z.object({ listedId: z.string(), at: z.number() }),
} satisfies {
  [K in Exclude<Kind, 'foreign'>]: z.ZodMiniType<Omit<Rows[K], Bookkeeping | 'heldUntil'>>;
};

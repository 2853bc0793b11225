import sharp from 'sharp';
import * as z from 'zod';
import { DAY, SECOND } from '@/lib/time';
import { timeOfId } from '../../../../lib/post/ids';
import { addMedia } from '../../world/media';
import type { ApiCall, Endpoint } from '../endpoint';
import { Id, invalid, validated } from '../problems';

const MAX_BYTES = 5 * 1024 * 1024;
const FORMATS = ['jpeg', 'png', 'gif', 'webp'];
const LIFETIME = DAY;

const Upload = z.strictObject({
  media: z.union([
    z.custom<Buffer>((value) => Buffer.isBuffer(value)),
    z.base64().transform((text) => Buffer.from(text, 'base64')),
  ]),
  media_category: z.enum(['tweet_image', 'dm_image']),
  media_type: z.string().optional(),
});

const Metadata = z.strictObject({
  id: Id,
  metadata: z.object({ alt_text: z.strictObject({ text: z.string().max(1000) }) }),
});

function ownUpload({ world, viewer }: ApiCall, id: string) {
  const media = world.media.get(id);
  if (media?.upload?.ownerId === viewer.id && timeOfId(id) + LIFETIME > world.now()) return media;
  throw invalid('Your media IDs are invalid.', { 'media.media_ids': [id] });
}

/** Refuses ids that are another user's, expired, or uploaded for another purpose. */
export function checkUploads(call: ApiCall, ids: string[], category: 'tweet_image' | 'dm_image') {
  if (ids.every((id) => ownUpload(call, id).upload?.category === category)) return ids;
  throw invalid('Your media IDs are invalid.', { 'media.media_ids': ids });
}

export const media: Endpoint[] = [
  {
    name: 'upload',
    method: 'POST',
    path: '/2/media/upload',
    limit: 500,
    scope: 'media.write',
    async answer({ world, viewer, body }) {
      const { media: bytes, media_category: category } = validated(Upload, body);
      if (bytes.length > MAX_BYTES) throw invalid(`File size exceeds ${MAX_BYTES} bytes.`);
      const { width, height } = await measure(bytes);
      const upload = { ownerId: viewer.id, category, bytes };
      const { id, key } = addMedia(world, { width, height, upload });
      return {
        data: { id, media_key: key, size: bytes.length, expires_after_secs: LIFETIME / SECOND },
        meta: {},
      };
    },
  },
  {
    name: 'altText',
    method: 'POST',
    path: '/2/media/metadata',
    limit: 500,
    scope: 'media.write',
    answer(call) {
      const { id, metadata } = validated(Metadata, call.body);
      ownUpload(call, id).alt = metadata.alt_text.text;
      return { data: { id, associated_metadata: metadata } };
    },
  },
];

async function measure(bytes: Buffer) {
  try {
    const picture = await sharp(bytes).metadata();
    if (FORMATS.includes(picture.format)) return picture;
  } catch {
    // Bytes that are no picture get the same refusal as a picture of the wrong kind.
  }
  throw invalid('media type unrecognized.');
}

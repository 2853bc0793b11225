import * as z from 'zod/mini';
import { wireId } from '@/lib/post/wire';
import { MINUTE } from '@/lib/time';
import type { AccountContext } from '../context';
import { receiptOf } from './receipt';
import { request, type CallOptions } from './request';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE;

export interface Upload {
  bytes: Uint8Array;
  type: 'image/jpeg' | 'image/png' | 'image/webp' | 'image/gif';
  use?: 'post' | 'message';
}

/** React Native cannot make a `Blob` from bytes, so `FormData` cannot carry them. */
function multipart({ bytes, type, use }: Upload, boundary: string): Uint8Array {
  const encode = (...lines: string[]) => new TextEncoder().encode(lines.join('\r\n'));
  const head = encode(
    `--${boundary}`,
    'Content-Disposition: form-data; name="media_category"\r\n',
    use === 'message' ? 'dm_image' : 'tweet_image',
    `--${boundary}`,
    'Content-Disposition: form-data; name="media"; filename="picture"',
    `Content-Type: ${type}\r\n\r\n`,
  );
  const tail = encode('', `--${boundary}--`, '');
  const body = new Uint8Array(head.length + bytes.length + tail.length);
  body.set(head);
  body.set(bytes, head.length);
  body.set(tail, head.length + bytes.length);
  return body;
}

/** The id can be attached to a post or a message for a day. */
export async function uploadPicture(
  context: AccountContext,
  upload: Upload,
  options?: CallOptions,
): Promise<{ id: string }> {
  const boundary = `tuckbird-${context.newId()}`;
  const reply = await request(
    context,
    {
      endpoint: 'upload',
      method: 'POST',
      path: '/2/media/upload',
      headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
      body: multipart(upload, boundary),
      timeoutMs: UPLOAD_TIMEOUT_MS,
    },
    options,
  );
  return receiptOf(z.object({ id: wireId }), reply);
}

export async function setAltText(
  context: AccountContext,
  mediaId: string,
  text: string,
  options?: CallOptions,
): Promise<void> {
  const json = { id: mediaId, metadata: { alt_text: { text } } };
  await request(
    context,
    { endpoint: 'altText', method: 'POST', path: '/2/media/metadata', json, action: 'altText' },
    options,
  );
}

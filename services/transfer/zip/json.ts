import { JSONParser } from '@streamparser/json';
import type * as z from 'zod/mini';
import { FailureError } from '@/lib/failure';
import type { Part } from './read';

/** The most JSON that is ever held at once: a whole part, or one item of a long list. */
const LARGEST_JSON = 16_000_000;
const OPEN_BRACKET = 0x5b;

export function limitSize(name: string, bytes: number, most = LARGEST_JSON) {
  if (bytes > most) throw new FailureError({ kind: 'partTooLarge', name, megabytes: most / 1e6 });
}

export async function readJson({ name, size, bytes }: Part): Promise<unknown> {
  limitSize(name, size);
  const content = await bytes();
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(content));
  } catch {
    throw new FailureError({ kind: 'partDamaged', name });
  }
}

export function validated<Value>(schema: z.ZodMiniType<Value>, json: unknown, { name }: Part) {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join('.');
  throw new FailureError(
    field ? { kind: 'partInvalid', name, field } : { kind: 'partDamaged', name },
  );
}

/** Goes through the list in a file of the form `name = [...]`, which may be too large to hold. */
export async function forEachListed(
  { name, stream }: Part,
  take: (item: unknown, bytesRead: number) => unknown,
): Promise<void> {
  const parser = new JSONParser({ paths: ['$.*'], keepStack: false });
  const items: unknown[] = [];
  let place = 'before' as 'before' | 'inside' | 'after';
  let bytesRead = 0;
  let lastItemAt = 0;
  parser.onValue = ({ value }) => items.push(value);
  parser.onEnd = () => (place = 'after');

  function parse(bytes: Uint8Array) {
    const start = place === 'before' ? bytes.indexOf(OPEN_BRACKET) : 0;
    if (start === -1 || place === 'after') return;
    place = 'inside';
    parser.write(bytes.subarray(start));
  }

  await stream(async (bytes) => {
    bytesRead += bytes.length;
    try {
      parse(bytes);
    } catch {
      // A semicolon may follow the list.
      if (place !== 'after') throw new FailureError({ kind: 'partDamaged', name });
    }
    if (items.length > 0) lastItemAt = bytesRead;
    limitSize(name, bytesRead - lastItemAt);
    for (const item of items.splice(0)) await take(item, bytesRead);
  });
  if (place !== 'after') throw new FailureError({ kind: 'partDamaged', name });
}

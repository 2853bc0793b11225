import type * as z from 'zod/mini';
import { FailureError, type Failure } from '@/lib/failure';
import { compiled } from '@/lib/sync/compiled';
import { HOUR, MINUTE, SECOND } from '@/lib/time';
import { errorReply } from '@/protocol/errors';
import { ROUTES } from '@/protocol/routes';
import { IMAGE_TYPE, pageSchema, pushReplySchema, type Push, type Refusal } from '@/protocol/sync';
import type { AccountContext } from '../context';
import { bodyOf, postJson } from '../session/auth';
import type { Call } from '../session/types';
import type { Reply } from '../session/wholeReply';

const RECORDS_TIMEOUT_MS = MINUTE;
/** Enough for the largest image at about 300 kbit/s. */
const IMAGE_TIMEOUT_MS = 5 * MINUTE;
const DEFAULT_PAUSE_MS = MINUTE;
const LONGEST_PAUSE_MS = HOUR;

const fastPageSchema = compiled(pageSchema);

const IMAGE_REFUSALS: Record<number, Refusal['reason']> = {
  400: 'invalid',
  413: 'tooLarge',
  507: 'accountFull',
};

/** A pause that ends too far ahead was set before the clock was turned back. */
export const isPause = (failure: Failure, now: number) =>
  failure.kind === 'syncPaused' && now < failure.until && failure.until <= now + LONGEST_PAUSE_MS;

const badReply = (): never => {
  throw new FailureError({ kind: 'syncBadReply' });
};

export type Backend = ReturnType<typeof connectBackend>;

/** The four routes. Whatever goes wrong is thrown as a failure that Settings can put in words. */
export function connectBackend(context: AccountContext, signal: AbortSignal) {
  const call = (path: string, options: Call) =>
    context.session.callBackend(path, { signal, ...options });

  function expectSuccess({ ok, status, headers }: Reply) {
    if (ok) return;
    if (status !== 429) throw new FailureError({ kind: 'syncServerError', status });
    const pause = Number(headers.get('retry-after')) * SECOND || DEFAULT_PAUSE_MS;
    const until = context.now() + Math.min(pause, LONGEST_PAUSE_MS);
    throw new FailureError({ kind: 'syncPaused', until });
  }

  async function read<T>(response: Reply, schema: z.ZodMiniType<T>): Promise<T> {
    expectSuccess(response);
    return (await bodyOf(response, schema)) ?? badReply();
  }

  return {
    async pull(since: string | null) {
      const query = new URLSearchParams({ since: since ?? '', device: context.deviceId });
      return read(
        await call(`${ROUTES.pull}?${query}`, { timeoutMs: RECORDS_TIMEOUT_MS }),
        fastPageSchema(),
      );
    },

    /** Null when the server wants a pull first, after a purge or a restore. */
    async push(push: Omit<Push, 'device'>) {
      const response = await call(ROUTES.push, {
        ...postJson({ ...push, device: context.deviceId }),
        timeoutMs: RECORDS_TIMEOUT_MS,
      });
      const refusal = response.status === 409 ? await bodyOf(response, errorReply) : undefined;
      return refusal?.error === 'pullFirst' ? null : read(response, pushReplySchema);
    },

    async upload(key: string, bytes: Uint8Array): Promise<Refusal['reason'] | 'uploaded'> {
      const response = await call(`${ROUTES.media}/${key}`, {
        method: 'PUT',
        headers: { 'content-type': IMAGE_TYPE },
        body: bytes,
        timeoutMs: IMAGE_TIMEOUT_MS,
      });
      const refusal = IMAGE_REFUSALS[response.status];
      if (!refusal) expectSuccess(response);
      return refusal ?? 'uploaded';
    },

    /** Null when the server does not have it. */
    async download(key: string): Promise<Uint8Array | null> {
      const response = await call(`${ROUTES.media}/${key}`, { timeoutMs: IMAGE_TIMEOUT_MS });
      if (response.status === 404) return null;
      expectSuccess(response);
      // A hotel's sign-in page also answers 200, and must not be saved as somebody's photo.
      if (response.headers.get('content-type') !== IMAGE_TYPE) badReply();
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}

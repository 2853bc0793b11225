import { FailureError } from '@/lib/failure';
import type { Observable } from '@/lib/observable';
import type { Client } from '@/protocol/auth';
import type { Call } from './types';
import { wholeReply, type Reply } from './wholeReply';

/** How this device reaches the outside. */
export interface Link {
  client: Client;
  serverUrl: () => string;
  online: Observable<boolean>;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

const TIMEOUT_MS = 30_000;

/** One HTTP call. It returns once the whole reply is here, so reading the body cannot fail. */
export async function send(
  link: Link,
  url: string,
  { signal, timeoutMs = TIMEOUT_MS, body, ...init }: Call,
  lifetime?: AbortSignal,
): Promise<Reply> {
  const stops = [signal, lifetime];
  const isCancelled = () => stops.some((stop) => stop?.aborted);
  if (isCancelled()) throw new FailureError({ kind: 'cancelled' });
  if (!link.online.get()) throw new FailureError({ kind: 'offline' });

  const call = new AbortController();
  const abort = () => call.abort();
  const timer = setTimeout(abort, timeoutMs);
  stops.forEach((stop) => stop?.addEventListener('abort', abort));
  try {
    const reply = await link.fetch(url, { ...init, body: body as BodyInit, signal: call.signal });
    return await wholeReply(reply, call.signal);
  } catch {
    if (isCancelled()) throw new FailureError({ kind: 'cancelled' });
    throw new FailureError({ kind: call.signal.aborted ? 'timeout' : 'unreachable' });
  } finally {
    clearTimeout(timer);
    stops.forEach((stop) => stop?.removeEventListener('abort', abort));
  }
}

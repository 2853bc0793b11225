import { Refusal } from '../errors';
import type { Settings } from '../settings';

interface NetworkReply {
  status: number;
  headers: Headers;
  body: Buffer;
}

/** One call to the network's API, read to its end. No answer becomes our own 502 or 504. */
export async function callNetwork(
  settings: Settings,
  path: string,
  init: RequestInit,
  timeoutMs = settings.upstreamTimeoutMs,
): Promise<NetworkReply> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const reply = await fetch(settings.network.apiUrl + path, {
      ...init,
      signal,
      redirect: 'error',
    });
    return {
      status: reply.status,
      headers: reply.headers,
      body: Buffer.from(await reply.arrayBuffer()),
    };
  } catch {
    throw signal.aborted
      ? new Refusal(504, 'networkTimeout')
      : new Refusal(502, 'networkUnavailable');
  }
}

/** The network's errors are not always JSON. */
export function jsonOf({ body }: NetworkReply): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    return null;
  }
}

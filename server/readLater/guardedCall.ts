import http from 'node:http';
import https from 'node:https';
import { useAgent } from 'request-filtering-agent';
import type { ReadLaterRefusal } from '@/protocol/readLater';
import { Refusal } from '../errors';
import type { Settings } from '../settings';

export const refusal = (code: ReadLaterRefusal) => new Refusal(422, code);

export interface Answer {
  status: number;
  isPage: boolean;
}

/**
 * Calls an address that a user chose. The agent checks what the name resolves to as it connects,
 * no redirect is followed, and the reply's body is never read.
 */
export function guardedCall(
  settings: Settings,
  address: string,
  authorization: string,
  body?: object,
) {
  const { href, protocol } = new URL(address);
  const options = {
    method: body ? 'POST' : 'GET',
    agent: useAgent(href, { allowIPAddressList: settings.readLaterAllowed }),
    signal: AbortSignal.timeout(settings.upstreamTimeoutMs),
    headers: {
      authorization,
      accept: 'application/json',
      'user-agent': 'Tuckbird',
      ...(body && { 'content-type': 'application/json' }),
    },
  };
  return new Promise<Answer>((resolve, reject) => {
    (protocol === 'https:' ? https : http)
      .request(href, options, (reply) => {
        const isPage = reply.headers['content-type']?.includes('html') ?? false;
        resolve({ status: reply.statusCode ?? 500, isPage });
        reply.destroy();
      })
      .on('error', ({ message }) => {
        // The agent's errors carry no code.
        reject(
          refusal(message.includes('is not allowed') ? 'servicePrivate' : 'serviceUnreachable'),
        );
      })
      .end(body && JSON.stringify(body));
  });
}

/** The part of a `Response` that callers use. Nothing in it waits on the network. */
export type Reply = Pick<Response, 'ok' | 'status' | 'headers' | 'text' | 'json' | 'arrayBuffer'>;

const BINARY = /^(image\/|application\/octet-stream)/;

async function readBody(reply: Response) {
  const { headers } = reply;
  // A phone decodes text natively here, and in slow JavaScript anywhere else.
  if (!BINARY.test(headers.get('content-type') ?? '')) return reply.text();

  // When a connection drops, Android hands over what has arrived as if it were all. Cut JSON fails
  // to parse, but half a photo would be kept for good.
  const bytes = await reply.arrayBuffer();
  if (!headers.has('content-encoding') && bytes.byteLength < Number(headers.get('content-length')))
    throw new Error('The reply was cut short');
  return bytes;
}

/**
 * Reads a reply to its end, and hands over its body without copying it. It does not use `clone`:
 * on iOS, a stream that is opened after its connection dropped never ends, even on an abort.
 */
export async function wholeReply(reply: Response, signal: AbortSignal): Promise<Reply> {
  const body = await new Promise<string | ArrayBuffer>((resolve, reject) => {
    const stop = () => reject(new Error('The call was aborted'));
    if (signal.aborted) return stop();
    signal.addEventListener('abort', stop);
    readBody(reply).then(resolve, reject);
  });
  const { ok, status, headers } = reply;
  const text = () => (typeof body === 'string' ? Promise.resolve(body) : new Response(body).text());
  const arrayBuffer = () =>
    typeof body === 'string' ? new Response(body).arrayBuffer() : Promise.resolve(body);
  return { ok, status, headers, text, arrayBuffer, json: () => text().then<unknown>(JSON.parse) };
}

import { ownedByApp } from '../appProcess';
import { radio } from './network';

// The native half of Expo's `fetch`, so that its own handling of bodies, headers and aborts runs.

export class NativeResponse extends globalThis.expo.SharedObject {
  get _rawHeaders() {
    return [...this.reply.headers];
  }
  get status() {
    return this.reply.status;
  }
  get statusText() {
    return this.reply.statusText;
  }
  get url() {
    return this.reply.url;
  }
  get redirected() {
    return this.reply.redirected;
  }
  /** As on Android, a body that breaks off ends without an error. */
  arrayBuffer() {
    return this.call(async () => {
      const parts = [];
      const read = async () => {
        for await (const part of this.reply.body ?? []) parts.push(part);
      };
      await read().catch(() => {});
      return Uint8Array.from(Buffer.concat(parts)).buffer;
    });
  }
  text() {
    return this.call(() => this.reply.text());
  }
}

export class NativeRequest {
  request = new host.AbortController();

  constructor(response) {
    this.response = Object.assign(response, { call: ownedByApp() });
  }

  async start(url, { method, headers, redirect }, body) {
    if (!radio.on) throw new Error('The Internet connection appears to be offline.');
    if (new URL(url).hostname !== '127.0.0.1') throw new Error(`Tests may not reach ${url}`);
    const { signal } = this.request;
    this.response.reply = await this.response.call(() =>
      host.fetch(url, { method, headers, redirect, body, signal }),
    );
  }

  cancel() {
    this.request.abort();
  }
}

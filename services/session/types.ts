import type { Reply } from './wholeReply';

export interface Call {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/**
 * A signed-in account's way out. Both calls add the right token, refresh it once on a 401, and
 * return any other HTTP reply. They throw `signedOut`, `unreachable`, `timeout` or `cancelled`, and
 * `offline` only when nothing was sent.
 */
export interface Session {
  callBackend(path: string, call?: Call): Promise<Reply>;
  /** `path` starts with `/2/` and includes the query. */
  callNetwork(path: string, call?: Call): Promise<Reply>;
  /** The OAuth scopes that the user granted. */
  scopes(): readonly string[];
  /** As last learnt from the backend. A null budget is unlimited. */
  config(): { webUrl: string; mediaUrl: string; dailyBudget: number | null };
}

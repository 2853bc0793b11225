import { storedValue } from '../values';

export interface InboxCursor {
  /** No event is missing between this one and the start of the stored history. */
  newestId: string | null;
  /** Where to carry on paging down to `newestId`, when that was cut short. */
  catchUp: { token: string; newestId: string } | null;
  /** Where the history before the stored part begins. */
  earlierToken: string | null;
}

export const NO_CURSOR: InboxCursor = { newestId: null, catchUp: null, earlierToken: null };

export const inboxCursor = storedValue('messages.cursor', NO_CURSOR);

/** When the inbox was last read. The network's allowance outlasts a restart, so this does too. */
export const inboxCalls = storedValue<number[]>('messages.calls', []);

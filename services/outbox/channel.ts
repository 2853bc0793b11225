import type { Reader, Transaction } from '@/db/database';
import type { Sent } from '@/lib/compose/match';

export interface Receipt {
  id: string;
  withoutLocation?: boolean;
}

/** All that differs between sending a draft as a post and as a message. */
export interface Channel {
  kind: 'post' | 'message';
  /** The newest id that this device has seen, or `0`. No clock of its own can be trusted for this. */
  newestId(reader: Reader): Promise<string>;
  send(text: string, mediaIds: string[]): Promise<Receipt>;
  /** Asks the network what the user has sent to the same place since `afterId`. */
  sentSince(afterId: string): Promise<(Sent & Receipt)[]>;
  /** Runs in the transaction that removes the draft. */
  record(tx: Transaction, receipt: Receipt): Promise<void>;
}

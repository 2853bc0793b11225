import type { Transaction } from '../database';
import { conversations, correspondents, messages } from '../schema/messages';

/** Forgets what was read from the network. Unsent messages stay in the outbox. */
export async function clearMessages(tx: Transaction) {
  for (const table of [messages, conversations, correspondents]) await tx.delete(table);
  tx.announce('conversation');
}

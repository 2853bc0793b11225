import type { Refusal } from '@/protocol/sync';
import type { AccountContext } from '../context';
import type { Backend } from './backend';

/** What the steps of a cycle share. */
export interface Cycle {
  context: AccountContext;
  backend: Backend;
  /** Records and images, by id or key, that are passed over so as not to block the queue. */
  refused: Map<string, Refusal['reason']>;
}

import type * as z from 'zod/mini';
import { FailureError } from '@/lib/failure';
import { readEach, type WireReply } from '@/lib/post/wire';

/** What a write answered. Without it, nobody can say whether the write took place. */
export function receiptOf<Schema extends z.ZodMiniType>(schema: Schema, reply: WireReply) {
  const [receipt] = readEach(schema, reply.data);
  if (receipt === undefined) throw new FailureError({ kind: 'unreadableReply' });
  return receipt;
}

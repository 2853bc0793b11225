import { readListing } from '@/db/discussion/listings';
import { MINUTE } from '@/lib/time';
import type { AccountContext } from '../context';
import { extendQuotes } from './listings';
import { loadOlderReplies } from './thread';

/** Quotes cannot be asked for since an id, and their allowance is small. */
const FRESH_MS = 15 * MINUTE;

export async function loadQuotes(
  context: AccountContext,
  { id, again = false }: { id: string; again?: boolean },
): Promise<void> {
  const saved = await context.db.read((reader) =>
    readListing(reader, { kind: 'quotes', subject: id }),
  );
  if (again || !saved || context.now() - saved.fetchedAt >= FRESH_MS)
    await extendQuotes(context, id, 'newer');
}

export async function loadOlderReactions(context: AccountContext, id: string): Promise<void> {
  await extendQuotes(context, id, 'older');
  await loadOlderReplies(context, id);
}

import { knownPost } from '@/db/discussion/discussion';
import { readListing } from '@/db/discussion/listings';
import { versionIdsOf } from '@/lib/post/facts';
import { MINUTE } from '@/lib/time';
import type { AccountContext } from '../context';
import { extendQuotes } from './listings';
import { loadOlderReplies } from './thread';

/** Quotes cannot be asked for since an id, and their allowance is small. */
const FRESH_MS = 15 * MINUTE;

async function versionsOf(context: AccountContext, id: string) {
  const post = await context.db.read((reader) => knownPost(reader, id));
  return post ? versionIdsOf(post) : [id];
}

export async function loadQuotes(
  context: AccountContext,
  { id, again = false }: { id: string; again?: boolean },
): Promise<void> {
  for (const subject of await versionsOf(context, id)) {
    const saved = await context.db.read((reader) =>
      readListing(reader, { kind: 'quotes', subject }),
    );
    if (again || !saved || context.now() - saved.fetchedAt >= FRESH_MS)
      await extendQuotes(context, subject, 'newer');
  }
}

export async function loadOlderReactions(context: AccountContext, id: string): Promise<void> {
  for (const subject of await versionsOf(context, id))
    await extendQuotes(context, subject, 'older');
  await loadOlderReplies(context, id);
}

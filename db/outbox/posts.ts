import { desc, sql } from 'drizzle-orm';
import { compareIds } from '@/lib/post/ids';
import type { Reader } from '../database';
import { posts } from '../schema/posts';
import { storedValue } from '../values';

export const lastSentPostId = storedValue('outbox.lastPostId', '0');

/** The draft that went out without its location, until the user has been told. */
export const sentWithoutLocation = storedValue<string | null>('outbox.withoutLocation', null);

export async function newestPostId(reader: Reader): Promise<string> {
  // Ids have had 19 digits since 2018, and among those the order of text is the order of time.
  const [cached] = await reader
    .select({ id: posts.listedId })
    .from(posts)
    .where(sql`length(${posts.listedId}) = 19`)
    .orderBy(desc(posts.listedId))
    .limit(1);
  const sent = await lastSentPostId.read(reader);
  return cached && compareIds(cached.id, sent) > 0 ? cached.id : sent;
}

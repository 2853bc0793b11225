import { and, eq, sql } from 'drizzle-orm';
import { NO_REACTIONS, type Reactions } from '@/lib/reactions';
import { isAmong } from './bulk';
import type { Reader } from './database';
import { entries } from './schema/diary';
import { reactions } from './schema/reactions';

export interface Marks extends Reactions {
  archived: boolean;
}

/** What the user has done with posts, by `firstId`. An untouched post is left out. */
export async function readMarks(reader: Reader, postIds: readonly string[]) {
  const reacted = await reader.select().from(reactions).where(isAmong(reactions.postId, postIds));
  const kept = await reader
    .select({ postId: entries.postId })
    .from(entries)
    // The plus keeps SQLite off the diary's list indexes, which it would walk whole.
    .where(
      and(
        isAmong(entries.postId, postIds),
        eq(sql`+${entries.deleted}`, 0),
        sql`+${entries.keptAt} is not null`,
      ),
    );

  const marks = new Map<string, Marks>(
    reacted.map((row) => [row.postId, { ...row, archived: false }]),
  );
  for (const { postId } of kept)
    marks.set(postId, { ...NO_REACTIONS, ...marks.get(postId), archived: true });
  return marks;
}

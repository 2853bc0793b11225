import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { wordsIn } from '@/lib/diary/search';
import { tokenize } from '@/lib/words/tokenize';
import type { Reader } from '../database';
import { entries } from '../schema/diary';
import { searchBacklog, searchDocuments, searchWords } from '../schema/diarySearch';
import { passes } from './filters';
import type { PageRequest, Place } from './list';
import { prefixesToLookUp, startsWith } from './searchPlan';

const inAnySegment = sql`${searchWords.segment} in (
  with recursive segments(n) as (
    select max(segment) from ${searchWords} union all select n - 1 from segments where n > 0)
  select n from segments)`;

/** Holds for a document that has, for each of these tests, a word that passes it. */
function hasWords(tests: readonly SQL[]): SQL | undefined {
  if (tests.length === 0) return undefined;
  const lists = tests.map(
    (test) =>
      sql`select ${searchWords.documentId} from ${searchWords} where ${inAnySegment} and ${test}`,
  );
  return sql`${searchDocuments.id} in (${sql.join(lists, sql` intersect `)})`;
}

/** The entries that contain every phrase, newest archived first. */
export async function searchPlaces(
  reader: Reader,
  phrases: readonly string[],
  { filter, after, limit }: PageRequest,
): Promise<Place[]> {
  const { id, entryId, words } = searchDocuments;
  const prefixes = await prefixesToLookUp(reader, wordsIn(phrases.join('')), limit);
  return reader
    .select({ rank: id, postId: entries.postId })
    .from(searchDocuments)
    .crossJoin(entries)
    .where(
      and(
        hasWords(prefixes.map(startsWith)),
        after ? lt(id, after.rank) : undefined,
        ...phrases.map((phrase) => sql`instr(${words}, ${phrase})`),
        eq(entries.id, entryId),
        sql`not ${entries.deleted}`,
        passes(reader, filter),
      ),
    )
    .orderBy(desc(id))
    .limit(limit);
}

/** Every entry that may have all the whole words of a text: those not yet indexed are included. */
export async function findEntryIds(reader: Reader, text: string): Promise<string[]> {
  const words = [...new Set(tokenize(text).map((token) => token.word))];
  const rows = await reader
    .select({ entryId: searchDocuments.entryId })
    .from(searchDocuments)
    .where(hasWords(words.map((word) => eq(searchWords.word, word))))
    .union(reader.select().from(searchBacklog));
  return rows.map((row) => row.entryId);
}

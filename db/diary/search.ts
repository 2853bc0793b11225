import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { wordsIn } from '@/lib/diary/search';
import { tokenize } from '@/lib/words/tokenize';
import type { Reader } from '../database';
import { entries } from '../schema/diary';
import { searchBacklog, searchDocuments, searchWords } from '../schema/diarySearch';
import { passes } from './filters';
import type { PageRequest, Place } from './list';

/**
 * Words in more documents than this are not worth looking up: reading the newest documents in turn
 * fills a page sooner. Two words meet far more rarely than either occurs, so their bar is higher.
 */
const COMMON_FROM = { alone: 1500, together: 4000 };
const MOST_WORDS_WEIGHED = 6;
const LAST_CHARACTER = '\u{10ffff}';

const inAnySegment = sql`${searchWords.segment} in (
  with recursive segments(n) as (
    select max(segment) from ${searchWords} union all select n - 1 from segments where n > 0)
  select n from segments)`;

const documentsWith = (word: SQL) =>
  sql`select ${searchWords.documentId} from ${searchWords} where ${inAnySegment} and ${word}`;

const documentsWithPrefix = (prefix: string) =>
  documentsWith(sql`${searchWords.word} between ${prefix} and ${prefix + LAST_CHARACTER}`);

/** The word that leads to the fewest documents, or null when all are common. */
async function rarestOf(reader: Reader, words: readonly string[]): Promise<string | null> {
  let rarest: string | null = null;
  let fewest = words.length > 1 ? COMMON_FROM.together : COMMON_FROM.alone;
  // Long words tend to be rare, and each count stops at the lowest before it.
  for (const word of [...words].sort((a, b) => b.length - a.length).slice(0, MOST_WORDS_WEIGHED)) {
    const [count] = await reader.get<[number]>(
      sql`select count(*) from (${documentsWithPrefix(word)} limit ${fewest})`,
    );
    if (count < fewest) [rarest, fewest] = [word, count];
  }
  return rarest;
}

/** The entries that contain every phrase, newest archived first. */
export async function searchPlaces(
  reader: Reader,
  phrases: readonly string[],
  { filter, after, limit }: PageRequest,
): Promise<Place[]> {
  const { id, entryId, words } = searchDocuments;
  const rarest = await rarestOf(reader, wordsIn(phrases.join('')));
  return reader
    .select({ rank: id, postId: entries.postId })
    .from(searchDocuments)
    .crossJoin(entries)
    .where(
      and(
        rarest ? sql`${id} in (${documentsWithPrefix(rarest)})` : undefined,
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
  const withEach = words
    .slice(0, MOST_WORDS_WEIGHED)
    .map((word) => sql`${searchDocuments.id} in (${documentsWith(eq(searchWords.word, word))})`);
  const rows = await reader
    .select({ entryId: searchDocuments.entryId })
    .from(searchDocuments)
    .where(and(...withEach))
    .union(reader.select().from(searchBacklog));
  return rows.map((row) => row.entryId);
}

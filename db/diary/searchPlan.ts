import { sql, type SQL } from 'drizzle-orm';
import type { Reader } from '../database';
import { searchWords } from '../schema/diarySearch';
import { WORDS_PER_SEGMENT } from './searchIndex';

const LAST_CHARACTER = '\u{10ffff}';
const USUAL_WORDS_PER_DOCUMENT = 22;
const DOCUMENTS_PER_SEGMENT = WORDS_PER_SEGMENT / USUAL_WORDS_PER_DOCUMENT;
/** Counting stops here: such a word is plainly common. */
const MOST_COUNTED = 1500;
/** Measured costs, relative to reading one row of `search_words`. */
const COST = { documentInTurn: 1, documentById: 6 };

export const startsWith = (prefix: string | SQL) =>
  sql`${searchWords.word} between ${prefix} and ${prefix} || ${LAST_CHARACTER}`;

/** Estimates from two segments what share of all documents has each prefix. Rarest first. */
async function sample(reader: Reader, prefixes: readonly string[]) {
  const rows = await reader.values<[string, number, number]>(
    sql`select value, coalesce(last, 0) + 1, (
          select count(*) from (
            select 1 from ${searchWords}
            where segment in (last - 1, last / 2) and ${startsWith(sql`value`)}
            limit ${MOST_COUNTED})) as found
        from json_each(${JSON.stringify(prefixes)}), (select max(segment) as last from ${searchWords})
        order by found`,
  );
  return rows.map(([prefix, segments, found]) => {
    const share = found / (2 * DOCUMENTS_PER_SEGMENT);
    return { prefix, share, documents: share * segments * DOCUMENTS_PER_SEGMENT };
  });
}

/**
 * Chooses which prefixes to look up so as to fill a page soonest: the rarest, the two rarest, or
 * none when they are so common that reading the newest documents in turn is quicker. The choice
 * affects only speed, since every document found is then checked against the whole query.
 */
export async function prefixesToLookUp(
  reader: Reader,
  prefixes: readonly string[],
  wanted: number,
) {
  const sampled = await sample(reader, prefixes);
  const shareOf = (some: typeof sampled) => some.reduce((all, { share }) => all * share, 1);

  function costOf(count: number) {
    const looked = sampled.slice(0, count);
    const checked = wanted / shareOf(sampled.slice(count));
    if (!looked[0]) return checked * COST.documentInTurn;
    const candidates = looked[0].documents * shareOf(looked.slice(1));
    const rows = looked.reduce((all, { documents }) => all + documents, 0);
    return rows + Math.min(candidates, checked) * COST.documentById;
  }

  const [cheapest] = [1, 0, 2].sort((a, b) => costOf(a) - costOf(b));
  return sampled.slice(0, cheapest).map(({ prefix }) => prefix);
}

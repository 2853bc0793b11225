import { and, desc, eq, sql } from 'drizzle-orm';
import { spellEntry, wordsIn } from '@/lib/diary/search';
import { insertMany, isAmong } from '../bulk';
import type { Reader, Transaction } from '../database';
import { entries } from '../schema/diary';
import { searchBacklog, searchDocuments, searchWords } from '../schema/diarySearch';
import { annotationsByEntry } from './read';

/** Few enough that a swipe or a search queued behind a step hardly waits. */
const ENTRIES_PER_STEP = 200;
/** A step rewrites most of its segment, and a search visits every segment: this balances the two. */
export const WORDS_PER_SEGMENT = 65_536;
const IDS_PER_SECOND = 2 ** 20;

/** Announced when the backlog empties, for a search that could not yet see every entry. */
export const CAUGHT_UP = { type: 'diary', id: 'index' } as const;

export async function hasBacklog(reader: Reader): Promise<boolean> {
  return (await reader.select().from(searchBacklog).limit(1)).length > 0;
}

const wordRows = (documents: readonly (typeof searchDocuments.$inferSelect)[]) => {
  const rows = documents.map(({ segment, id, words }) => [segment, id, wordsIn(words)]);
  // Materialized, so that each document's fields are read once and not once for every word.
  return sql`with document as materialized (
               select value ->> 0 as segment, value ->> 1 as id, value -> 2 as words
               from json_each(${JSON.stringify(rows)}))
             select segment, word.value, document.id from document, json_each(words) as word`;
};

async function unindex(tx: Transaction, entryIds: readonly string[]) {
  const documents = await tx
    .delete(searchDocuments)
    .where(isAmong(searchDocuments.entryId, entryIds))
    .returning();
  for (const { segment, id, words } of documents)
    await tx
      .delete(searchWords)
      .where(
        and(
          eq(searchWords.segment, segment),
          isAmong(searchWords.word, wordsIn(words)),
          eq(searchWords.documentId, id),
        ),
      );
}

/** Makes a source of unused document ids. Each second has a range of its own. */
async function idsInOrderOf(reader: Reader, times: readonly number[]) {
  const firstOf = (time: number) => Math.floor(time / 1000) * IDS_PER_SECOND;
  const lastUsed = new Map(
    await reader.values<[number, number | null]>(
      sql`select value, (select max(${searchDocuments.id}) from ${searchDocuments}
                         where ${searchDocuments.id} between value and value + ${IDS_PER_SECOND - 1})
          from json_each(${JSON.stringify([...new Set(times.map(firstOf))])})`,
    ),
  );
  return (time: number) => {
    const first = firstOf(time);
    const id = (lastUsed.get(first) ?? first) + 1;
    lastUsed.set(first, id);
    return id;
  };
}

async function index(tx: Transaction, entryIds: readonly string[]) {
  const live = await tx
    .select({ id: entries.id, archivedAt: entries.archivedAt, post: entries.postSnapshot })
    .from(entries)
    .where(and(isAmong(entries.id, entryIds), sql`not ${entries.deleted}`))
    .orderBy(entries.archivedAt, entries.id);
  const annotations = await annotationsByEntry(tx, entryIds);
  const nextId = await idsInOrderOf(
    tx,
    live.map((entry) => entry.archivedAt),
  );
  const [last] = await tx.select({ row: sql<number | null>`max(rowid)` }).from(searchWords);

  const documents = live.map(({ id, archivedAt, post }) => ({
    id: nextId(archivedAt),
    entryId: id,
    segment: Math.floor((last?.row ?? 0) / WORDS_PER_SEGMENT),
    words: spellEntry(post, annotations.get(id)?.flatMap((note) => note.body ?? []) ?? []),
  }));
  await insertMany(tx, searchDocuments, documents);
  await tx.run(sql`insert or ignore into ${searchWords} ${wordRows(documents)}`);
}

/** Indexes the entries that changed last. Returns whether others still wait. */
export async function indexStep(tx: Transaction): Promise<boolean> {
  const waiting = await tx
    .select()
    .from(searchBacklog)
    .orderBy(desc(sql`rowid`))
    .limit(ENTRIES_PER_STEP + 1);
  const entryIds = waiting.slice(0, ENTRIES_PER_STEP).map((row) => row.entryId);
  await unindex(tx, entryIds);
  await index(tx, entryIds);
  await tx.delete(searchBacklog).where(isAmong(searchBacklog.entryId, entryIds));
  const more = waiting.length > ENTRIES_PER_STEP;
  if (!more) tx.announce(CAUGHT_UP.type, [CAUGHT_UP.id]);
  return more;
}

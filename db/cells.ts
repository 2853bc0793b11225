import { sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

const isText = (cell: unknown) => typeof cell === 'string';

const mostBytesOf = (text: string) => 3 * text.length;

/** Joins texts as UTF-8. Each span is a start and a length, as `substr` takes them. */
function pack(texts: readonly string[]) {
  const encoder = new TextEncoder();
  const room = new Uint8Array(texts.reduce((sum, text) => sum + mostBytesOf(text), 0));
  let end = 0;
  const spans = texts.map((text) => {
    // On Hermes a view takes time by its length, so it must not run to the end of the room.
    const { written } = encoder.encodeInto(text, room.subarray(end, end + mostBytesOf(text)));
    end += written;
    return [end - written + 1, written];
  });
  return { bytes: room.slice(0, end), spans };
}

/** What `insertMany` sends in a column's cells, and the SQL that turns a cell into the field. */
export function encodeColumn(column: SQLiteColumn, at: number, cells: unknown[]) {
  if (column.dataType !== 'json') return { cells, field: sql.raw(`cells ->> ${at}`) };
  // As a string in its cell, JSON would be escaped and unescaped on the way. So a value is nested,
  // and text goes beside the cells, where SQLite copies it unread.
  if (!cells.some(isText)) return { cells, field: sql.raw(`nullif(cells -> ${at}, 'null')`) };
  const { bytes, spans } = pack(
    cells.map((cell) => (isText(cell) ? cell : JSON.stringify(cell ?? null))),
  );
  const span = sql.raw(`cells ->> '$[${at}][0]', cells ->> '$[${at}][1]'`);
  return { cells: spans, field: sql`nullif(cast(substr(${bytes}, ${span}) as text), 'null')` };
}

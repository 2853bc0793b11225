import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { encodeColumn } from './cells';
import type { Transaction } from './database';

// Lists travel to SQLite as one JSON parameter. The statement's text is then the same for any
// length, so it is prepared once, and SQLite's limit on parameters never applies.

type Values = readonly (string | number)[];

export const selectEach = (values: Values) =>
  sql`select value from json_each(${JSON.stringify(values)})`;

export const isAmong = (column: SQLWrapper, values: Values): SQL =>
  sql`${column} in (${selectEach(values)})`;

/** A JSON column takes its value, which is never a bare string, or the text of its value. */
type Insert<Table extends SQLiteTable, Row = Table['$inferInsert']> = {
  [Key in keyof Row]: Row[Key] | (Row[Key] extends object ? string : never);
};

/**
 * Inserts rows in one statement. Every row must have the first row's keys. A row that is already
 * there takes the new values of the `update` columns, and is left alone when there are none.
 */
export async function insertMany<Table extends SQLiteTable>(
  tx: Transaction,
  table: Table,
  rows: readonly Insert<Table>[],
  update: readonly (keyof Table['$inferInsert'] & string)[] = [],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(
    ([key]) => key in first,
  );
  const cellsOf = (key: string) => rows.map((row: Record<string, unknown>) => row[key]);
  const encoded = columns.map(([key, column], at) => encodeColumn(column, at, cellsOf(key)));
  const values = rows.map((_, row) => encoded.map(({ cells }) => cells[row]));
  const quoted = (key: string) => `"${key}"`;
  const names = columns.map(([key]) => quoted(key)).join();
  const fields = sql.join(
    encoded.map(({ field }) => field),
    sql`,`,
  );
  const changes = update.map((key) => `${quoted(key)} = excluded.${quoted(key)}`).join();
  // The offset keeps SQLite from merging the selects, and so rendering a row once for each cell.
  await tx.run(
    sql`insert into ${table} (${sql.raw(names)})
        select ${fields} from (
          select jsonb(value) as cells from json_each(${JSON.stringify(values)}) limit -1 offset 0
        ) as given where true
        on conflict do ${sql.raw(changes ? `update set ${changes}` : 'nothing')}`,
  );
}

/** Inserts whole rows. One that is already there is replaced. */
export function putMany<Table extends SQLiteTable>(
  tx: Transaction,
  table: Table,
  rows: readonly Insert<Table>[],
): Promise<void> {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const changeable = columns.flatMap(([key, column]) => (column.primary ? [] : key));
  return insertMany(tx, table, rows, changeable);
}

/** Deletes from a table that is nearly always empty, and then spares SQLite reading the ids. */
export async function deleteIfAny(
  tx: Transaction,
  table: SQLiteTable & { id: SQLiteColumn },
  ids: readonly string[],
) {
  const some = await tx.values(sql`select 1 from ${table} limit 1`);
  if (some.length > 0) await tx.delete(table).where(isAmong(table.id, ids));
}

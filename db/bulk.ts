import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Transaction } from './database';

// Lists travel to SQLite as one JSON parameter. The statement's text is then the same for any
// length, so it is prepared once, and SQLite's limit on parameters never applies.

export const isAmong = (column: SQLWrapper, values: readonly (string | number)[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

// A JSON column is nested as it is: as a string, it would be escaped and unescaped on the way.
const toCell = (column: SQLiteColumn, value: unknown) =>
  value == null || column.dataType === 'json' ? value : column.mapToDriverValue(value);

const fromCell = (column: SQLiteColumn, index: number) =>
  column.dataType === 'json' ? `nullif(cells -> ${index}, 'null')` : `cells ->> ${index}`;

/**
 * Inserts rows in one statement. Every row must have the first row's keys. A row that is already
 * there takes the new values of the `update` columns, and is left alone when there are none.
 */
export async function insertMany<Table extends SQLiteTable>(
  tx: Transaction,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  update: readonly (keyof Table['$inferInsert'] & string)[] = [],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(
    ([key]) => key in first,
  );
  const values = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => toCell(column, row[key])),
  );
  const quoted = (key: string) => `"${key}"`;
  const names = columns.map(([key]) => quoted(key)).join();
  const fields = columns.map(([, column], index) => fromCell(column, index)).join();
  const changes = update.map((key) => `${quoted(key)} = excluded.${quoted(key)}`).join();
  // The offset keeps SQLite from merging the selects, and so rendering a row once for each cell.
  await tx.run(
    sql`insert into ${table} (${sql.raw(names)})
        select ${sql.raw(fields)} from (
          select jsonb(value) as cells from json_each(${JSON.stringify(values)}) limit -1 offset 0
        ) as given where true
        on conflict do ${sql.raw(changes ? `update set ${changes}` : 'nothing')}`,
  );
}

/** Inserts whole rows. One that is already there is replaced. */
export function putMany<Table extends SQLiteTable>(
  tx: Transaction,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const changeable = columns.flatMap(([key, column]) => (column.primary ? [] : key));
  return insertMany(tx, table, rows, changeable);
}

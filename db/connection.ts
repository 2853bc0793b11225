import { ignoreFailure } from '@/lib/quietly';

export type SqlValue = string | number | null | Uint8Array;

/** All that the database needs of SQLite. Rows come back as arrays of column values. */
export interface Connection {
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
}

export async function inTransaction<T>(connection: Connection, work: () => Promise<T>): Promise<T> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and refuses to do so twice.
    await ignoreFailure(connection.exec('ROLLBACK'));
    throw error;
  }
}

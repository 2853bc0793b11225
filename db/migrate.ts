import bundle from '@/drizzle/migrations';
import { inTransaction, type Connection } from './connection';

/** Applies the migrations that this file has not seen, counted in `user_version`. */
export async function migrate(connection: Connection): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version', []);
  let version = Number(row?.[0]);
  for (const script of Object.values<string>(bundle.migrations).slice(version)) {
    version += 1;
    await inTransaction(connection, () =>
      connection.exec(`${script};\nPRAGMA user_version = ${version}`),
    );
  }
}

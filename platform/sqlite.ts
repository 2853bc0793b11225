import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { Connection, SqlValue } from '@/db/connection';
import { ignoreFailure } from '@/lib/quietly';
import { TUNING } from './sqliteTuning';

const MOST_PREPARED = 100;

export async function openConnection(name: string): Promise<Connection> {
  const database = await openDatabaseAsync(name);
  await database.execAsync(TUNING);
  // Each call crosses to another thread, so statements stay prepared, least recently used first.
  const prepared = new Map<string, SQLiteStatement>();

  async function release(sql: string) {
    const statement = prepared.get(sql);
    prepared.delete(sql);
    // Finalizing repeats a failed statement's error in words that hide the cause.
    if (statement) await ignoreFailure(statement.finalizeAsync());
  }

  return {
    async query(sql, params) {
      const [oldest] = prepared.keys();
      if (oldest && prepared.size > MOST_PREPARED) await release(oldest);
      const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
      prepared.delete(sql);
      prepared.set(sql, statement);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } catch (error) {
        await release(sql);
        throw error;
      }
    },
    exec: (sql) => database.execAsync(sql),
    async close() {
      for (const sql of [...prepared.keys()]) await release(sql);
      await database.closeAsync();
    },
  };
}

export async function deleteDatabase(name: string) {
  await deleteDatabaseAsync(name);
  // Expo removes only the named file. Closing on a full disk leaves the log, with the latest notes.
  for (const suffix of ['-wal', '-shm']) await ignoreFailure(deleteDatabaseAsync(name + suffix));
}

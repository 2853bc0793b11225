import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { FailureError } from '@/lib/failure';
import type { Change, Topic } from './changes';
import { inTransaction, type Connection, type SqlValue } from './connection';
import { migrate } from './migrate';

export type Reader = SqliteRemoteDatabase;

export interface Transaction extends Reader {
  /** Names what changed. Listeners hear of it only if the transaction commits. */
  announce(topic: Topic, ids?: readonly string[]): void;
}

/**
 * One account's database. Work runs one piece at a time, so that a rollback never takes an
 * unrelated write with it. Inside `read` or `write`, never call either again or wait on the network.
 */
export interface Database {
  read<T>(work: (reader: Reader) => PromiseLike<T>): Promise<T>;
  write<T>(work: (tx: Transaction) => PromiseLike<T>): Promise<T>;
  subscribe(listener: (changes: Change[]) => void): () => void;
  close(): Promise<void>;
}

/** Past this many ids, refreshing a whole topic is cheaper than matching each one. */
const MOST_NAMED_IDS = 200;

export async function openDatabase(connection: Connection): Promise<Database> {
  await connection.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  await migrate(connection);

  const turns = new Mutex();
  const listeners = new Set<(changes: Change[]) => void>();
  let announced: Change[] = [];
  let closed = false;

  const reader = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await connection.query(sql, params);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  const tx: Transaction = Object.assign(reader, {
    announce(type: Topic, ids?: readonly string[]) {
      if (!ids || ids.length > MOST_NAMED_IDS) announced.push({ type });
      else announced.push(...ids.map((id) => ({ type, id })));
    },
  });

  const takeTurn = <T>(work: () => PromiseLike<T>) =>
    turns.runExclusive(async () => {
      if (closed) throw new FailureError({ kind: 'cancelled' });
      return work();
    });

  return {
    read: (work) => takeTurn(() => work(reader)),
    async write(work) {
      const changes: Change[] = [];
      const result = await takeTurn(() => {
        announced = changes;
        return inTransaction(connection, async () => work(tx));
      });
      if (changes.length > 0) listeners.forEach((listener) => listener(changes));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () =>
      takeTurn(() => {
        closed = true;
        return connection.close();
      }),
  };
}

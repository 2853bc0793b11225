import { eq } from 'drizzle-orm';
import type { Reader, Transaction } from './database';
import { storedValues } from './schema/values';

/** A single named value, such as a cursor, that commits together with the rows it describes. */
export function storedValue<T>(name: string, initial: T) {
  async function read(reader: Reader): Promise<T> {
    const [row] = await reader.select().from(storedValues).where(eq(storedValues.name, name));
    return row ? (JSON.parse(row.json) as T) : initial;
  }

  async function write(tx: Transaction, value: T): Promise<void> {
    const json = JSON.stringify(value);
    await tx
      .insert(storedValues)
      .values({ name, json })
      .onConflictDoUpdate({ target: storedValues.name, set: { json } });
    tx.announce('value', [name]);
  }

  const update = async (tx: Transaction, changes: Partial<T>) =>
    write(tx, { ...(await read(tx)), ...changes });

  return { tag: { type: 'value', id: name } as const, read, write, update };
}

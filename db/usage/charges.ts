import { gte, lt, sql } from 'drizzle-orm';
import type { PricedItem } from '@/lib/usage/prices';
import { DAYS_SHOWN } from '@/lib/usage/summary';
import type { Reader, Transaction } from '../database';
import { billedObjects, charges } from '../schema/usage';

export interface Bill {
  day: number;
  automatic: boolean;
  /** What was read. An object that was already read that day is free. */
  objects: [item: PricedItem, id: string][];
  /** What was done, which is billed every time. */
  action?: PricedItem;
}

export async function addBill(tx: Transaction, { day, automatic, objects, action }: Bill) {
  const fresh = await tx.values<[PricedItem]>(
    sql`insert or ignore into ${billedObjects}
        select ${day}, value ->> 0, value ->> 1 from json_each(${JSON.stringify(objects)})
        returning item`,
  );
  const counts = new Map<PricedItem, number>(action && [[action, 1]]);
  for (const [item] of fresh) counts.set(item, (counts.get(item) ?? 0) + 1);
  if (counts.size === 0) return;

  await tx
    .insert(charges)
    .values([...counts].map(([item, count]) => ({ day, item, automatic, count })))
    .onConflictDoUpdate({
      target: [charges.day, charges.item, charges.automatic],
      set: { count: sql`${charges.count} + excluded.count` },
    });
  await tx.delete(billedObjects).where(lt(billedObjects.day, day));
  await tx.delete(charges).where(lt(charges.day, day - DAYS_SHOWN));
  tx.announce('usage');
}

export const chargesSince = (reader: Reader, day: number) =>
  reader.select().from(charges).where(gte(charges.day, day));

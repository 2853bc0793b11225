import { Mutex } from 'async-mutex';
import { addBill, type Bill } from '@/db/usage/charges';
import { storedLimits } from '@/db/usage/limits';
import { quietly } from '@/lib/quietly';
import { perAccount, type AccountContext } from '../context';
import { limitsAfter, type Outcome } from './limits';

type Entry = Outcome & { bill?: Bill };

/** On a full disk, calls stay `unsaved` until there is room, so that a pause still holds. */
const ledgerOf = perAccount(() => ({ unsaved: [] as Entry[], turns: new Mutex() }));

export const currentLimits = (context: AccountContext) =>
  context.db.read(async (reader) =>
    ledgerOf(context).unsaved.reduce(limitsAfter, await storedLimits.read(reader)),
  );

/** Writes down the calls that are waiting, and throws if there is still no room. */
export function saveLedger(context: AccountContext): Promise<void> {
  const { unsaved, turns } = ledgerOf(context);
  return turns.runExclusive(async () => {
    const entries = [...unsaved];
    if (entries.length === 0) return;
    await context.db.write(async (tx) => {
      const before = await storedLimits.read(tx);
      const after = entries.reduce(limitsAfter, before);
      if (JSON.stringify(after) !== JSON.stringify(before)) await storedLimits.write(tx, after);
      for (const { bill } of entries) if (bill) await addBill(tx, bill);
    });
    unsaved.splice(0, entries.length);
  });
}

/** Never throws: a post that went out must not fail because the disk had no room for its cost. */
export async function recordCall(context: AccountContext, entry: Entry): Promise<void> {
  ledgerOf(context).unsaved.push(entry);
  await saveLedger(context).catch(() => {
    // A commit that changes nothing needs no room, and still shows the banner.
    const { type, id } = storedLimits.tag;
    quietly(context.db.write(async (tx) => tx.announce(type, [id])));
  });
}

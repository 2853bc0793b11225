import { Mutex } from 'async-mutex';
import { chargesSince } from '@/db/usage/charges';
import { FailureError } from '@/lib/failure';
import { affordable, type Reading } from '@/lib/usage/budget';
import { billingDay } from '@/lib/usage/prices';
import { summarize } from '@/lib/usage/summary';
import { perAccount, type AccountContext } from '../context';

/** Automatic calls take turns, or two could each count on the same money. */
const turnsOf = perAccount(() => new Mutex());

/** How many more objects background and timed work may ask for today. */
export async function roomInBudget(context: AccountContext, reading: Reading): Promise<number> {
  const budget = context.preferences.get().dailyBudget ?? context.session.config().dailyBudget;
  if (budget === null) return Infinity;
  const today = billingDay(context.now());
  const charges = await context.db.read((reader) => chargesSince(reader, today));
  return affordable(budget - summarize(charges, today).automatic, reading);
}

/** Runs an automatic call, unless the budget lacks room for the `fewest` objects it can ask for. */
export const withinBudget = <Result>(
  context: AccountContext,
  { reading, fewest }: { reading: Reading; fewest: number },
  call: (room: number) => Promise<Result>,
) =>
  turnsOf(context).runExclusive(async () => {
    const room = await roomInBudget(context, reading);
    if (room < fewest) throw new FailureError({ kind: 'budgetSpent' });
    return call(room);
  });

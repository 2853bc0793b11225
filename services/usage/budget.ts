import { chargesSince } from '@/db/usage/charges';
import { billingDay } from '@/lib/usage/prices';
import { summarize } from '@/lib/usage/summary';
import type { AccountContext } from '../context';

/** Whether background and timed work may still spend today. What the user asks for always runs. */
export async function mayRunAutomatically(context: AccountContext): Promise<boolean> {
  const budget = context.preferences.get().dailyBudget ?? context.session.config().dailyBudget;
  if (budget === null) return true;
  const today = billingDay(context.now());
  const charges = await context.db.read((reader) => chargesSince(reader, today));
  return summarize(charges, today).automatic < budget;
}

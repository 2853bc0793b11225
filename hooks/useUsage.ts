import { billingDay, startOfBillingDay } from '@/lib/usage/prices';
import { useUsageQuery } from '@/store/usage';
import { useAccount } from './useAccount';
import { useNow } from './useNow';
import { usePreferences } from './usePreferences';

/** Today's cost, and the budget for automatic work. A null budget is unlimited. */
export function useUsage() {
  const today = billingDay(useNow());
  const [{ dailyBudget: chosenBudget }, change] = usePreferences();
  const defaultBudget = useAccount().session.config().dailyBudget;
  return {
    query: useUsageQuery(today),
    dayEndsAt: startOfBillingDay(today + 1),
    budget: chosenBudget ?? defaultBudget,
    chosenBudget,
    defaultBudget,
    setBudget: (dailyBudget: number | null) => change({ dailyBudget }),
  };
}

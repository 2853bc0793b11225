import { dollarsFor, PRICES, type Charge, type PricedItem } from './prices';

export const DAYS_SHOWN = 7;

type DatedCharge = Charge & { day: number; automatic: boolean };

/** What `today` cost, item by item, and the total of each day up to it. */
export function summarize(charges: readonly DatedCharge[], today: number) {
  const on = (day: number) => charges.filter((charge) => charge.day === day);
  const items = (Object.keys(PRICES) as PricedItem[]).map((item) => {
    const own = on(today).filter((charge) => charge.item === item);
    return {
      item,
      count: own.reduce((sum, each) => sum + each.count, 0),
      dollars: dollarsFor(own),
    };
  });
  return {
    total: dollarsFor(on(today)),
    automatic: dollarsFor(on(today).filter((charge) => charge.automatic)),
    items: items.filter(({ count }) => count > 0).sort((a, b) => b.dollars - a.dollars),
    days: Array.from({ length: DAYS_SHOWN }, (_, index) => {
      const day = today - DAYS_SHOWN + 1 + index;
      return { day, dollars: dollarsFor(on(day)) };
    }),
  };
}

export type UsageSummary = ReturnType<typeof summarize>;

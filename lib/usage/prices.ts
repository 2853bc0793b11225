import { DAY } from '../time';

/** What the network charges for each item, in thousandths of a dollar so that sums are exact. */
export const PRICES = {
  postRead: 5,
  userRead: 10,
  messageRead: 10,
  post: 15,
  postWithLink: 200,
  reply: 10,
  message: 15,
  reaction: 15,
  undo: 10,
  altText: 5,
} as const;

export type PricedItem = keyof typeof PRICES;

export interface Charge {
  item: PricedItem;
  count: number;
}

export const dollarsFor = (charges: readonly Charge[]) =>
  charges.reduce((sum, { item, count }) => sum + PRICES[item] * count, 0) / 1000;

/** The network bills by the UTC day, counted here from 1970. */
export const billingDay = (time: number) => Math.floor(time / DAY);

export const startOfBillingDay = (day: number) => day * DAY;

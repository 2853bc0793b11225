import { PRICES } from './prices';

/**
 * The most that one listed object can cost, with all that may come along. A post brings a parent
 * and a quoted post, and each of the three its author. A message brings its sender.
 */
const DEAREST = {
  postRead: 3 * (PRICES.postRead + PRICES.userRead),
  messageRead: PRICES.messageRead + PRICES.userRead,
  userRead: PRICES.userRead,
};

export type Reading = keyof typeof DEAREST;

/** How many objects can be asked for with no chance of spending more than `dollars`. */
export const affordable = (dollars: number, reading: Reading) =>
  Math.floor(Math.round(dollars * 1000) / DEAREST[reading]);

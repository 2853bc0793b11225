import { DAY, MINUTE } from '../time';

/** Search reaches back seven days. The margin allows for a slow call and a clock that is off. */
export const SEARCH_REACH_MS = 7 * DAY - 10 * MINUTE;

/** The fewest posts that a search can ask for. */
export const SMALLEST_SEARCH = 10;

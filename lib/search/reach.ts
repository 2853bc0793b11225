/** Search reaches back seven days. The margin allows for a slow call and a clock that is off. */
export const SEARCH_REACH_MS = (7 * 24 * 60 - 10) * 60_000;

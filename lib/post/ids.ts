// Post ids are decimal strings too large for a number. Their upper bits are the creation time.
const EPOCH = 1288834974657n;
const TIME_SHIFT = 22n;

/** Orders ids oldest first. */
export function compareIds(a: string, b: string): number {
  return a.length - b.length || (a < b ? -1 : Number(a > b));
}

export const timeOfId = (id: string) => Number((BigInt(id) >> TIME_SHIFT) + EPOCH);

/** The lowest id that a post made at `time` can have. */
export const idAtTime = (time: number) => String((BigInt(Math.floor(time)) - EPOCH) << TIME_SHIFT);

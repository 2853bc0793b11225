export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** A finding names a tie of two. Past that, nothing stands out. */
const MOST_NAMED = 2;
const LONGEST_PEAK = 8;

const later = (hour: number, by = 1) => (hour + by) % 24;

function placesOfLargest(counts: readonly number[]) {
  const largest = Math.max(1, ...counts);
  return counts.flatMap((count, place) => (count === largest ? [place] : []));
}

/** The places of the largest count. */
export function leaders(counts: readonly number[]): number[] {
  const places = placesOfLargest(counts);
  return places.length > MOST_NAMED ? [] : places;
}

/** Joins consecutive hours, across midnight too. `to` is the hour at which a span ends. */
export function hourSpans(hours: readonly number[]) {
  return hours
    .filter((hour) => !hours.includes(later(hour, 23)))
    .map((from) => {
      let to = from;
      while (hours.includes(to)) to = later(to);
      return { from, to };
    });
}

/** The hours of the busiest two-hour stretch, leaving out one in which nothing was posted. */
export function peakHours(counts: readonly number[]): number[] {
  const stretches = counts.map((count, hour) => count + (counts[later(hour)] ?? 0));
  const busiest = placesOfLargest(stretches).flatMap((hour) => [hour, later(hour)]);
  const hours = HOURS.filter((hour) => busiest.includes(hour) && counts[hour]);
  return hours.length > LONGEST_PEAK || hourSpans(hours).length > MOST_NAMED ? [] : hours;
}

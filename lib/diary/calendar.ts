/** The year of the first post ever made: no imported entry is older. */
const FIRST_YEAR = 2006;

const midnight = (year: number, date: Date) =>
  new Date(year, date.getMonth(), date.getDate()).getTime();

/** The same local date in each earlier year. In a year without one, 29 February falls to the 28th. */
export function anniversariesOf(day: number): [from: number, until: number][] {
  const today = new Date(day);
  const tomorrow = new Date(today.getFullYear(), today.getMonth(), today.getDate() + 1);
  return Array.from({ length: today.getFullYear() - FIRST_YEAR }, (_, years) => [
    midnight(FIRST_YEAR + years, today),
    midnight(FIRST_YEAR + years + tomorrow.getFullYear() - today.getFullYear(), tomorrow),
  ]);
}

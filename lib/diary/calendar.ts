/** The year of the first post ever made: no imported entry is older. */
const FIRST_YEAR = 2006;

/** The same local date in each earlier year, newest first. A 29 February falls to the 28th. */
export function anniversariesOf(day: number): [from: number, until: number][] {
  const date = new Date(day);
  const midnight = (year: number, days: number) =>
    new Date(year, date.getMonth(), date.getDate() + days).getTime();
  return Array.from({ length: date.getFullYear() - FIRST_YEAR }, (_, ago) => {
    const year = date.getFullYear() - ago - 1;
    return [midnight(year, 0), midnight(year, 1)];
  });
}

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

/** Whole percentages that add up to 100: the points lost by rounding down go to the nearest. */
export function percentages(counts: readonly number[]): number[] {
  const total = sum(counts);
  if (total === 0) return counts.map(() => 0);
  const parts = counts.map((count) => ({
    percent: Math.floor((count * 100) / total),
    remainder: (count * 100) % total,
  }));
  const spare = 100 - sum(parts.map((part) => part.percent));
  // On a tie the smaller part wins, so that one post in 200 reads 1% beside 99%.
  const nearest = [...parts].sort((a, b) => b.remainder - a.remainder || a.percent - b.percent);
  for (const part of nearest.slice(0, spare)) part.percent++;
  return parts.map((part) => part.percent);
}

import type { Gap } from './types';

/** One gap for each cause, spanning all of its stretches, so that a busy topic shows a single notice. */
export function mergeGaps(gaps: readonly Gap[]): Gap[] {
  const merged = new Map<Gap['cause'], Gap>();
  for (const gap of gaps) {
    const { cause, from, to } = merged.get(gap.cause) ?? gap;
    merged.set(cause, { cause, from: Math.min(from, gap.from), to: Math.max(to, gap.to) });
  }
  return [...merged.values()];
}

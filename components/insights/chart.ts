import { scaleLinear } from 'd3-scale';
import type { Bucket, ChartName } from '@/lib/insights/types';

export interface ChartProps {
  chart: ChartName;
  buckets: Bucket[];
  /** The user's own buckets, while they compare. */
  mine?: Bucket[];
  width: number;
  onOpen: (bucket: Bucket) => void;
}

const UNUSED = { share: 0, percent: 0 };

export const counterpart = (bucket: Bucket, mine?: Bucket[]) =>
  mine && (mine.find(({ key }) => key === bucket.key) ?? UNUSED);

type Series = Pick<ChartProps, 'buckets' | 'mine'>;

export function largestShare({ buckets, mine }: Series) {
  const shares = buckets.flatMap((bucket) => [bucket.share, counterpart(bucket, mine)?.share ?? 0]);
  return Math.max(...shares);
}

/** Marks are sized by share rather than count, so that samples of different sizes compare. */
export const shareScale = (series: Series, range: [number, number]) =>
  scaleLinear([0, largestShare(series)], range);

/** The user's own marks are thin and in ink in every chart. */
export const MY_STROKE = 3;

/** One post among 200 would otherwise be too thin to see. */
export const THINNEST = 3;

export const HOUR_TICKS = [0, 3, 6, 9, 12, 15, 18, 21];

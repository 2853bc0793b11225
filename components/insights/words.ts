import { cellOf, type Attachment, type Weekday } from '@/lib/insights/charts';
import { hourSpans } from '@/lib/insights/peaks';
import { sum } from '@/lib/insights/shares';
import type { Bucket, ChartName } from '@/lib/insights/types';
import type { PostKind } from '@/lib/post/facts';
import { i18n } from '@/locales/i18n';

const { t } = i18n;

/** The dial has 24 hours, so times are written that way in every locale. */
export const hourMark = (hour: number) => String(hour % 24).padStart(2, '0');

const span = (from: number, to = from + 1) =>
  t('insights.hourSpan', { from: hourMark(from), to: hourMark(to) });

export function nameOf(chart: ChartName, { key, spelling }: Bucket): string {
  switch (chart) {
    case 'hours':
      return span(Number(key));
    case 'weekdays':
      return t(`insights.weekdays.${key as Weekday}.long`);
    case 'kinds':
    case 'attachments':
      return t(`insights.parts.${key as PostKind | Attachment}`);
    case 'hashtags':
      return `#${spelling}`;
    case 'mentions':
      return `@${spelling}`;
    case 'week': {
      const { weekday, hour } = cellOf(key);
      return t('insights.cell', {
        weekday: t(`insights.weekdays.${weekday}.long`),
        hours: span(hour),
      });
    }
  }
}

/** A bar or slice as a screen reader says it, with the user's own if they are comparing. */
export function describe(chart: ChartName, bucket: Bucket, mine?: Pick<Bucket, 'percent'>) {
  return t(mine ? 'insights.compare.bucket' : 'insights.bucket', {
    name: nameOf(chart, bucket),
    posts: t('insights.posts', { count: bucket.posts.length }),
    percent: bucket.percent,
    mine: mine?.percent,
  });
}

/** What a chart shows, in one sentence. */
export function findingOf(chart: ChartName, buckets: readonly Bucket[]): string {
  if (chart === 'attachments') {
    const percent = sum(buckets.map(({ key, percent }) => (key === 'neither' ? 0 : percent)));
    return t(`insights.charts.attachments.${percent > 0 ? 'finding' : 'even'}`, { percent });
  }
  if (buckets.length === 0 && (chart === 'hashtags' || chart === 'mentions'))
    return t(`insights.charts.${chart}.none`);

  const notable = buckets.filter((bucket) => bucket.notable);
  const [first, second] =
    chart === 'hours'
      ? hourSpans(notable.map(({ key }) => Number(key))).map(({ from, to }) => span(from, to))
      : notable.map((bucket) => nameOf(chart, bucket));
  if (!first) return t(`insights.charts.${chart}.even`);
  return t(`insights.charts.${chart}.finding`, {
    names: second ? t('insights.pair', { first, second }) : first,
    percent: sum(notable.map((bucket) => bucket.percent)),
  });
}

/** A whole drawing in words. */
export const describeAll = ({ chart, buckets }: { chart: ChartName; buckets: Bucket[] }) =>
  buckets.flatMap((bucket) => (bucket.share > 0 ? describe(chart, bucket) : [])).join('. ');

import { scaleBand } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { G, Path, Rect } from 'react-native-svg';
import { cellOf, WEEKDAYS } from '@/lib/insights/charts';
import { HOURS } from '@/lib/insights/peaks';
import type { Bucket } from '@/lib/insights/types';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme/Theme';
import { MY_STROKE, shareScale, type ChartProps } from './chart';
import { Plot, Tick } from './Plot';
import { hourMark } from './words';

const HOURS_ACROSS_FROM = 520;
const TOP = 22;
const RADIUS = 5;
const TICKS = HOURS.filter((hour) => hour % 3 === 0);
const KEY = ['size-2 opacity-40', 'size-2.5 opacity-60', 'size-3 opacity-80', 'size-4'];

/** Hours run across where there is room for 24 of them, and otherwise down, as in a calendar. */
function layOut(width: number) {
  const across = width >= HOURS_ACROSS_FROM;
  const side = across ? 44 : 28;
  const height = TOP + (across ? (7 * (width - side)) / 24 : 24 * 18);
  const xs = [side - width / 2, width / 2];
  const ys = [TOP - height / 2, height / 2];
  const days = scaleBand(WEEKDAYS, across ? ys : xs).paddingInner(0.1);
  const hours = scaleBand(HOURS, across ? xs : ys).paddingInner(across ? 0.1 : 0.18);
  const [columns, rows] = across ? [hours, days] : [days, hours];

  /** With its weekday or hour left out, a point lies in the margin. */
  function centreOf({ weekday, hour }: Partial<ReturnType<typeof cellOf>>) {
    const day = weekday && (days(weekday) ?? 0) + days.bandwidth() / 2;
    const time = hour === undefined ? undefined : (hours(hour) ?? 0) + hours.bandwidth() / 2;
    const [x = (side - width) / 2 - 3, y = (TOP - height) / 2 - 2] = across
      ? [time, day]
      : [day, time];
    return { x, y };
  }

  function boxOf({ key }: Bucket, scale = 1) {
    const { x, y } = centreOf(cellOf(key));
    const size = { width: columns.bandwidth() * scale, height: rows.bandwidth() * scale };
    return { x: x - size.width / 2, y: y - size.height / 2, ...size };
  }

  return { height, centreOf, boxOf };
}

/** Inset by the stroke that rounds it, so that all 168 grounds can be one path. */
const ground = ({ x, y, width, height }: Record<'x' | 'y' | 'width' | 'height', number>) =>
  `M${x + RADIUS},${y + RADIUS}H${x + width - RADIUS}V${y + height - RADIUS}H${x + RADIUS}z`;

/** Every hour of the week. A busier one is both larger and deeper in colour. */
export function WeekMap({ buckets, mine, width, onOpen }: ChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { height, centreOf, boxOf } = layOut(width);
  const sizeOf = shareScale({ buckets }, [0.45, 1]);
  const depthOf = shareScale({ buckets }, [0.25, 1]);
  const used = buckets.filter((bucket) => bucket.share > 0);
  const myDots = mine?.flatMap(({ key, share }) => (share > 0 ? centreOf(cellOf(key)) : []));
  return (
    <>
      <Plot
        label={t('insights.charts.week.summary', { count: used.length })}
        width={width}
        height={height}
        pins={
          <>
            {WEEKDAYS.map((weekday) => (
              <Tick key={weekday} {...centreOf({ weekday })}>
                {t(`insights.weekdays.${weekday}.short`)}
              </Tick>
            ))}
            {TICKS.map((hour) => (
              <Tick key={hour} {...centreOf({ hour })}>
                {hourMark(hour)}
              </Tick>
            ))}
          </>
        }
      >
        <Path
          d={buckets.map((bucket) => ground(boxOf(bucket))).join('')}
          fill={colors.control}
          stroke={colors.control}
          strokeWidth={2 * RADIUS}
          strokeLinejoin="round"
        />
        {used.map((bucket) => (
          <G key={bucket.key} testID={`mark-${bucket.key}`} onPress={() => onOpen(bucket)}>
            <Rect {...boxOf(bucket)} rx={RADIUS} fill={colors['accent-soft']} />
            <Rect
              {...boxOf(bucket, sizeOf(bucket.share))}
              rx={RADIUS}
              fill={colors.accent}
              fillOpacity={depthOf(bucket.share)}
            />
          </G>
        ))}
        {myDots && (
          <Path
            d={myDots.map(({ x, y }) => `M${x - 2},${y}h4`).join('')}
            fill="none"
            stroke={colors.ink}
            strokeWidth={MY_STROKE}
            strokeLinecap="round"
            pointerEvents="none"
          />
        )}
      </Plot>
      <View aria-hidden className="flex-row flex-wrap items-center justify-end gap-1.5">
        <Text variant="micro" tone="muted">
          {t('insights.charts.week.fewer')}
        </Text>
        {KEY.map((look) => (
          <View key={look} className={`rounded bg-accent ${look}`} />
        ))}
        <Text variant="micro" tone="muted">
          {t('insights.charts.week.more')}
        </Text>
      </View>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { cellOf, WEEKDAYS } from '@/lib/insights/charts';
import { Box } from '../ui/primitives';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme/Theme';
import { HOUR_TICKS, MY_STROKE, shareScale, type ChartProps } from './chart';
import { Plot, Tick } from './Plot';
import { weekLayout } from './weekLayout';
import { hourMark } from './words';

const KEY = ['size-2 opacity-40', 'size-2.5 opacity-60', 'size-3 opacity-80', 'size-4'];

/** Every hour of the week. A busier one is both larger and deeper in colour. */
export function WeekMap({ buckets, mine, width, onOpen }: ChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { height, centreOf, outline } = weekLayout(width);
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
            {HOUR_TICKS.map((hour) => (
              <Tick key={hour} {...centreOf({ hour })}>
                {hourMark(hour)}
              </Tick>
            ))}
          </>
        }
      >
        <Path d={outline(buckets.filter((bucket) => bucket.share === 0))} fill={colors.control} />
        {used.map((bucket) => (
          <Path
            key={bucket.key}
            testID={`mark-${bucket.key}`}
            d={outline([bucket])}
            fill={colors['accent-soft']}
            onPress={() => onOpen(bucket)}
          />
        ))}
        {[...new Set(used.map((bucket) => bucket.share))].map((share) => (
          <Path
            key={share}
            d={outline(
              used.filter((bucket) => bucket.share === share),
              sizeOf(share),
            )}
            fill={colors.accent}
            fillOpacity={depthOf(share)}
            pointerEvents="none"
          />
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
      <Box aria-hidden className="flex-row flex-wrap items-center justify-end gap-1.5">
        <Text variant="micro" tone="muted">
          {t('insights.charts.week.fewer')}
        </Text>
        {KEY.map((look) => (
          <Box key={look} className={`rounded bg-accent ${look}`} />
        ))}
        <Text variant="micro" tone="muted">
          {t('insights.charts.week.more')}
        </Text>
      </Box>
    </>
  );
}

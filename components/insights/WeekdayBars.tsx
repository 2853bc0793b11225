import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Weekday } from '@/lib/insights/charts';
import { formatNumber } from '@/locales/format';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { Bar } from './Bar';
import { counterpart, MY_STROKE, shareScale, type ChartProps } from './chart';
import { describe } from './words';

const TALLEST = 176;
const WIDEST = 52;

export function WeekdayBars(props: ChartProps) {
  const { t } = useTranslation();
  const { chart, buckets, mine, width, onOpen } = props;
  const heightOf = shareScale(props, [0, TALLEST]);
  const barWidth = Math.min(WIDEST, width / buckets.length - (mine ? 12 : 6));
  return (
    <View className="flex-row">
      {buckets.map((bucket) => {
        const own = counterpart(bucket, mine);
        const tone = bucket.notable ? 'accent' : 'muted';
        return (
          <Tap
            key={bucket.key}
            label={describe(chart, bucket, own)}
            onPress={() => onOpen(bucket)}
            className="flex-1 items-center justify-end gap-1.5 rounded-xl"
          >
            <View className="flex-row items-end gap-px">
              <View className="items-center gap-1.5">
                <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                  {formatNumber(bucket.posts.length)}
                </Text>

                {bucket.share > 0 ? (
                  <Bar
                    width={barWidth}
                    height={heightOf(bucket.share)}
                    color={bucket.notable ? 'accent' : 'accent-pale'}
                  />
                ) : (
                  <Bar width={barWidth} height={1} color="rule" />
                )}
              </View>
              {own && <Bar width={MY_STROKE} height={heightOf(own.share)} color="ink" />}
            </View>
            <Text variant="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`insights.weekdays.${bucket.key as Weekday}.short`)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

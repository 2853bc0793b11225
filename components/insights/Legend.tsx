import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '../ui/primitives';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { counterpart, type ChartProps } from './chart';
import { describe, nameOf } from './words';

/** The parts of a whole, each beside the sign that marks it in the drawing. */
export function Legend({
  chart,
  buckets,
  mine,
  onOpen,
  signs,
}: ChartProps & { signs: ReactNode[] }) {
  const { t } = useTranslation();
  return (
    <Box>
      {buckets.map((bucket, place) => {
        const own = counterpart(bucket, mine);
        return (
          <Tap
            key={bucket.key}
            label={describe(chart, bucket, own)}
            onPress={() => onOpen(bucket)}
            className={`min-h-12 flex-row items-center gap-3 border-line py-1 ${place > 0 ? 'border-t' : ''}`}
          >
            {signs[place]}
            <Box className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
              <Text variant="strong" className="max-w-full">
                {nameOf(chart, bucket)}
              </Text>
              <Box className="ms-auto max-w-full flex-row flex-wrap items-baseline justify-end gap-x-2">
                <Text variant="small" tone="muted">
                  {own
                    ? t('insights.compare.share', { percent: own.percent })
                    : t('insights.posts', { count: bucket.posts.length })}
                </Text>
                <Box className="min-w-11 items-end">
                  <Text variant="name">{t('insights.percent', { percent: bucket.percent })}</Text>
                </Box>
              </Box>
            </Box>
          </Tap>
        );
      })}
    </Box>
  );
}

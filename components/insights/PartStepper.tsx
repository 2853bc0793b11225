import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Bucket, ChartName } from '@/lib/insights/types';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { nameOf } from './words';

interface Props {
  chart: ChartName;
  buckets: Bucket[];
  shown: Bucket;
  sampleSize: number;
  onStep: (bucket: Bucket) => void;
}

/** Names the open part of a chart and steps to its neighbours, so a near miss costs one tap. */
export function PartStepper({ chart, buckets, shown, sampleSize, onStep }: Props) {
  const { t } = useTranslation();
  const stops = buckets.filter((bucket) => bucket.share > 0 || bucket === shown);

  function arrow(way: 'back' | 'forward', step: number) {
    const next = stops.at((stops.indexOf(shown) + step) % stops.length);
    if (!next || next === shown) return null;
    return (
      <IconButton
        variant="soft"
        icon={`arrow-${way}`}
        label={t(`insights.behind.${way}`, { name: nameOf(chart, next) })}
        onPress={() => onStep(next)}
      />
    );
  }

  return (
    <View className="w-full max-w-2xl flex-row items-center gap-2 self-center px-3 pb-1 pt-3">
      {arrow('back', -1)}
      <View role="status" aria-live="polite" className="flex-1">
        <Text variant="heading" numberOfLines={2} className="text-center">
          {nameOf(chart, shown)}
        </Text>
        <Text variant="small" tone="muted" className="text-center">
          {t('insights.behind.count', { part: shown.posts.length, count: sampleSize })}
        </Text>
      </View>
      {arrow('forward', 1)}
    </View>
  );
}

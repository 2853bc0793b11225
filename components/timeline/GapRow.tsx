import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Feed } from '@/lib/timeline/rows';
import { showFailure } from '@/store/overlays';
import { useFillGapMutation } from '@/store/timeline';
import { Button } from '../ui/Button';

interface Props {
  feed: Feed;
  untilId: string;
  onFill: () => void;
}

export function GapRow({ feed, untilId, onFill }: Props) {
  const { t } = useTranslation();
  const [fill, { isLoading }] = useFillGapMutation();
  return (
    <View className="flex-row items-center gap-3 px-2 pb-4 pt-2">
      <View className="h-0.5 flex-1 rounded-full bg-accent-pale" />
      <Button
        compact
        variant="soft"
        icon="swap-vertical"
        label={t('timeline.gap')}
        busy={isLoading}
        onPress={() => {
          onFill();
          fill({ feed, untilId }).unwrap().catch(showFailure);
        }}
        className="shrink"
      />
      <View className="h-0.5 flex-1 rounded-full bg-accent-pale" />
    </View>
  );
}

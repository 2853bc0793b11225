import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ListedEntry } from '@/lib/diary/types';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function ArchivedTime({ entry }: { entry: Pick<ListedEntry, 'archivedAt' | 'kept'> }) {
  const { t } = useTranslation();
  const { kept, archivedAt: time } = entry;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={kept ? 'bookmark' : 'sparkles'} size={13} tone={kept ? 'bright' : 'muted'} />
      <Text variant="micro" tone="muted" className="shrink">
        {t(kept ? 'diary.archivedAt' : 'diary.gatheredAt', { time })}
      </Text>
    </View>
  );
}

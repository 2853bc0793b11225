import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ListedEntry } from '@/lib/diary/types';
import { RichText } from '../post/RichText';
import { Picture } from '../ui/Picture';
import { Text } from '../ui/Text';

/** A glimpse of what the user added to an entry, set apart from the post itself. */
export function WritingPreview({ entry }: { entry: ListedEntry }) {
  const { t } = useTranslation();
  const { excerpt, photos, noteCount, photoCount } = entry;
  if (noteCount + photoCount === 0) return null;
  const counts = [
    noteCount > 0 && t('diary.notes', { count: noteCount }),
    photoCount > 0 && t('diary.photos', { count: photoCount }),
  ];
  return (
    <View className="gap-1.5 rounded-[20px] bg-accent-soft p-3">
      <Text variant="overline" tone="accent">
        {counts.filter(Boolean).join(' · ')}
      </Text>
      {excerpt && (
        <RichText
          text={excerpt.text}
          highlights={excerpt.ranges}
          variant="small"
          numberOfLines={3}
        />
      )}
      {photos.length > 0 && (
        <View className="flex-row gap-1.5 pt-0.5">
          {photos.map((uri, index) => (
            <Picture key={index} uri={uri} className="size-14 rounded-xl bg-card" />
          ))}
        </View>
      )}
    </View>
  );
}

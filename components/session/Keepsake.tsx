import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/components/ui/theme/tokens';

const tilted = (degrees: number) => [
  SHADOWS.floating,
  { transform: [{ rotate: `${degrees}deg` }] },
];

/** The app in one picture: a post, part-way through the swipe that keeps it, and a note on it. */
export function Keepsake() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="h-48 w-full max-w-[360px]">
      <View className="absolute end-12 start-0 top-3 h-32 justify-center rounded-card bg-accent ps-4">
        <Icon name="bookmark" size={24} tone="onPicture" />
      </View>
      <View
        className="absolute end-1 start-14 top-1 h-36 gap-2.5 rounded-card border border-line bg-card p-3"
        style={tilted(2)}
      >
        <View className="flex-row items-center gap-2.5">
          <View className="size-9 items-center justify-center rounded-control bg-danger-soft">
            <Icon name="person" size={17} tone="like" />
          </View>
          <View className="flex-1 gap-2">
            <View className="h-2.5 w-2/5 rounded-full bg-muted" />
            <View className="h-2 w-5/6 rounded-full bg-rule" />
          </View>
        </View>
        <View className="flex-1 overflow-hidden rounded-control bg-accent-soft">
          <View className="absolute end-5 top-2">
            <Icon name="sunny" size={26} tone="bright" />
          </View>
          <View className="absolute start-20 top-8 size-52 rounded-full bg-accent-pale" />
          <View className="absolute -start-10 top-6 size-48 rounded-full bg-repost" />
        </View>
      </View>
      <View
        className="absolute bottom-0 end-3 max-w-[85%] gap-0.5 rounded-control bg-warn-soft px-4 py-2.5"
        style={tilted(-3)}
      >
        <View className="flex-row items-center gap-1.5">
          <Icon name="lock-closed" size={11} tone="warn" />
          <Text variant="overline" tone="warn" allowFontScaling={false}>
            {t('session.welcome.noteTitle')}
          </Text>
        </View>
        <Text variant="strong" allowFontScaling={false} numberOfLines={2}>
          {t('session.welcome.note')}
        </Text>
      </View>
    </View>
  );
}

import { View } from 'react-native';
import { formatCount } from '@/locales/format';
import { Text } from './Text';

/** An unread count. Its owner says the number to screen readers. */
export function Badge({ count, className = '' }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-accent-solid px-1.5 ${className}`}
    >
      <Text variant="micro" tone="onAccent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {formatCount(count)}
      </Text>
    </View>
  );
}

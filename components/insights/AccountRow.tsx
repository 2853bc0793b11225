import { View } from 'react-native';
import type { Author } from '@/lib/post/types';
import { Avatar } from '../ui/Avatar';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

interface Props {
  account: Omit<Author, 'id'>;
  label?: string;
  onPress: () => void;
  className?: string;
}

export function AccountRow({ account, label, onPress, className = '' }: Props) {
  return (
    <Tap
      label={label ?? null}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3.5 rounded-card px-3 py-1.5 ${className}`}
    >
      <Avatar uri={account.avatarUrl} size="small" />
      <View className="shrink items-start">
        <Text variant="name" numberOfLines={1} className="max-w-full">
          {account.name}
        </Text>
        <Text variant="small" tone="muted" direction="ltr" numberOfLines={1} className="max-w-full">
          {`@${account.handle}`}
        </Text>
      </View>
    </Tap>
  );
}

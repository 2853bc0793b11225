import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/hooks/useAccount';
import { useGo } from '@/hooks/useGo';
import { useOpenBeside } from '@/hooks/usePanes';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

export function AccountCard() {
  const { t } = useTranslation();
  const go = useGo();
  const { handle, name, avatarUrl } = useAccount().user;
  const open = useOpenBeside('Profile')?.handle === handle;
  return (
    <Card>
      <Tap
        label={t('settings.profile')}
        onPress={() => go('Profile', { handle })}
        aria-current={open}
        className={`-m-px flex-row items-center gap-3.5 rounded-panel border p-4 ${open ? 'border-accent' : 'border-transparent'}`}
      >
        <Avatar uri={avatarUrl} />
        <View className="flex-1 items-start">
          <Text variant="heading" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="label" tone="accent" numberOfLines={1}>
            {t('post.handle', { handle })}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Tap>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Appear } from '../ui/motion';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { SHADOWS } from '../ui/theme/tokens';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  onDismiss?: () => void;
}

/** An offer that floats over the feed, so that showing it moves nothing. */
export function Pill({ icon, label, onPress, onDismiss }: Props) {
  const { t } = useTranslation();
  return (
    <Appear style={{ maxWidth: '100%' }}>
      <View className="flex-row rounded-panel bg-accent-solid" style={SHADOWS.floating}>
        <Tap
          label={label}
          onPress={onPress}
          className="min-h-11 shrink flex-row items-center gap-2 rounded-panel px-5"
        >
          <Icon name={icon} size={16} tone="onAccent" />
          <Text variant="label" tone="onAccent" className="shrink py-1">
            {label}
          </Text>
        </Tap>
        {onDismiss && (
          <Tap
            label={t('timeline.dismiss')}
            onPress={onDismiss}
            className="-ms-3 w-11 items-center justify-center rounded-panel"
          >
            <Icon name="close" size={18} tone="onAccent" />
          </Tap>
        )}
      </View>
    </Appear>
  );
}

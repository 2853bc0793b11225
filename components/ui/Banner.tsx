import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Action } from '@/store/overlays';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { TINTS, type Tint } from './tones';

interface Props {
  icon: IconName;
  text: string;
  tint?: Tint;
  action?: Action;
  className?: string;
}

/** A line of status that stays for as long as it is true. */
export function Banner({ icon, text, tint = 'accent', action, className = '' }: Props) {
  return (
    <View
      role="status"
      aria-live="polite"
      className={`flex-row items-center gap-2.5 rounded-control px-3.5 ${TINTS[tint]} ${className}`}
    >
      <Icon name={icon} size={16} tone={tint} />
      <Text variant="label" tone={tint} className="shrink py-2">
        {text}
      </Text>
      {action && (
        <Tap {...action} className="ms-auto min-h-11 min-w-11 max-w-[45%] justify-center">
          <Text variant="overline" tone={tint} className="text-center">
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

/** Says that a part of the screen failed, while the rest still works. */
export function RetryBanner({
  onRetry,
  ...rest
}: Pick<Props, 'text' | 'className'> & { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="alert-circle"
      tint="warn"
      action={{ label: t('common.retry'), onPress: onRetry }}
      {...rest}
    />
  );
}

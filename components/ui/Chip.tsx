import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { TINTS, type Tint } from './tones';

interface Props {
  label: string;
  icon?: IconName;
  tint?: Tint;
  /** Makes the chip one of a set of choices. */
  selected?: boolean;
  onPress?: () => void;
  /** Shows a cross; a press anywhere on the chip removes it. */
  onRemove?: () => void;
  className?: string;
}

export function Chip({
  label,
  icon,
  tint = 'muted',
  selected,
  onPress,
  onRemove,
  className = '',
}: Props) {
  const { t } = useTranslation();
  const tone = selected ? 'onAccent' : tint;
  const look = `max-w-full shrink flex-row items-center gap-1.5 rounded-control ${selected ? 'bg-accent-solid' : TINTS[tint]} ${className}`;
  const content = (
    <>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {onRemove && <Icon name="close" size={16} tone={tone} />}
    </>
  );
  const press = onRemove ?? onPress;
  if (!press) return <View className={`px-2.5 py-1 ${look}`}>{content}</View>;
  return (
    <Tap
      label={onRemove ? t('common.remove', { name: label }) : label}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={press}
      className={`min-h-11 min-w-11 justify-center px-3.5 ${look}`}
    >
      {content}
    </Tap>
  );
}

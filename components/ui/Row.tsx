import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Glide } from './motion';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import type { Tint } from './tones';

interface Props extends Pick<TapProps, 'role' | 'aria-checked' | 'disabled' | 'className'> {
  icon: IconName;
  label: string;
  hint?: string;
  tint?: Tint;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A line of a settings card or a sheet: an icon tile, a label and a hint. */
export function Row({
  icon,
  label,
  hint,
  tint = 'accent',
  trailing,
  onPress,
  className = '',
  ...rest
}: Props) {
  const layout = `min-h-14 flex-row items-center gap-3.5 rounded-card p-2.5 ${className}`;
  const content = (
    <>
      <IconTile icon={icon} tint={tint} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="name" tone={tint === 'danger' ? 'danger' : 'ink'} className="max-w-full">
          {label}
        </Text>
        {hint ? (
          <Text variant="small" tone={rest.disabled ? 'ink' : 'muted'} className="max-w-full">
            {hint}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );
  if (!onPress) return <View className={layout}>{content}</View>;
  return (
    <Tap {...rest} label={label} accessibilityHint={hint} onPress={onPress} className={layout}>
      {content}
    </Tap>
  );
}

interface SwitchProps extends Pick<Props, 'icon' | 'label' | 'hint' | 'disabled' | 'className'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so a thumb cannot miss it. */
export function SwitchRow({ value, onChange, ...rest }: SwitchProps) {
  return (
    <Row
      {...rest}
      role="switch"
      aria-checked={value}
      tint={value ? 'accent' : 'muted'}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={`h-8 w-14 rounded-full border-2 p-0.5 ${value ? 'border-accent-solid bg-accent-solid' : 'border-muted bg-control'}`}
        >
          <View className="flex-1">
            <Glide index={Number(value)} count={2}>
              <View className={`flex-1 rounded-full ${value ? 'bg-white' : 'm-1 bg-muted'}`} />
            </Glide>
          </View>
        </View>
      }
    />
  );
}

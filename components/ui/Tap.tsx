import { Pressable, type PressableProps } from 'react-native';
import { haptics } from '@/platform/haptics';

export interface TapProps extends Omit<PressableProps, 'onPress'> {
  /** The accessible name. Null when the text inside already says it. */
  label: string | null;
  onPress: () => void;
  haptic?: keyof typeof haptics;
}

/** The base of everything that can be pressed. */
export function Tap({ label, onPress, haptic = 'light', className = '', ...rest }: TapProps) {
  return (
    <Pressable
      role="button"
      aria-label={label ?? undefined}
      {...rest}
      className={`active:opacity-60 ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      onPress={() => {
        haptics[haptic]();
        onPress();
      }}
    />
  );
}

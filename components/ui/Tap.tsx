import { haptics } from '@/platform/haptics';
import { Press } from './primitives';
import type { PressProps } from './primitives/types';

export interface TapProps extends PressProps {
  /** The accessible name. Null when the text inside already says it. */
  label: string | null;
  haptic?: keyof typeof haptics;
}

/** The base of everything that can be pressed. */
export function Tap({ label, onPress, haptic = 'light', className = '', ...rest }: TapProps) {
  return (
    <Press
      role="button"
      aria-label={label ?? undefined}
      {...rest}
      className={`active:opacity-60 ${rest.disabled ? 'opacity-50' : ''} ${className}`}
      onPress={() => {
        haptics[haptic]();
        onPress();
      }}
    />
  );
}

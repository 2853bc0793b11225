import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tap } from './Tap';
import { SHADOWS } from './theme/tokens';

const VARIANTS = {
  raised: { ground: 'border border-line bg-card', tone: 'muted' },
  plain: { ground: '', tone: 'muted' },
  soft: { ground: 'bg-accent-soft', tone: 'accent' },
  primary: { ground: 'bg-accent-solid', tone: 'onAccent' },
  onPicture: { ground: 'bg-black/60', tone: 'onPicture' },
} as const;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

/** A 40 px tile inside a 44 px target. */
export function IconButton({ icon, variant = 'raised', busy, className = '', ...rest }: Props) {
  const { ground, tone } = VARIANTS[variant];
  return (
    <Tap {...rest} aria-busy={busy} className={`size-11 rounded-control p-0.5 ${className}`}>
      <View
        className={`flex-1 items-center justify-center rounded-control ${ground}`}
        style={variant === 'raised' ? SHADOWS.card : undefined}
      >
        {busy ? (
          <Spinner color={variant === 'primary' ? 'on-accent' : 'accent'} />
        ) : (
          <Icon name={icon} tone={tone} />
        )}
      </View>
    </Tap>
  );
}

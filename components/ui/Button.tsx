import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tap } from './Tap';
import { Text } from './Text';
import { useColors } from './theme/Theme';
import { glowOf } from './theme/tokens';

const VARIANTS = {
  primary: { ground: 'bg-accent-solid', tone: 'onAccent', spinner: 'on-accent' },
  soft: { ground: 'bg-accent-soft', tone: 'accent', spinner: 'accent-ink' },
  quiet: { ground: 'bg-control', tone: 'ink', spinner: 'ink' },
  onTint: { ground: 'bg-card', tone: 'ink', spinner: 'ink' },
  inverse: { ground: 'bg-inverse', tone: 'onInverse', spinner: 'on-inverse' },
  danger: { ground: 'bg-danger-soft', tone: 'danger', spinner: 'danger' },
} as const;

/** Faded, a solid button's words would sink into its ground. */
const DISABLED = { ground: 'bg-accent-pale', tone: 'ink', spinner: 'ink' } as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  className = '',
}: Props) {
  const { ground, tone, spinner } = disabled ? DISABLED : VARIANTS[variant];
  const colors = useColors();
  return (
    <Tap
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-panel py-2 ${ground} ${compact ? 'min-h-11 px-5' : 'min-h-14 px-6'} ${className}`}
      style={variant === 'primary' && !disabled && !compact ? glowOf(colors) : undefined}
    >
      {busy ? <Spinner color={spinner} /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="button" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tap>
  );
}

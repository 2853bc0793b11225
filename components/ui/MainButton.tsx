import { useBottomInset } from '@/hooks/useLayout';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { useColors } from './theme/Theme';
import { glowOf } from './theme/tokens';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A screen's floating main action. Put it before the list, which a keyboard may never get past. */
export function MainButton({ icon, ...rest }: Props) {
  return (
    <Tap
      {...rest}
      haptic="medium"
      className="absolute end-5 z-10 size-16 items-center justify-center rounded-card bg-accent-solid"
      style={{ ...glowOf(useColors()), bottom: useBottomInset() + 16 }}
    >
      <Icon name={icon} size={30} tone="onAccent" />
    </Tap>
  );
}

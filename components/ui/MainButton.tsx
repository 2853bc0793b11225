import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useBottomInset } from '@/hooks/useLayout';
import { createObservable } from '@/lib/observable';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { useColors } from './theme/Theme';
import { glowOf } from './theme/tokens';

/** Whether the screen in front has one, which a toast must then clear. */
export const mainButtonShown = createObservable(false);

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A screen's floating main action. Put it before the list, which a keyboard may never get past. */
export function MainButton({ icon, ...rest }: Props) {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    mainButtonShown.set(true);
    return () => mainButtonShown.set(false);
  }, [focused]);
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

import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { layoutDirection } from '@/platform/window';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export type Direction = 'left' | 'right';

export interface SwipeProps extends PropsWithChildren {
  /** Names the gesture. */
  id: string;
  /** What a drag in each direction will do. */
  hints: Record<Direction, { icon: IconName; label: string }>;
  onSwipe: (direction: Direction) => void;
}

/** A drag becomes a swipe after this many pixels sideways, unless it first goes as far up or down. */
export const SLOP = 14;
const THRESHOLD = 72;

export interface Drag {
  direction: Direction;
  /** Letting go now would act. */
  armed: boolean;
}

export function dragOf(distance: number): Drag {
  'worklet';
  return { direction: distance > 0 ? 'right' : 'left', armed: Math.abs(distance) >= THRESHOLD };
}

/** What shows beneath a row while it is dragged. It is mounted only then, so scrolling never pays for it. */
export function SwipeHint({ drag, hints }: { drag: Drag; hints: SwipeProps['hints'] }) {
  const { icon, label } = hints[drag.direction];
  const tone = drag.armed ? 'onAccent' : 'accent';
  const atStart = (drag.direction === 'right') === (layoutDirection === 'ltr');
  return (
    <View
      aria-hidden
      className={`absolute inset-x-0 bottom-2 top-0 justify-center rounded-card px-3 ${atStart ? 'items-start' : 'items-end'} ${drag.armed ? 'bg-accent-solid' : 'bg-accent-soft'}`}
    >
      <View className="items-center gap-1">
        <Icon name={icon} size={26} tone={tone} />
        <Text variant="overline" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

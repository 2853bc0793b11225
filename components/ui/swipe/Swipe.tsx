import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { haptics } from '@/platform/haptics';
import { dragOf, SLOP, SwipeHint, type Drag, type SwipeProps } from './SwipeHint';

/** A row that follows a finger sideways, acts when let go past a threshold, and slides back. */
export function Swipe({ id, hints, onSwipe, children }: SwipeProps) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const distance = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() }] }));

  const show = (next: Drag) => {
    if (next.armed) haptics.medium();
    setDrag(next);
  };

  const pan = Gesture.Pan()
    .withTestId(id)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => {
      const last = dragOf(distance.get());
      const next = dragOf(translationX);
      const changed = last.armed !== next.armed || last.direction !== next.direction;
      if (changed || distance.get() === 0) scheduleOnRN(show, next);
      distance.set(translationX);
    })
    .onEnd(({ translationX }, completed) => {
      const { armed, direction } = dragOf(translationX);
      if (armed && completed) scheduleOnRN(onSwipe, direction);
      distance.set(withTiming(0, { duration: 220 }, () => scheduleOnRN(setDrag, null)));
    });

  return (
    <View className="pb-2">
      {drag && <SwipeHint drag={drag} hints={hints} />}
      <GestureDetector gesture={pan}>
        <Animated.View style={follow}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

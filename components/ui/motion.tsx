import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  FadeIn,
  FadeInDown,
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';

// Reanimated skips each of these when the system asks for reduced motion.

export type AppearProps = PropsWithChildren<{ rise?: boolean; style?: StyleProp<ViewStyle> }>;

/** Fades in once, rising if asked. Never for a recycled row. */
export function Appear({ rise, style, children }: AppearProps) {
  return (
    <Animated.View entering={(rise ? FadeInDown : FadeIn).duration(180)} style={style}>
      {children}
    </Animated.View>
  );
}

export type GlideProps = PropsWithChildren<{ index: number; count: number }>;

/** A thumb that springs to one of `count` equal slots of its parent. */
export function Glide({ index, count, children }: GlideProps) {
  const place = useAnimatedStyle(() => ({
    start: withSpring(`${(100 * index) / count}%` as const, { duration: 260, dampingRatio: 0.8 }),
  }));
  return (
    <Animated.View
      style={[{ position: 'absolute', height: '100%', width: `${100 / count}%` }, place]}
    >
      {children}
    </Animated.View>
  );
}

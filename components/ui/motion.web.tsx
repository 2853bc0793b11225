import { View } from 'react-native';
import type { AppearProps, GlideProps } from './motion';

// A browser animates off the main thread by itself, which keeps Reanimated out of its bundle.

export function Appear({ rise, style, children }: AppearProps) {
  return (
    <View className={rise ? 'appear-rising' : 'appear'} style={style}>
      {children}
    </View>
  );
}

export function Glide({ index, count, children }: GlideProps) {
  return (
    <div
      className="glide"
      style={{ width: `${100 / count}%`, insetInlineStart: `${(100 * index) / count}%` }}
    >
      {children}
    </div>
  );
}

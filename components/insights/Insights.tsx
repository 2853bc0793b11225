import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';
import { deferred } from '../ui/deferred';

// On the web, code that two screens share is downloaded at launch. SVG and d3 must not be.
const AccountCharts = deferred(() => import('./AccountCharts'));

/**
 * An account's charts, for the Insights tab and its profile alike. They are laid out by their own
 * width, which on a tablet changes as a detail opens beside them.
 */
export function Insights(props: Omit<ComponentProps<typeof AccountCharts>, 'width'>) {
  const [width, setWidth] = useState(0);
  return (
    <View
      // A hidden screen measures nothing, and must keep its charts and its scroll position.
      onLayout={({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known)}
    >
      <AccountCharts {...props} width={width} />
    </View>
  );
}

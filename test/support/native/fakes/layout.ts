import { Dimensions, ScrollView, View } from 'react-native';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1024, height: 1366 };

/** Nothing is laid out under Jest, so every view reports this height, and so every row of a list. */
export const VIEW_HEIGHT = 100;

export function resizeWindow(size) {
  const window = { scale: 3, fontScale: 1, ...size };
  Dimensions.set({ window, screen: window });
}
beforeEach(() => resizeWindow(PHONE));

function reportLayout(Component, height) {
  Component.prototype.componentDidMount = function () {
    const layout = { x: 0, y: 0, width: Dimensions.get('window').width, height: height() };
    setImmediate(() => this.props.onLayout?.({ nativeEvent: { layout }, persist() {} }));
  };
  Component.prototype.measure = (answer) =>
    answer(0, 0, Dimensions.get('window').width, height(), 0, 0);
}

reportLayout(View, () => VIEW_HEIGHT);
reportLayout(ScrollView, () => Dimensions.get('window').height);

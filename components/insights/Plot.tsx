import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import { Text } from '../ui/Text';

interface Props extends PropsWithChildren {
  /** What a screen reader says in place of the drawing. */
  label: string;
  width: number;
  height: number;
  /** `Pin`s and `Tick`s. They are ordinary text, so they follow the theme and the text size. */
  pins?: ReactNode;
}

/** A drawing with its origin at the centre. It is never mirrored, as a clock is not. */
export function Plot({ label, width, height, pins, children }: Props) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center self-center"
    >
      <Svg
        width={width}
        height={height}
        viewBox={[-width / 2, -height / 2, width, height].join(' ')}
      >
        {children}
      </Svg>
      {pins}
    </View>
  );
}

interface Point {
  x: number;
  y: number;
}

/** Centres its content on a point of the plot. */
export function Pin({ x, y, children }: PropsWithChildren<Point>) {
  return (
    <View
      pointerEvents="none"
      className="absolute items-center"
      style={{ transform: [{ translateX: x }, { translateY: y }] }}
    >
      {children}
    </View>
  );
}

export function Tick({ children, ...point }: Point & { children: string }) {
  return (
    <Pin {...point}>
      <Text variant="micro" tone="muted" maxFontSizeMultiplier={1.2}>
        {children}
      </Text>
    </Pin>
  );
}

/** The figure in the middle of a ring. */
export function Hub({ figure, caption }: { figure: string; caption: string }) {
  return (
    <Pin x={0} y={0}>
      <Text variant="figure" maxFontSizeMultiplier={1}>
        {figure}
      </Text>
      <Text variant="micro" tone="muted" maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
    </Pin>
  );
}

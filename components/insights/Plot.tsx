import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import { Words } from '../ui/primitives';

interface Props extends PropsWithChildren {
  /** What a screen reader says in place of the drawing. */
  label: string;
  width: number;
  height: number;
  /** `Pin`s and `Tick`s. They are ordinary text, in the app's own font. */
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

// Words in a drawing keep its scale. Its list or legend gives the same figures at the text size.

export function Tick({
  children,
  notable,
  ...point
}: Point & { children: string; notable?: boolean }) {
  return (
    <Pin {...point}>
      <Words
        allowFontScaling={false}
        className={`text-[12px] font-bold ${notable ? 'text-accent-ink' : 'text-muted'}`}
      >
        {children}
      </Words>
    </Pin>
  );
}

/** The figure in the middle of a ring. */
export function Hub({ figure, caption }: { figure: string; caption: string }) {
  return (
    <>
      <Pin x={0} y={-7}>
        <Words allowFontScaling={false} className="text-[24px] font-black text-ink">
          {figure}
        </Words>
      </Pin>
      <Tick x={0} y={15}>
        {caption}
      </Tick>
    </>
  );
}

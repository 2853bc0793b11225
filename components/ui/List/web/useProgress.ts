import { useEffect, useRef, useState } from 'react';
import { createDwell } from '@/lib/dwell';
import type { ListProps } from '../types';
import type { Rows, ShownRow } from './useRows';

/** How near an end counts as reaching it, in heights of the list. */
const NEAR = 0.5;

/** Tells the list's owner where the reader has got to. */
export function useProgress<Item>({ data, dwell, ...props }: ListProps<Item>) {
  const [dwelling] = useState(createDwell);
  useEffect(() => dwelling.stop, [dwelling]);

  const last = useRef<Record<string, number | false>>({});
  /** Whether a condition has just come true, or is now true of another number. */
  function turned(name: string, value: number | false) {
    const changed = last.current[name] !== value;
    last.current[name] = value;
    return changed && value !== false;
  }

  return function report(rows: Rows, shown: ShownRow[]) {
    const view = rows.scrollRect?.height ?? 0;
    const above = rows.scrollOffset ?? 0;
    const below = rows.getTotalSize() - above - view;

    if (!rows.isScrolling) props.onRest?.();
    if (shown[0] && turned('first', shown[0].index)) props.onFirstVisibleItemChanged?.(shown[0]);
    if (turned('start', above < view * NEAR && data.length)) props.onStartReached?.();
    if (turned('end', below < view * (props.onEndReachedThreshold ?? NEAR) && data.length))
      props.onEndReached?.();
    if (!dwell) return;
    const keys = shown
      .filter(
        ({ top, height }) =>
          Math.min(top + height, view) - Math.max(top, 0) >= height * dwell.share,
      )
      .map(({ key }) => key);
    dwelling.see(keys, dwell);
  };
}

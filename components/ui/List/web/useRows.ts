import { observeElementRect, useVirtualizer, type Range } from '@tanstack/react-virtual';
import { useCallback, type RefObject } from 'react';
import { ESTIMATED_ROW } from '../layout';
import type { ListProps, PlacedRow } from '../types';
import { observeScroll } from './observeScroll';

/** A conversation that is scrolled no further than this from its end follows it. */
const NEAR_END = 80;

interface Frame {
  scroller: RefObject<HTMLDivElement | null>;
  /** Undefined until it is measured. */
  headerHeight: number | undefined;
  /** Where a row that is scrolled to comes to stand. */
  targetTop: number | undefined;
  range: (range: Range) => number[];
  /** Called whenever other rows may be in view. */
  moved: RefObject<() => void>;
}

/** Which rows to draw, and where. A covered screen measures 0, so it keeps the sizes that it had. */
export function useRows<Item>(
  { data, keyExtractor, estimatedItemSize = ESTIMATED_ROW, fromEnd, holdsPlace }: ListProps<Item>,
  { scroller, headerHeight, targetTop, range, moved }: Frame,
) {
  'use no memo';
  return useVirtualizer<HTMLDivElement, HTMLDivElement, string>({
    enabled: headerHeight !== undefined,
    count: data.length,
    getItemKey: useCallback(
      (index: number) => keyExtractor(data[index] as Item),
      [data, keyExtractor],
    ),
    getScrollElement: () => scroller.current,
    estimateSize: () => estimatedItemSize,
    measureElement(row, entry, rows) {
      const height = Math.round(entry?.borderBoxSize[0]?.blockSize ?? row.offsetHeight);
      if (height > 0 || row.offsetParent) return height;
      return rows.measurementsCache[rows.indexFromElement(row)]?.size ?? estimatedItemSize;
    },
    observeElementRect: (rows, report) =>
      observeElementRect(rows, (rect) => {
        if (rect.height === 0) return;
        const lost = (rows.scrollRect?.height ?? 0) - rect.height;
        report(rect);
        if (fromEnd && lost > 0 && rows.isAtEnd(NEAR_END + lost)) rows.scrollToEnd();
        moved.current();
      }),
    observeElementOffset: (rows, report) =>
      observeScroll(rows.scrollElement as Element, (offset, scrolling) => {
        report(offset, scrolling);
        moved.current();
      }),
    // Rows are measured in the middle of a commit.
    onChange: ({ isScrolling }) => isScrolling || queueMicrotask(() => moved.current()),
    paddingStart: headerHeight,
    scrollPaddingStart: targetTop,
    anchorTo: holdsPlace || fromEnd ? 'end' : 'start',
    followOnAppend: fromEnd,
    scrollEndThreshold: fromEnd ? NEAR_END : -Infinity,
    overscan: Math.ceil(ESTIMATED_ROW / estimatedItemSize),
    rangeExtractor: range,
    directDomUpdates: true,
    directDomUpdatesMode: 'position',
  });
}

export type Rows = ReturnType<typeof useRows>;

export type ShownRow = PlacedRow & { index: number };

export function rowsInView(rows: Rows): ShownRow[] {
  return rows
    .getVirtualItems()
    .map(({ key, index, start, size }) => ({
      key,
      index,
      top: start - (rows.scrollOffset ?? 0),
      height: size,
    }))
    .filter(({ top, height }) => top + height > 0 && top < (rows.scrollRect?.height ?? 0));
}

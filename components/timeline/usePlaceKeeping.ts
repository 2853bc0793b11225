import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import { isPostRow, newestOf, type Row } from '@/lib/timeline/rows';
import type { Reading } from '@/services/timeline/reading';

const SETTLE_MS = 120;

/** The posts on screen, and where the first of them stands. */
function lookAt(list: LegendListRef) {
  const anchor = list.anchorVisibleContent({ hold: false });
  const { data, end, indexByKey } = list.getState();
  const start = anchor && indexByKey(anchor.key);
  const visible =
    start === undefined ? [] : (data as Row[]).slice(start, end + 1).filter(isPostRow);
  const first = visible[0]
    ? list.anchorVisibleContent({ key: visible[0], hold: false })
    : undefined;
  return { first, newest: newestOf(visible) };
}

/** List props that record the reader's place whenever scrolling comes to rest. */
export function usePlaceKeeping(reading: Reading, list: RefObject<LegendListRef | null>) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const last = useRef<{ key: string; offset: number }>(undefined);

  function record() {
    clearTimeout(timer.current);
    const { first, newest } = list.current ? lookAt(list.current) : {};
    if (!first || !newest) return;
    reading.see(newest);
    // Opening is not moving: a filter that hides the reader's post must not cost them their place.
    const moved =
      last.current &&
      (last.current.key !== first.key || Math.abs(last.current.offset - first.offset) >= 1);
    if (moved) reading.moveTo(first.key, -first.offset);
    else if (!reading.place()) reading.moveTo(first.key, -first.offset, 0);
    last.current = first;
  }

  const recordOnLeaving = useEffectEvent(record);
  useLayoutEffect(() => () => recordOnLeaving(), []);

  const recordAtRest = () => {
    clearTimeout(timer.current);
    timer.current = setTimeout(record, SETTLE_MS);
  };
  return { onReady: record, onScroll: recordAtRest };
}

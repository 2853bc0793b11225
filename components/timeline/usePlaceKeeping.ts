import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import { isPostRow, newestOf, type Row } from '@/lib/timeline/rows';
import type { Reading } from '@/services/timeline/reading';

const SETTLE_MS = 120;
/** Rounding moves a list by a pixel or so as its rows are measured. */
const JITTER = 2;
/** This much of a row's foot is only its margin, so the post has not been seen. */
const SLIVER = 16;

/** How far a row's top is below the top of the list. */
const offsetOf = (list: LegendListRef, key: string) =>
  -(list.anchorVisibleContent({ key, hold: false })?.offset ?? Infinity);

function postsInView(list: LegendListRef): Row[] {
  const { data, end, indexByKey, sizes } = list.getState();
  const start = indexByKey(list.anchorVisibleContent({ hold: false })?.key ?? '');
  if (start === undefined) return [];
  return (data as Row[])
    .slice(start, end + 1)
    .filter((row) => isPostRow(row) && offsetOf(list, row) + (sizes.get(row) ?? 0) > SLIVER);
}

/** List props that record the reader's place whenever scrolling comes to rest. */
export function usePlaceKeeping(reading: Reading, ref: RefObject<LegendListRef | null>) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const last = useRef<{ id: string; offset: number }>(undefined);

  function record() {
    clearTimeout(timer.current);
    const list = ref.current;
    const posts = list ? postsInView(list) : [];
    const [id] = posts;
    if (!list || !id) return;
    reading.see(newestOf(posts) ?? id);
    if (last.current && Math.abs(offsetOf(list, last.current.id) - last.current.offset) <= JITTER)
      return;

    const offset = offsetOf(list, id);
    // Opening is not moving: a filter that hides the reader's post must not cost them their place.
    if (last.current) reading.moveTo(id, offset);
    else if (!reading.place()) reading.moveTo(id, offset, 0);
    last.current = { id, offset };
  }

  const recordOnLeaving = useEffectEvent(record);
  useLayoutEffect(() => () => recordOnLeaving(), []);

  const recordAtRest = () => {
    clearTimeout(timer.current);
    timer.current = setTimeout(record, SETTLE_MS);
  };
  return { onReady: record, onScroll: recordAtRest, onItemSizeChanged: recordAtRest };
}

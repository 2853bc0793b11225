import { useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import { isPostRow, newestOf } from '@/lib/timeline/rows';
import type { Reading } from '@/services/timeline/reading';
import type { ListHandle, PlacedRow } from '../ui/List/types';

/** Rounding moves a list by a pixel or so as its rows are measured. */
const JITTER = 2;
/** This much of a row's foot is only its margin, so the post has not been seen. */
const SLIVER = 16;

/** A list's `onRest`, which records the reader's place. */
export function usePlaceKeeping(reading: Reading, ref: RefObject<ListHandle | null>) {
  const last = useRef<PlacedRow>(undefined);

  function record() {
    const shown = ref.current?.rowsInView() ?? [];
    const posts = shown.filter(({ key, top, height }) => isPostRow(key) && top + height > SLIVER);
    const [first] = posts;
    if (!first) return;
    reading.see(newestOf(posts.map(({ key }) => key)) ?? first.key);
    const before = last.current;
    if (shown.some(({ key, top }) => key === before?.key && Math.abs(top - before.top) <= JITTER))
      return;

    // Opening is not moving: a filter that hides the reader's post must not cost them their place.
    if (before) reading.moveTo(first.key, first.top);
    else if (!reading.place()) reading.moveTo(first.key, first.top, 0);
    last.current = first;
  }

  const recordOnLeaving = useEffectEvent(record);
  useLayoutEffect(() => () => recordOnLeaving(), []);
  return record;
}

import { useEffectEvent, useLayoutEffect } from 'react';
import type { ListProps } from '../types';
import type { Rows, ShownRow } from './useRows';

type Target = ListProps<unknown>['opening'];

/** Has rows above the target grow upwards as they load, or with no target, as they usually do. */
function pin(rows: Rows, target: Target) {
  rows.shouldAdjustScrollPositionOnItemSizeChange = target && (({ index }) => index < target.index);
}

/**
 * Takes the list to its opening place, and to each later target. A target is kept where it landed
 * until the function returned finds that the reader has moved it.
 */
export function useJumps(rows: Rows, place: Target | 'start' | 'end', onArrive: () => void) {
  const arrive = useEffectEvent((target?: Target) => {
    pin(rows, target);
    onArrive();
  });
  useLayoutEffect(() => {
    if (place === 'start') rows.scrollToOffset(0, { onSettled: () => arrive() });
    else if (place === 'end') rows.scrollToEnd({ onSettled: () => arrive() });
    else if (place)
      rows.scrollToIndex(place.index, { align: 'start', onSettled: () => arrive(place) });
  }, [rows, place]);

  return function releaseIfMoved(shown: ShownRow[]) {
    const stands =
      typeof place === 'object' &&
      shown.some(({ index, top }) => index === place.index && Math.abs(top - place.offset) < 2);
    if (!stands) pin(rows, undefined);
  };
}

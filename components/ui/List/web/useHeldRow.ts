import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { ListHandle, ListProps } from '../types';
import type { ShownRow } from './useRows';

/** As the data changes, the virtualizer holds the row at the top edge. This puts back any other. */
export function useHeldRow<Item>(
  { data, holdsPlace }: ListProps<Item>,
  scrollToRow: ListHandle['scrollToRow'],
) {
  const asked = useRef<string>(undefined);
  const held = useRef<ShownRow>(undefined);

  const putBack = useEffectEvent(() => {
    if (held.current) scrollToRow(held.current.key, held.current.top);
    asked.current = undefined;
    held.current = undefined;
  });
  useLayoutEffect(() => putBack(), [data]);

  return function choose(shown: ShownRow[], key = asked.current) {
    const row =
      shown.find((row) => row.key === key) ??
      shown.find(
        ({ index }) => typeof holdsPlace !== 'function' || holdsPlace(data[index] as Item),
      );
    asked.current = key;
    held.current = holdsPlace && row && row.top > 0 ? row : undefined;
  };
}

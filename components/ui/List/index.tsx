import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { Dimensions } from 'react-native';
import { useInTabsPlace } from '@/hooks/usePanes';
import { ESTIMATED_ROW, REST_MS, TOP_GUTTER, useGutters } from './layout';
import type { ListHandle, ListProps } from './types';
import { useHandle } from './useHandle';

const GROW = { flexGrow: 1 };
const FILL = { flex: 1 };

function handleOf<Item>(list: LegendListRef, keyOf: (item: Item) => string): ListHandle {
  return {
    rowsInView() {
      const { data, end, indexByKey, sizes } = list.getState();
      const start = indexByKey(list.anchorVisibleContent({ hold: false })?.key ?? '');
      if (start === undefined) return [];
      return (data as Item[])
        .slice(start, end + 1)
        .map(keyOf)
        .map((key) => ({
          key,
          top: -(list.anchorVisibleContent({ key, hold: false })?.offset ?? Infinity),
          height: sizes.get(key) ?? 0,
        }));
    },
    isScrolled: () => list.getState().scroll > 0,
    scrollToRow: (key, top) => void list.scrollToKey({ key, viewOffset: top, animated: false }),
    scrollTo: ({ y }) => void list.scrollToOffset({ offset: y, animated: false }),
    scrollToEnd: () => void list.scrollToEnd({ animated: false }),
    hold: (key) => void list.anchorVisibleContent({ key }),
  };
}

/** A long list, of which only the rows near the view are drawn. */
export function List<Item>({
  ref,
  underMainButton,
  fromEnd,
  opening,
  holdsPlace = fromEnd,
  dwell,
  onRest,
  ...rest
}: ListProps<Item>) {
  const gutters = useGutters({ underMainButton, fromEnd });
  const list = useRef<LegendListRef>(null);
  useHandle(ref, () => handleOf(list.current as LegendListRef, rest.keyExtractor));

  // A rotation changes every row's height. The window reports it first, in time to pin the top row.
  useEffect(() => {
    const subscription = Dimensions.addEventListener('change', () =>
      list.current?.anchorVisibleContent(),
    );
    return () => subscription.remove();
  }, []);
  // So does a move between a tablet's two places, of which React knows first.
  const moved = useInTabsPlace();
  const wasMoved = useRef(moved);
  useLayoutEffect(() => {
    if (moved !== wasMoved.current) list.current?.anchorVisibleContent();
    wasMoved.current = moved;
  }, [moved]);

  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  function awaitRest() {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onRest?.(), REST_MS);
  }

  return (
    <LegendList
      ref={list}
      recycleItems
      estimatedItemSize={ESTIMATED_ROW}
      keyboardShouldPersistTaps="handled"
      style={FILL}
      contentContainerStyle={{
        ...gutters,
        paddingTop: TOP_GUTTER,
        ...(rest.data.length === 0 && GROW),
      }}
      alignItemsAtEnd={fromEnd}
      initialScrollAtEnd={fromEnd}
      maintainScrollAtEnd={fromEnd}
      initialScrollIndex={opening && { index: opening.index, viewOffset: opening.offset }}
      maintainVisibleContentPosition={
        typeof holdsPlace === 'function'
          ? { data: true, shouldRestorePosition: holdsPlace }
          : holdsPlace
      }
      viewabilityConfig={
        dwell && { itemVisiblePercentThreshold: dwell.share * 100, minimumViewTime: dwell.ms }
      }
      onViewableItemsChanged={
        dwell && (({ viewableItems }) => dwell.onChange(viewableItems.map(({ key }) => key)))
      }
      onReady={onRest}
      onScroll={onRest && awaitRest}
      onItemSizeChanged={onRest && awaitRest}
      {...rest}
    />
  );
}

import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { MAIN_BUTTON_ROOM, useBottomInset } from '@/hooks/useLayout';

const GUTTER = 12;
const GROW = { display: 'flex', flexDirection: 'column', flexGrow: 1 } as const;
const FILL = { flex: 1 };

type Props<Item> = LegendListProps<Item> & { ref?: Ref<LegendListRef>; underMainButton?: boolean };

/**
 * A long list with gutters, whose last row clears the bars. Rows are recycled, so a row's own
 * state must be keyed by its item.
 */
export function List<Item>({ ref, underMainButton, contentContainerStyle, ...rest }: Props<Item>) {
  const paddingBottom = useBottomInset() + GUTTER + (underMainButton ? MAIN_BUTTON_ROOM : 0);
  const list = useRef<LegendListRef>(null);
  useImperativeHandle(ref, () => list.current as LegendListRef, []);

  // A rotation changes every row's height. The window reports it first, in time to pin the top row.
  useEffect(() => {
    const subscription = Dimensions.addEventListener('change', () =>
      list.current?.anchorVisibleContent(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <LegendList
      ref={list}
      recycleItems
      estimatedItemSize={200}
      keyboardShouldPersistTaps="handled"
      style={FILL}
      {...(rest as LegendListProps<Item>)}
      contentContainerStyle={{
        paddingLeft: GUTTER,
        paddingRight: GUTTER,
        paddingTop: 8,
        paddingBottom,
        ...(rest.data?.length === 0 && GROW),
        ...StyleSheet.flatten(contentContainerStyle),
      }}
    />
  );
}

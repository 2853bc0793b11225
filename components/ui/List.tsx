import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomInset } from '@/hooks/useLayout';

const GUTTER = 12;
const MAIN_BUTTON_ROOM = 80;
const FILL = { flex: 1 };

type Props<Item> = LegendListProps<Item> & { ref?: Ref<LegendListRef>; underMainButton?: boolean };

/**
 * A long list with gutters, whose last row clears the bars. Rows are recycled, so a row's own
 * state must be keyed by its item.
 */
export function List<Item>({ underMainButton, contentContainerStyle, ...rest }: Props<Item>) {
  const paddingBottom = useBottomInset() + GUTTER + (underMainButton ? MAIN_BUTTON_ROOM : 0);
  return (
    <LegendList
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
        ...StyleSheet.flatten(contentContainerStyle),
      }}
    />
  );
}

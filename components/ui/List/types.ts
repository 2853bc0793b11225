import type { ReactElement, ReactNode, Ref } from 'react';

export interface PlacedRow {
  key: string;
  /** How far the row's top is below the top of the list. */
  top: number;
  height: number;
}

export interface ListHandle {
  /** The rows of which any part shows, from the top down. */
  rowsInView(): PlacedRow[];
  isScrolled(): boolean;
  scrollToRow(key: string, top: number): void;
  scrollTo(place: { y: number }): void;
  scrollToEnd(): void;
  /** Keeps this row still, in place of the top one, when the rows next change. */
  hold(key: string): void;
}

export interface ListProps<Item> {
  ref?: Ref<ListHandle>;
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  /** Rows are recycled, so a row's own state must be keyed by its item. */
  renderItem: (row: { item: Item }) => ReactNode;
  /** What `renderItem` reads besides its item. */
  extraData?: unknown;
  /** On a phone, a row is recycled only as another of its type. */
  getItemType?: (item: Item) => string;
  estimatedItemSize?: number;
  ListHeaderComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
  underMainButton?: boolean;
  /** On a phone, draws the first rows without waiting to be measured. */
  showImmediately?: boolean;
  /** Opens at its end and follows it, as a conversation does. A field stands beneath, not a bar. */
  fromEnd?: boolean;
  opening?: { index: number; offset: number };
  /** Keeps the top row in view still as others come and go; given a test, the first to pass it. */
  holdsPlace?: boolean | ((item: Item) => boolean);
  /** Reports the rows of which this share has been in view for this long. */
  dwell?: { share: number; ms: number; onChange: (keys: string[]) => void };
  /** Browsers have no pull to refresh. */
  refreshing?: boolean;
  onRefresh?: () => void;
  keyboardDismissMode?: 'on-drag';
  onStartReached?: () => void;
  onEndReached?: () => void;
  /** How near the end counts as reaching it, in heights of the list. */
  onEndReachedThreshold?: number;
  onFirstVisibleItemChanged?: (row: { index: number }) => void;
  /** Called once it has opened, then whenever it stops after a scroll or a change of a row's height. */
  onRest?: () => void;
}

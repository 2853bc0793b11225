import { MAIN_BUTTON_ROOM, useBottomInset } from '@/hooks/useLayout';
import type { ListProps } from './types';

export const ESTIMATED_ROW = 200;
/** A list that has not moved for this long is at rest. */
export const REST_MS = 120;
export const TOP_GUTTER = 8;
const GUTTER = 12;

/** Gutters, and room for the last row to clear the bars. */
export function useGutters({
  underMainButton,
  fromEnd,
}: Pick<ListProps<unknown>, 'underMainButton' | 'fromEnd'>) {
  const bars = useBottomInset() + GUTTER + (underMainButton ? MAIN_BUTTON_ROOM : 0);
  return { paddingLeft: GUTTER, paddingRight: GUTTER, paddingBottom: fromEnd ? 0 : bars };
}

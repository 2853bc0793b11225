import { createContext, use, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useOpenBeside } from '@/hooks/usePanes';

/** Scrolls the surrounding screen to one of its charts. */
export const RevealChart = createContext<((card: View) => void) | null>(null);

/**
 * Opening posts beside the grid folds it into one column, and closing them unfolds it. This keeps
 * the chart that they came from in view through both. It returns the `ref` for each chart.
 */
export function useChartAnchor(wide: boolean) {
  const reveal = use(RevealChart);
  const opened = useOpenBeside('ChartPosts')?.chart;
  const anchor = useRef<View>(null);

  useEffect(() => {
    if (anchor.current) reveal?.(anchor.current);
    if (wide) anchor.current = null;
  }, [wide, reveal]);

  function hold(card: View | null) {
    if (card) anchor.current = card;
  }

  return (chart: string) => (chart === opened ? hold : undefined);
}

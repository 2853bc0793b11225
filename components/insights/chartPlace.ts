import { createContext } from 'react';
import { Dimensions, type View } from 'react-native';
import { REST_MS } from '../ui/List/layout';

/** The chart being read is the one that lies this far down the window. */
const READING_LINE = 1 / 3;

interface Scroller {
  scrollTo(place: { y: number; animated: false }): void;
}

const measure = (view: View) =>
  new Promise<{ top: number; bottom: number }>((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/**
 * A rotation, or posts opening beside it, folds or unfolds the grid of charts. This remembers which
 * chart was being read, so that the screen can scroll back to it.
 */
export function createChartPlace() {
  const charts = new Map<string, View>();
  let scroller: Scroller | null = null;
  let head: View | null = null;
  let read: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function note() {
    const line = Dimensions.get('window').height * READING_LINE;
    const boxes = await Promise.all(
      [...charts].map(async ([chart, view]) => ({ chart, ...(await measure(view)) })),
    );
    const crossing = boxes.filter(({ top, bottom }) => top <= line && line < bottom);
    if (!crossing.some(({ chart }) => chart === read)) read = crossing[0]?.chart;
  }

  return {
    setScroller: (mounted: Scroller | null) => void (scroller = mounted),
    /** Takes the view with which the scrolled content begins. */
    setHead: (view: View | null) => void (head = view),
    setChart: (chart: string, view: View | null) =>
      void (view ? charts.set(chart, view) : charts.delete(chart)),
    onScroll() {
      clearTimeout(timer);
      timer = setTimeout(note, REST_MS);
    },
    choose(chart: string) {
      clearTimeout(timer);
      read = chart;
    },
    async restore() {
      const view = charts.get(read ?? '');
      if (!view || !head) return;
      const [chart, start] = await Promise.all([measure(view), measure(head)]);
      scroller?.scrollTo({ y: chart.top - start.top, animated: false });
    },
  };
}

export const ChartPlace = createContext<ReturnType<typeof createChartPlace> | null>(null);

import { use, useDeferredValue, useEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useOpenBeside } from '@/hooks/usePanes';
import { CHART_NAMES, SMALLEST_SAMPLE } from '@/lib/insights/types';
import type { Post } from '@/lib/post/types';
import { ChartCard } from './ChartCard';
import { ChartPlace } from './chartPlace';
import { StatTiles } from './StatTiles';

const TWO_COLUMNS_FROM = 620;
const GAP = 12;

interface Props extends PropsWithChildren {
  handle: string;
  sample: Post[];
  mySample?: Post[];
  width: number;
}

export function ChartGrid({ width, children, ...shown }: Props) {
  const { sample } = shown;
  const wide = width >= TWO_COLUMNS_FROM;
  const place = use(ChartPlace);
  const opened = useOpenBeside('ChartPosts')?.chart;
  useEffect(() => {
    if (opened) place?.choose(opened);
  }, [place, opened]);
  useEffect(() => void place?.restore(), [place, wide]);
  // Only two charts can be in view at first, so they are drawn ahead of the rest.
  const drawn = useDeferredValue(true, false) ? CHART_NAMES : CHART_NAMES.slice(0, 2);
  const charts =
    sample.length < SMALLEST_SAMPLE ? CHART_NAMES.filter((chart) => chart !== 'week') : drawn;
  return (
    <View className="gap-3">
      {sample.length > 0 && <StatTiles sample={sample} across={wide ? 4 : 2} />}
      {children}
      <View className="-m-1.5 flex-row flex-wrap">
        {charts.map((chart) => {
          const half = wide && chart !== 'week';
          return (
            <View
              key={chart}
              ref={(view) => place?.setChart(chart, view)}
              collapsable={false}
              className={`p-1.5 ${half ? 'w-1/2' : 'w-full'}`}
            >
              <ChartCard {...shown} chart={chart} width={half ? (width - GAP) / 2 : width} />
            </View>
          );
        })}
      </View>
    </View>
  );
}

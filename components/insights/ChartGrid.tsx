import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { CHART_NAMES, SMALLEST_SAMPLE } from '@/lib/insights/types';
import type { Post } from '@/lib/post/types';
import { ChartCard } from './ChartCard';
import { StatTiles } from './StatTiles';

const TWO_COLUMNS_FROM = 620;
const GAP = 12;

interface Props extends PropsWithChildren {
  handle: string;
  sample: Post[];
  mySample?: Post[];
}

/** Laid out by its own width, which on a tablet changes as a detail opens beside it. */
export function ChartGrid({ children, ...shown }: Props) {
  const [width, setWidth] = useState(0);
  const { sample } = shown;
  const wide = width >= TWO_COLUMNS_FROM;
  const charts = CHART_NAMES.filter(
    (chart) => chart !== 'week' || sample.length >= SMALLEST_SAMPLE,
  );
  return (
    <View
      className="gap-3"
      // A hidden screen measures nothing, and must keep its charts and its scroll position.
      onLayout={({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known)}
    >
      {width > 0 && (
        <>
          {sample.length > 0 && <StatTiles sample={sample} across={wide ? 4 : 2} />}
          {children}
          <View className="-m-1.5 flex-row flex-wrap">
            {charts.map((chart) => {
              const half = wide && chart !== 'week';
              return (
                <View key={chart} className={`p-1.5 ${half ? 'w-1/2' : 'w-full'}`}>
                  <ChartCard {...shown} chart={chart} width={half ? (width - GAP) / 2 : width} />
                </View>
              );
            })}
          </View>
        </>
      )}
    </View>
  );
}

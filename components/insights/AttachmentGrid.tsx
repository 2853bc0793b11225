import { symbol, symbolCircle, symbolDiamond2, symbolSquare, symbolTriangle } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';
import type { Attachment } from '@/lib/insights/charts';
import { sum } from '@/lib/insights/shares';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme/Theme';
import type { ChartProps } from './chart';
import { Legend } from './Legend';
import { Plot } from './Plot';
import { useHues } from './useHues';
import { describeAll } from './words';

const COLUMNS = 20;
const ROWS = 5;

// Shapes are drawn for a cell of this size, and the grid is scaled to fit.
const CELL = 20;
const SHAPES = {
  media: symbol(symbolSquare, 130)(),
  links: symbol(symbolDiamond2, 100)(),
  both: symbol(symbolTriangle, 62)(),
  neither: symbol(symbolCircle, 28)(),
};

/** A stroke in the colour of the fill rounds a shape's corners. */
const painted = (color?: string) =>
  ({ fill: color, stroke: color, strokeWidth: 4, strokeLinejoin: 'round' }) as const;

function usePartColors() {
  return [...useHues().slice(0, 3), useColors().rule];
}

const centreOf = (cell: number) => ({
  x: ((cell % COLUMNS) - (COLUMNS - 1) / 2) * CELL,
  y: (Math.floor(cell / COLUMNS) - (ROWS - 1) / 2) * CELL,
});

const wholeCell = ({ x, y }: { x: number; y: number }) =>
  `M${x - CELL / 2},${y - CELL / 2}h${CELL}v${CELL}h${-CELL}z`;

function Hundred({
  chart,
  buckets,
  width,
  onOpen,
}: Omit<ChartProps, 'onOpen'> & Partial<ChartProps>) {
  const colors = usePartColors();
  const scale = Math.min(1.3, width / (COLUMNS * CELL));
  const percents = buckets.map((bucket) => bucket.percent);
  return (
    <Plot label={describeAll({ chart, buckets })} width={width} height={ROWS * CELL * scale}>
      {buckets.map((bucket, place) => {
        const first = sum(percents.slice(0, place));
        const cells = Array.from({ length: bucket.percent }, (_, index) => centreOf(first + index));
        return (
          <G
            key={bucket.key}
            testID={`mark-${bucket.key}`}
            transform={`scale(${scale})`}
            onPress={onOpen && (() => onOpen(bucket))}
            {...painted(colors[place])}
          >
            <Path d={cells.map(wholeCell).join('')} fill="transparent" stroke="none" />
            {cells.map(({ x, y }, index) => (
              <Path
                key={index}
                d={SHAPES[bucket.key as Attachment] ?? ''}
                transform={`translate(${x} ${y})`}
              />
            ))}
          </G>
        );
      })}
    </Plot>
  );
}

/** A hundred shapes, one for each point of a percentage. */
export function AttachmentGrid(props: ChartProps) {
  const { t } = useTranslation();
  const colors = usePartColors();
  const { chart, buckets, mine, width } = props;
  return (
    <>
      <Hundred {...props} />
      {mine && (
        <View className="items-start gap-1">
          <Text variant="overline" tone="muted">
            {t('insights.compare.you')}
          </Text>
          <Hundred chart={chart} buckets={mine} width={width} />
        </View>
      )}
      <Legend
        {...props}
        signs={buckets.map(({ key }, place) => (
          <Svg key={key} width={32} height={32} viewBox="-13 -13 26 26" pointerEvents="none">
            <Path d={SHAPES[key as Attachment] ?? ''} {...painted(colors[place])} />
          </Svg>
        ))}
      />
    </>
  );
}

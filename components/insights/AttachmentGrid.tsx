import { useTranslation } from 'react-i18next';
import { G, Path, Svg } from 'react-native-svg';
import type { Attachment } from '@/lib/insights/charts';
import { sum } from '@/lib/insights/shares';
import { Box } from '../ui/primitives';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme/Theme';
import type { ChartProps } from './chart';
import { Legend } from './Legend';
import { Plot } from './Plot';
import { useHues } from './useHues';
import { describeAll } from './words';

const COLUMNS = 20;
const ROWS = 5;

// Shapes are relative to the centre of a cell of this size, so that a run of them is one path.
const CELL = 20;
const SHAPES = {
  media: 'm-5.5,-5.5h11v11h-11z',
  links: 'm0,-6.5l6.5,6.5l-6.5,6.5l-6.5,-6.5z',
  both: 'm0,-5.5l6,11h-12z',
  neither: 'm-3,0a3,3 0 1 0 6,0a3,3 0 1 0 -6,0z',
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
            <Path
              d={cells.map(({ x, y }) => `M${x},${y}${SHAPES[bucket.key as Attachment]}`).join('')}
            />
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
        <Box className="items-start gap-1">
          <Text variant="overline" tone="muted">
            {t('insights.compare.you')}
          </Text>
          <Hundred chart={chart} buckets={mine} width={width} />
        </Box>
      )}
      <Legend
        {...props}
        signs={buckets.map(({ key }, place) => (
          <Svg key={key} width={32} height={32} viewBox="-13 -13 26 26" pointerEvents="none">
            <Path d={SHAPES[key as Attachment]} {...painted(colors[place])} />
          </Svg>
        ))}
      />
    </>
  );
}

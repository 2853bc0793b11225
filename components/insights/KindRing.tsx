import { arc, pie, type PieArcDatum } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { sum } from '@/lib/insights/shares';
import type { Bucket } from '@/lib/insights/types';
import type { PostKind } from '@/lib/post/facts';
import { formatNumber } from '@/locales/format';
import { Icon } from '../ui/Icon';
import { MY_STROKE, type ChartProps } from './chart';
import { Legend } from './Legend';
import { Hub, Pin, Plot } from './Plot';
import { useHues } from './useHues';
import { describeAll } from './words';

const ICONS = { original: 'create', reply: 'chatbubble', repost: 'repeat' } as const;
const OUTER = 96;
const INNER = 60;
const SMALLEST_WITH_ICON = 0.05;

const band = (inner: number, outer: number) =>
  arc<PieArcDatum<Bucket>>()
    .innerRadius(inner)
    .outerRadius(outer)
    .cornerRadius(10)
    // The gap narrows for a sliver, which it would otherwise swallow.
    .padAngle(({ startAngle, endAngle }) => Math.min(0.04, (endAngle - startAngle) / 4));

const ring = band(INNER, OUTER);
const myRing = band(INNER - 7 - MY_STROKE, INNER - 6);

const slicesOf = (buckets: Bucket[]) =>
  pie<Bucket>()
    .sort(null)
    .value((bucket) => bucket.share)(buckets)
    .filter((slice) => slice.value > 0);

function KindIcon({ bucket }: { bucket: Bucket }) {
  return <Icon name={ICONS[bucket.key as PostKind]} size={16} tone="onAccent" />;
}

/** Originals, replies and reposts as slices of a ring, each bearing its icon. */
export function KindRing(props: ChartProps) {
  const { t } = useTranslation();
  const hues = useHues();
  const { buckets, mine = [], onOpen } = props;
  const slices = slicesOf(buckets);
  const total = sum(buckets.map((bucket) => bucket.posts.length));
  return (
    <>
      <Plot
        label={describeAll(props)}
        width={2 * OUTER}
        height={2 * OUTER}
        pins={
          <>
            <Hub figure={formatNumber(total)} caption={t('insights.charts.kinds.total')} />
            {slices
              .filter((slice) => slice.value >= SMALLEST_WITH_ICON)
              .map((slice) => {
                const [x, y] = ring.centroid(slice);
                return (
                  <Pin key={slice.index} x={x} y={y}>
                    <KindIcon bucket={slice.data} />
                  </Pin>
                );
              })}
          </>
        }
      >
        {slices.map((slice) => (
          <Path
            key={slice.index}
            testID={`mark-${slice.data.key}`}
            d={ring(slice) ?? ''}
            fill={hues[slice.index]}
            onPress={() => onOpen(slice.data)}
          />
        ))}
        {slicesOf(mine).map((slice) => (
          <Path key={slice.index} d={myRing(slice) ?? ''} fill={hues[slice.index]} />
        ))}
      </Plot>
      <Legend
        {...props}
        signs={buckets.map((bucket, place) => (
          <View
            key={bucket.key}
            className="size-8 items-center justify-center rounded-xl"
            style={{ backgroundColor: hues[place] }}
          >
            <KindIcon bucket={bucket} />
          </View>
        ))}
      />
    </>
  );
}

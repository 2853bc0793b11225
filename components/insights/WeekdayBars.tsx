import { scaleBand } from 'd3-scale';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';
import { WEEKDAYS, type Weekday } from '@/lib/insights/charts';
import { formatNumber } from '@/locales/format';
import { useColors } from '../ui/theme/Theme';
import { MY_STROKE, shareScale, THINNEST, type ChartProps } from './chart';
import { Plot, Tick } from './Plot';
import { describeAll } from './words';

const HEIGHT = 228;
const LABEL_ROOM = 24;
const FLOOR = HEIGHT / 2 - LABEL_ROOM;

function column(centre: number, width: number, length: number) {
  const height = Math.max(THINNEST, length);
  const rx = Math.min(10, width / 2, height / 2);
  return { x: centre - width / 2, y: FLOOR - height, width, height, rx };
}

export function WeekdayBars(props: ChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { buckets, mine, width, onOpen } = props;
  const heightOf = shareScale(props, [0, 2 * FLOOR]);
  const days = scaleBand(WEEKDAYS, [-width / 2, width / 2]).paddingInner(0.16);
  const bars = buckets.map((bucket, place) => ({
    bucket,
    x: (days(bucket.key as Weekday) ?? 0) + days.bandwidth() / 2,
    length: heightOf(bucket.share),
    myLength: heightOf(mine?.[place]?.share ?? 0),
  }));
  return (
    <Plot
      label={describeAll(props)}
      width={width}
      height={HEIGHT}
      pins={bars.map(({ bucket: { key, posts, notable }, x, length, myLength }) => (
        <Fragment key={key}>
          <Tick x={x} y={FLOOR - Math.max(length, myLength) - LABEL_ROOM / 2} notable={notable}>
            {formatNumber(posts.length)}
          </Tick>
          <Tick x={x} y={FLOOR + LABEL_ROOM * 0.6} notable={notable}>
            {t(`insights.weekdays.${key as Weekday}.short`)}
          </Tick>
        </Fragment>
      ))}
    >
      {bars.map(({ bucket, x, length, myLength }) => (
        <G key={bucket.key} testID={`mark-${bucket.key}`} onPress={() => onOpen(bucket)}>
          <Rect {...column(x, days.step(), HEIGHT)} y={-HEIGHT / 2} fill="transparent" />
          <Rect
            {...column(x, days.bandwidth(), length)}
            fill={length > 0 ? colors[bucket.notable ? 'accent' : 'accent-pale'] : colors.rule}
          />
          {myLength > 0 && <Rect {...column(x, MY_STROKE, myLength)} fill={colors.ink} />}
        </G>
      ))}
    </Plot>
  );
}

import { scaleLinear, scaleRadial } from 'd3-scale';
import { arc, lineRadial, pointRadial } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { sum } from '@/lib/insights/shares';
import { Icon } from '../ui/Icon';
import { useColors } from '../ui/theme/Theme';
import { HOUR_TICKS, largestShare, MY_STROKE, THINNEST, type ChartProps } from './chart';
import { Hub, Pin, Plot, Tick } from './Plot';
import { describeAll, hourMark } from './words';

const LARGEST = 300;
const RIM = 24;

const angleAt = scaleLinear([0, 24], [0, 2 * Math.PI]);
const wedge = arc().cornerRadius(6).padAngle(0.03).padRadius(100);

/** A 24-hour clock with midnight at the top, and a bar growing outwards for each hour. */
export function HourDial(props: ChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { buckets, mine, onOpen } = props;
  const size = Math.min(props.width, LARGEST);
  const outer = size / 2 - RIM;
  const inner = Math.max(44, outer * 0.38);
  // A wedge widens as it grows, so it is the area that follows the share.
  const reach = scaleRadial([0, largestShare(props)], [inner, outer]);
  const peak = sum(buckets.map((bucket) => (bucket.notable ? bucket.percent : 0)));

  const bar = (hour: number, outerRadius: number) =>
    wedge({
      startAngle: angleAt(hour),
      endAngle: angleAt(hour + 1),
      innerRadius: inner,
      outerRadius,
    }) ?? '';
  const bars = (solid: boolean) =>
    buckets
      .map(({ share, notable }, hour) =>
        share > 0 && notable === solid ? bar(hour, Math.max(inner + THINNEST, reach(share))) : '',
      )
      .join('');
  const needle = (hour: number, share: number) =>
    lineRadial()([0, share].map((end) => [angleAt(hour + 0.5), reach(end)]));

  return (
    <Plot
      label={describeAll(props)}
      width={size}
      height={size}
      pins={
        <>
          {HOUR_TICKS.map((hour) => {
            const [x, y] = pointRadial(angleAt(hour), outer + RIM * 0.58);
            return (
              <Tick key={hour} x={x} y={y}>
                {hourMark(hour)}
              </Tick>
            );
          })}
          {peak > 0 ? (
            <Hub
              figure={t('insights.percent', { percent: peak })}
              caption={t('insights.charts.hours.inPeak')}
            />
          ) : (
            <Pin x={0} y={0}>
              <Icon name="infinite" size={32} tone="bright" />
            </Pin>
          )}
        </>
      }
    >
      {buckets.map((bucket, hour) => (
        <Path
          key={hour}
          testID={`mark-${bucket.key}`}
          d={bar(hour, outer)}
          fill={colors.control}
          onPress={() => onOpen(bucket)}
        />
      ))}
      <Path d={bars(false)} fill={colors['accent-pale']} pointerEvents="none" />
      <Path d={bars(true)} fill={colors.accent} pointerEvents="none" />
      {mine && (
        <Path
          d={mine.map(({ share }, hour) => (share > 0 ? needle(hour, share) : '')).join('')}
          fill="none"
          stroke={colors.ink}
          strokeWidth={MY_STROKE}
          strokeLinecap="round"
          pointerEvents="none"
        />
      )}
    </Plot>
  );
}

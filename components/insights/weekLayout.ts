import { scaleBand } from 'd3-scale';
import { cellOf, WEEKDAYS } from '@/lib/insights/charts';
import { HOURS } from '@/lib/insights/peaks';
import type { Bucket } from '@/lib/insights/types';

const HOURS_ACROSS_FROM = 520;
const TOP = 22;
const RADIUS = 5;

/** A rounded rectangle about the current point. */
function tile(width: number, height: number) {
  const radius = Math.min(RADIUS, width / 2, height / 2);
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (x: number, y: number) => `a${radius},${radius} 0 0 1 ${x * radius},${y * radius}`;
  return `m${-across / 2},${-height / 2}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

/** Hours run across where there is room for 24 of them, and otherwise down, as in a calendar. */
export function weekLayout(width: number) {
  const across = width >= HOURS_ACROSS_FROM;
  const side = across ? 44 : 28;
  const height = TOP + (across ? (7 * (width - side)) / 24 : 24 * 18);
  const xs = [side - width / 2, width / 2];
  const ys = [TOP - height / 2, height / 2];
  const days = scaleBand(WEEKDAYS, across ? ys : xs).paddingInner(0.1);
  const hours = scaleBand(HOURS, across ? xs : ys).paddingInner(across ? 0.1 : 0.18);
  const [columns, rows] = across ? [hours, days] : [days, hours];

  /** With its weekday or hour left out, a point lies in the margin. */
  function centreOf({ weekday, hour }: Partial<ReturnType<typeof cellOf>>) {
    const day = weekday && (days(weekday) ?? 0) + days.bandwidth() / 2;
    const time = hour === undefined ? undefined : (hours(hour) ?? 0) + hours.bandwidth() / 2;
    const [x = (side - width) / 2 - 3, y = (TOP - height) / 2 - 2] = across
      ? [time, day]
      : [day, time];
    return { x, y };
  }

  /** Any number of cells as one path, which costs far less to draw than an element each. */
  function outline(cells: Bucket[], scale = 1) {
    const shape = tile(
      Math.round(columns.bandwidth() * scale),
      Math.round(rows.bandwidth() * scale),
    );
    return cells
      .map(({ key }) => centreOf(cellOf(key)))
      .map(({ x, y }) => `M${x.toFixed(1)},${y.toFixed(1)}${shape}`)
      .join('');
  }

  return { height, centreOf, outline };
}

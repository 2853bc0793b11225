import { ACCENTS } from '@/lib/preferences';
import { colorsOf } from './tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const GROUNDS = ['page', 'card', 'control'];
const TEXT_ON = {
  ink: [...GROUNDS, 'thumb', 'accent-soft'],
  muted: [...GROUNDS, 'accent-soft'],
  'accent-ink': [...GROUNDS, 'accent-soft'],
  danger: [...GROUNDS, 'danger-soft'],
  good: [...GROUNDS, 'good-soft'],
  warn: [...GROUNDS, 'warn-soft'],
  'on-accent': ['accent-solid'],
  'on-inverse': ['inverse'],
};

test.each(
  ACCENTS.flatMap((accent) => [
    ['light', accent],
    ['dark', accent],
  ]),
)('text has a contrast of 4.5 in %s %s', (scheme, accent) => {
  const colors = colorsOf(scheme, accent);
  const faint = Object.entries(TEXT_ON).flatMap(([text, grounds]) =>
    grounds
      .filter((ground) => {
        const ratio = luminance(colors[text]) / luminance(colors[ground]);
        return Math.max(ratio, 1 / ratio) < 4.5;
      })
      .map((ground) => `${text} on ${ground}`),
  );
  expect(faint).toEqual([]);
});

import type { Random } from '../random';

/** Draws on a canvas of WIDTH by HEIGHT, which is then cropped to the picture's shape. */
export type Painter = (random: Random) => string;

export const WIDTH = 1600;
export const HEIGHT = 1000;

export const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const rect = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
) => `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const circle = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, color: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;

export const placed = (x: number, y: number, parts: string[], transform = '') =>
  `<g transform="translate(${x} ${y}) ${transform}">${parts.join('')}</g>`;

/** Fills a path with colours that blend from its top to its bottom. */
export function blended(path: string, colors: readonly string[]) {
  const id = `blend${colors.join('').replaceAll('#', '')}`;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>${shape(path, `url(#${id})`)}`;
}

export const backdrop = (colors: readonly string[], height = HEIGHT) =>
  blended(`M0 0H${WIDTH}V${height}H0Z`, colors);

export function mix(from: string, to: string, share: number) {
  const channel = (color: string, index: number) =>
    parseInt(color.slice(1 + index * 2, 3 + index * 2), 16);
  return `#${times(3, (index) =>
    Math.round(channel(from, index) * (1 - share) + channel(to, index) * share)
      .toString(16)
      .padStart(2, '0'),
  )}`;
}

export const svg = (width: number, height: number, viewBox: string, content: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}"
    preserveAspectRatio="xMidYMid slice">${content}</svg>`;

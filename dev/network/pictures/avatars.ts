import { createRandom } from '../random';
import type { User } from '../world/types';
import { drawScene } from './scenes';
import { circle, line, mix, rect, shape, svg, times } from './svg';

const SKINS = { fair: '#f7d5bd', olive: '#e3b088', tan: '#c48757', deep: '#8d5738' };
const HAIRS = {
  black: '#241c20',
  brown: '#5f3b27',
  red: '#b9522c',
  blond: '#dcae5a',
  grey: '#c9c9cf',
};
const GROUNDS = ['#ffd9a8', '#bfe3dc', '#cdd8f7', '#f9c9c4', '#dfe9b8', '#e5d1f0'];
const SHIRTS = ['#2f6f73', '#d9774b', '#27405e', '#b5483f', '#5b5ba6'];

const PARTING = 'M29 48C24 14 76 14 71 48Q62 42 56 31Q46 43 29 48Z';
const CROP = 'M30 46C22 14 78 12 70 46Q68 36 63 33Q48 38 36 33Q32 37 30 46Z';

/** What each style draws behind the face, and over it. */
const STYLES = {
  short: (color) => ['', shape(CROP, color)],
  beard: (color) => [
    '',
    shape(`${CROP}M30 50Q35 60 42 56Q50 53 58 56Q65 60 70 50C72 84 28 84 30 50Z`, color),
  ],
  bob: (color) => [rect(24, 20, 52, 52, color, 22), shape(PARTING, color)],
  long: (color) => [rect(24, 19, 52, 80, color, 25), shape(PARTING, color)],
  bun: (color) => [circle(50, 18, 10, color), shape(PARTING, color)],
  curls: (color) => [
    times(9, (n) =>
      circle(50 + 21 * Math.cos(2.7 + n / 2), 42 + 20 * Math.sin(2.7 + n / 2), 11, color),
    ),
    shape(CROP, color),
  ],
} satisfies Record<string, (color: string) => [string, string]>;

export type Look = readonly [
  skin: keyof typeof SKINS,
  hair: keyof typeof HAIRS,
  style: keyof typeof STYLES,
];

const namesOf = <T extends object>(table: T) => Object.keys(table) as (keyof T)[];

/** A portrait, or the scene of an account that has one and no face. */
export function drawAvatar({ handle, look, scene }: User, size: number) {
  if (scene && !look) return drawScene({ scene, seed: handle, width: size, height: size });

  const { pick, chance } = createRandom(handle);
  const [skin, hair, style] = look ?? [
    pick(namesOf(SKINS)),
    pick(namesOf(HAIRS)),
    pick(namesOf(STYLES)),
  ];
  const [behind, over] = STYLES[style](HAIRS[hair]);
  const glasses =
    'M36 49a6 6 0 0 0 12 0a6 6 0 0 0-12 0M52 49a6 6 0 0 0 12 0a6 6 0 0 0-12 0M48 48h4';
  const parts = [
    rect(0, 0, 100, 100, pick(GROUNDS)),
    behind,
    rect(17, 77, 66, 60, pick(SHIRTS), 26),
    rect(42, 60, 16, 25, mix(SKINS[skin], '#5a2d1a', 0.18), 8),
    rect(30, 25, 40, 47, SKINS[skin], 20),
    over,
    circle(42, 49, 2.1, '#241c20') + circle(58, 49, 2.1, '#241c20'),
    shape('M44 60H56Q55 65 50 65T44 60Z', '#ffffff'),
    chance(0.35) ? line(glasses, '#241c20', 1.4) : '',
  ];
  return svg(size, size, '5 4 90 90', parts.join(''));
}

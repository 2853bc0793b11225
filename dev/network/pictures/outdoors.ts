import type { Random } from '../random';
import {
  backdrop,
  blended,
  circle,
  HEIGHT,
  line,
  mix,
  placed,
  rect,
  shape,
  times,
  WIDTH,
  type Painter,
} from './svg';

const SUNSETS = [
  { sky: ['#5b6bb5', '#f4a6a0', '#ffe2b0'], far: '#d595a6', near: '#232650' },
  { sky: ['#e9786b', '#fbb97c', '#ffedbd'], far: '#e69a7c', near: '#43213f' },
] as const;

const LIGHTS = [
  ...SUNSETS,
  { sky: ['#3f8fb8', '#a9dbe0', '#fff0cf'], far: '#8cbfc6', near: '#0f3443' },
  { sky: ['#7aa7d9', '#d9d3ee', '#ffe0d6'], far: '#aab0da', near: '#22335c' },
] as const;

const sun = (x: number, y: number, radius = 80) =>
  times(4, (ring) => circle(x, y, radius * (1.4 + ring * 0.55), '#fff8e01a')) +
  circle(x, y, radius, '#fffaea');

/** A skyline made of overlaid waves. More octaves make it craggier. */
function ridge(random: Random, base: number, height: number, octaves = 5) {
  const phases = Array.from({ length: octaves }, () => random.next() * 2 * Math.PI);
  const rise = (x: number) =>
    phases.reduce((sum, phase, n) => sum + Math.sin((x / 210) * 2.1 ** n + phase) / 2.1 ** n, 0);
  return `M0 ${HEIGHT}${times(161, (n) => `L${n * 10} ${(base - rise(n * 10) * height).toFixed(1)}`)}V${HEIGHT}Z`;
}

const PINE = 'M0-260L34-180H16L54-110H28L74-30H8V40H-8V-30H-74L-28-110H-54L-16-180H-34Z';
const pines = (random: Random, color: string) =>
  times(30, (n) => {
    const size = 0.25 + (Math.abs(n - 15) / 15) ** 2 * 0.8 + random.next() * 0.3;
    return placed(n * 55 + random.int(-15, 15), 990, [shape(PINE, color)], `scale(${size})`);
  });

const gulls = (random: Random, color: string) =>
  times(5, () =>
    line(`M${random.int(250, 800)} ${random.int(140, 340)}q14-12 26 4q12-16 26-4`, color, 4),
  );

export const mountains: Painter = (random) => {
  const { sky, far, near } = random.pick(LIGHTS);
  const ranges = times(5, (n) => {
    const color = mix(far, near, n / 4.6);
    return blended(ridge(random, 480 + n * 110, 80 - n * 12), [
      color,
      mix(color, sky[2], 0.45 - n * 0.1),
    ]);
  });
  return backdrop(sky, 700) + sun(random.int(500, 1100), 320) + ranges + pines(random, near);
};

export const dunes: Painter = (random) =>
  backdrop(random.pick(LIGHTS).sky, 700) +
  sun(random.int(450, 1150), 360, 95) +
  times(4, (n) => {
    const color = mix('#f6bd7c', '#a8442e', n / 3);
    return blended(ridge(random, 560 + n * 115, 45, 1), [color, mix(color, '#6d2630', 0.5)]);
  });

export const sea: Painter = (random) => {
  const { sky, far, near } = random.pick(LIGHTS);
  const x = random.int(480, 760);
  const glints = times(20, (n) => {
    const width = random.int(70, 150) + n * 11;
    return rect(x - width / 2 + random.int(-30, 30), 630 + n * 18, width, 5, '#fff3d688', 3);
  });
  const lighthouse = placed(1200, 590, [
    shape('M-44 0L-28-250H28L44 0Z', '#fffaf0'),
    shape('M-40-60L-37-110H37L40-60ZM-34-160L-31-205H31L34-160Z', '#d9534a'),
    rect(-22, -296, 44, 44, '#ffe28a'),
    rect(-40, -258, 80, 12, near, 4),
    shape('M-34-294L0-330L34-294Z', near),
  ]);
  return [
    backdrop(sky, 622),
    sun(x, 520),
    blended(`M0 620H${WIDTH}V${HEIGHT}H0Z`, [far, mix(far, near, 0.8)]),
    glints,
    lighthouse,
    shape(
      'M900 800L990 720L1040 700L1100 590L1300 575L1420 610L1600 590V860Q1200 860 900 800Z',
      near,
    ),
    gulls(random, near),
  ].join('');
};

const TOWER = `M0-700L9-610Q22-380 56-270H72V-246H62Q82-180 104-140H124V-112H116L180 20H108
  Q0-170-108 20H-180L-116-112H-124V-140H-104Q-82-180-62-246H-72V-270H-56Q-22-380-9-610Z
  M-22-246L-50-140H50L22-246Z`;

function house(random: Random, x: number, top: number, wall: string, roof: string) {
  const pane = () => (random.chance(0.45) ? '#ffd98a' : mix(wall, roof, 0.6));
  return placed(x, top, [
    rect(random.int(30, 130), -100, 36, 40, roof),
    shape('M-4 0L22-70H178L204 0Z', roof),
    rect(0, 0, 201, 400, wall),
    times(3, (n) => rect(42 + n * 49, -48, 18, 30, pane(), 9)),
    times(12, (n) => rect(22 + (n % 4) * 45, 26 + Math.floor(n / 4) * 72, 21, 42, pane(), 3)),
    rect(0, 74, 201, 5, roof),
  ]);
}

export const paris: Painter = (random) => {
  const { sky, far, near } = random.pick(SUNSETS);
  const street = (shift: number, top: number, depth: number) =>
    times(9, (n) => {
      const wall = mix(far, near, depth + random.next() * 0.1);
      return house(
        random,
        n * 200 - shift,
        top + random.int(0, 60),
        wall,
        mix(far, near, depth + 0.3),
      );
    });
  return [
    backdrop(sky, 860),
    sun(random.int(420, 640), 520),
    placed(980, 790, [shape(TOWER, mix(far, near, 0.55))]),
    gulls(random, near),
    street(90, 760, 0.2),
    street(0, 880, 0.68),
  ].join('');
};

export const night: Painter = (random) =>
  [
    backdrop(['#0a1033', '#1d2f6b', random.pick(['#3fa79b', '#b0679b', '#5b8bd0'])], 860),
    times(220, () =>
      circle(random.int(0, WIDTH), random.int(0, 760), 1 + random.next() ** 4 * 4, '#ffffffcc'),
    ),
    placed(random.int(520, 1100), 290, [
      times(3, (ring) => circle(0, 0, 90 + ring * 55, '#ffffff0c')),
      shape('M0-90A90 90 0 1 0 78 45A82 82 0 0 1 0-90Z', '#fff4d1'),
    ]),
    shape(ridge(random, 760, 50), '#182456'),
    shape(ridge(random, 890, 30), '#0e163c'),
    pines(random, '#060a22'),
  ].join('');

export const robin: Painter = (random) => {
  const berries = times(9, (n) =>
    placed(90 + n * 175, 775 - n * 13, [
      line('M0 0q20 40 10 80', '#5b4036', 6),
      times(3, () => circle(random.int(-15, 35), random.int(70, 110), 17, '#cf3f3a')),
    ]),
  );
  const bird = placed(800, 470, [
    line('M-20 170L-10 250M50 165L62 245', '#4a352d', 9),
    shape('M-130 30L-370-50L-345 20L-120 130Z', '#6b4f3f'),
    shape('M170-118L240-96L172-76Z', '#3b2c27'),
    shape(
      'M-180 40Q-90-30-40-120C10-220 180-200 182-80C240 90 110 200-10 190Q-140 180-180 40Z',
      '#8d6c53',
    ),
    shape('M-130 140Q30 40 190 50C160 150 70 196-10 190Q-85 184-130 140Z', '#faf3e8'),
    shape('M172-128C70-170 10-50 40 30Q90 110 186 66Q208 0 182-80Z', '#ee7b36'),
    shape('M-215 70Q-90-60 0-30Q30 110-215 70Z', '#6b4f3f'),
    circle(118, -108, 14, '#201815') + circle(123, -113, 4, '#ffffff'),
  ]);
  return [
    backdrop([random.pick(['#a9cfd6', '#b9d3b4', '#bcc7e6']), '#f7f0df']),
    times(26, () =>
      circle(random.int(0, WIDTH), random.int(0, HEIGHT), random.int(20, 90), '#ffffff2e'),
    ),
    berries,
    line('M-20 785L1620 660', '#5b4036', 26),
    bird,
  ].join('');
};

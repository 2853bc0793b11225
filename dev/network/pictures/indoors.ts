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

const GLAZES = ['#2f6f73', '#d9774b', '#e9b44c', '#27405e', '#8fb3a0', '#b5483f'];
const WALLS = ['#f3e4cf', '#dfe8df', '#f4dcd2', '#dde5ee'];
const CREAM = '#fbf3e4';
const SHADOW = '#00000022';

const shelf = (wall: string) =>
  backdrop([wall, mix(wall, '#7a5a44', 0.2)]) +
  shape('M250 0H620L1120 820H750ZM670 0H1040L1540 820H1170Z', '#ffffff48') +
  rect(0, 820, WIDTH, 180, '#8a5f43') +
  rect(0, 820, WIDTH, 36, '#b58560');

const sprig = (x: number, y: number, tilt: number, size: number, color: string) => {
  const leaves = times(9, (n) => {
    const angle = n === 8 ? 0 : (n % 2) * 110 - 55;
    return placed(
      0,
      -70 - n * 29,
      [shape('M0 0Q-36-55 0-115Q36-55 0 0Z', color)],
      `rotate(${angle})`,
    );
  });
  return placed(x, y, [line('M0 0V-310', color, 5), leaves], `rotate(${tilt}) scale(${size})`);
};

export const coffee: Painter = (random) => {
  const table = random.pick(GLAZES);
  const beans = times(22, () =>
    placed(
      random.int(60, 1540),
      random.int(60, 940),
      [rect(-30, -21, 60, 42, '#4a2a1a', 21), line('M-24 2Q0-8 24 0', '#8a5a3a', 4)],
      `rotate(${random.int(0, 180)})`,
    ),
  );
  const tulip = times(4, (n) =>
    placed(
      0,
      70 - n * 62,
      [
        `<path d="M0 110C-220 70-190-110 0-40C190-110 220 70 0 110Z" fill="${CREAM}" stroke="#b9763c" stroke-width="14"/>`,
      ],
      `scale(${1 - n * 0.19})`,
    ),
  );
  const cup = placed(
    800,
    500,
    [
      circle(22, 28, 410, SHADOW),
      circle(0, 0, 410, '#f6efe4'),
      circle(16, 20, 300, SHADOW),
      rect(250, -42, 200, 84, '#ffffff', 42),
      circle(0, 0, 290, '#ffffff'),
      circle(0, 0, 256, '#8a4d24'),
      circle(0, 0, 238, '#b9763c'),
      tulip,
      line('M0-130V190', '#b9763c', 6),
    ],
    `rotate(${random.int(-30, 30)})`,
  );
  return backdrop([mix(table, '#ffffff', 0.15), table]) + beans + cup;
};

export const pots: Painter = (random) => {
  const vases = random
    .shuffle(GLAZES)
    .slice(0, 4)
    .map((glaze, n) => {
      const height = n % 2 ? random.int(230, 310) : random.int(390, 500);
      const [belly, neck] = [random.int(170, 215), random.int(34, 66)];
      const outline = `M-80 0C${-belly} ${-height * 0.35} ${-belly} ${-height * 0.7} ${-neck} ${-height * 0.86}
      L${-neck - 12} ${-height}H${neck + 12}L${neck} ${-height * 0.86}
      C${belly} ${-height * 0.7} ${belly} ${-height * 0.35} 80 0Z`;
      return placed(290 + n * 340, 836, [
        rect(-90, -10, 230, 20, SHADOW, 10),
        n === 1 ? sprig(0, 30 - height, 8, 1, '#5d7f5f') : '',
        blended(outline, [mix(glaze, CREAM, 0.55), glaze, glaze, mix(glaze, '#2b1b14', 0.35)]),
        times(40, () =>
          circle(random.int(-85, 85), -random.int(25, height * 0.72), 2.5, '#fbf3e466'),
        ),
      ]);
    });
  return shelf(random.pick(WALLS)) + vases.join('');
};

export const books: Painter = (random) => {
  let x = 200;
  const spines = [...random.shuffle(GLAZES), ...random.shuffle(GLAZES)].map((color) => {
    const [width, height] = [random.int(56, 92), random.int(400, 600)];
    x += width + 3;
    return placed(x - width, 832 - height, [
      rect(0, 0, width, height, color, 7),
      rect(width - 10, 0, 10, height, SHADOW),
      rect(0, 40, width, 7, CREAM),
      rect(0, height - 50, width, 7, CREAM),
      rect(width / 2 - 12, 100, 18, random.int(90, 220), '#fbf3e4bb', 5),
    ]);
  });
  const plant = times(3, (n) =>
    sprig(1340, 700, n * 26 - 26, 0.9, mix('#3f6b4f', '#86a873', n / 2)),
  );
  return (
    shelf(random.pick(WALLS)) +
    spines.join('') +
    plant +
    shape('M1250 670H1430L1405 834H1275Z', '#c96f4a')
  );
};

export const leaves: Painter = (random) =>
  backdrop([random.pick(WALLS), CREAM]) +
  circle(random.int(600, 1000), 400, 270, random.pick(['#eda36b', '#e9b44c', '#e58f7b'])) +
  times(3, (row) =>
    times(7, (n) =>
      sprig(
        n * 260 + random.int(-60, 90),
        HEIGHT + 60,
        random.int(-20, 20),
        1.7 - row * 0.4 + random.next() * 0.4,
        mix('#a3c4a0', '#17463c', row / 2),
      ),
    ),
  );

const MOTIFS = [
  'M-100-100H100A200 200 0 0 1-100 100Z',
  'M-100 0A100 100 0 0 1 100 0ZM-100 100A100 100 0 0 1 100 100Z',
  'M-100 100Q-100-100 100-100Q100 100-100 100Z',
  'M-70 0A70 70 0 0 1 70 0A70 70 0 0 1-70 0Z',
  'M-100-100L100 100H-100Z',
];

export const tiles: Painter = (random) =>
  times(40, (n) => {
    const [ground = CREAM, figure = CREAM] = random.shuffle([CREAM, random.pick(GLAZES)]);
    const parts = [rect(-100, -100, 200, 200, ground), shape(random.pick(MOTIFS), figure)];
    return placed(
      100 + (n % 8) * 200,
      100 + Math.floor(n / 8) * 200,
      parts,
      `rotate(${random.int(0, 3) * 90})`,
    );
  });

export const flameGraph: Painter = (random) => {
  function frames(x: number, width: number, depth: number): string {
    if (width < 26 || depth > 12) return '';
    const left = width * (random.chance(0.4) ? 0.92 : 0.3 + random.next() * 0.4);
    return (
      rect(x, 880 - depth * 62, width - 6, 55, mix('#f0563d', '#ffc857', random.next()), 9) +
      frames(x, left, depth + 1) +
      frames(x + left, (width - left) * 0.88, depth + 1)
    );
  }
  return backdrop(['#151a30', '#262b4a']) + frames(80, 1446, 0);
};

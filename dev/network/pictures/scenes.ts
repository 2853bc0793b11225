import { createRandom } from '../random';
import { books, coffee, flameGraph, leaves, pots, tiles } from './indoors';
import { dunes, mountains, night, paris, robin, sea } from './outdoors';
import { HEIGHT, svg, WIDTH } from './svg';

export const SCENES = {
  mountains: {
    paint: mountains,
    alt: 'Five ridges fade into haze under a low sun, with pines in front.',
  },
  dunes: { paint: dunes, alt: 'Smooth orange dunes under a pale sun.' },
  sea: {
    paint: sea,
    alt: 'A red and white lighthouse on a headland, with the sun low over the sea.',
  },
  paris: { paint: paris, alt: 'The Eiffel Tower above rooftops, with lamps lit in the windows.' },
  night: { paint: night, alt: 'A crescent moon and many stars over dark hills.' },
  robin: { paint: robin, alt: 'A robin on a branch hung with red berries.' },
  coffee: { paint: coffee, alt: 'A cup of coffee from above, with a tulip poured in the milk.' },
  pots: { paint: pots, alt: 'Four speckled vases on a sunlit shelf. One holds a green sprig.' },
  books: { paint: books, alt: 'A row of cloth-bound books beside a potted plant.' },
  leaves: { paint: leaves, alt: 'Leafy stems in three greens against a round sun.' },
  tiles: {
    paint: tiles,
    alt: 'Square tiles with arcs, leaves and circles in teal, rust and ochre.',
  },
  flameGraph: { paint: flameGraph, alt: 'A flame graph: stacks of orange bars on a dark ground.' },
};

export type Scene = keyof typeof SCENES;

interface Drawing {
  /** Without one, the seed chooses. */
  scene?: Scene;
  seed: string;
  width: number;
  height: number;
}

export function drawScene({ scene, seed, width, height }: Drawing) {
  const random = createRandom(seed);
  const { paint } = scene ? SCENES[scene] : random.pick(Object.values(SCENES));
  return svg(width, height, `0 0 ${WIDTH} ${HEIGHT}`, paint(random));
}

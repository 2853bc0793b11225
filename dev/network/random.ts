import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** The same seed always gives the same sequence. */
export function createRandom(seed: string | number) {
  let block = createHash('sha512').update(String(seed)).digest();
  let offset = 0;

  function next() {
    if (offset === block.length) {
      block = createHash('sha512').update(block).digest();
      offset = 0;
    }
    offset += 4;
    return block.readUInt32BE(offset - 4) / 2 ** 32;
  }

  /** Both ends are included. */
  const int = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));

  return {
    next,
    int,
    chance: (probability: number) => next() < probability,
    pick<T>(items: readonly T[]): T {
      const item = items[int(0, items.length - 1)];
      if (item === undefined) throw new Error('Cannot pick from an empty list');
      return item;
    },
    shuffle: <T>(items: readonly T[]) =>
      items
        .map((item) => ({ item, order: next() }))
        .sort((a, b) => a.order - b.order)
        .map(({ item }) => item),
  };
}

import { simulate } from './simulation';

test.each(Array.from({ length: 24 }, (_, index) => index + 1))(
  'seed %i loses no note, duplicates nothing and converges',
  async (seed) => {
    const result = await simulate(seed);
    expect(result).toMatchObject({ lost: [], duplicated: [], diverged: [] });
    // Only a restore that a device learns of a month late can bring back a deleted note.
    if (result.restores === 0) expect(result.returnedNotes).toEqual([]);
    expect(result.written).toBeGreaterThan(10);
  },
);

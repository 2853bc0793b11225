import { simulate } from './simulation';

test.each(Array.from({ length: 24 }, (_, index) => index + 1))(
  'seed %i loses no note, duplicates nothing and converges',
  async (seed) => {
    const result = await simulate(seed);
    expect(result).toMatchObject({ lost: [], duplicated: [], diverged: [], returnedNotes: [] });
    expect(result.written).toBeGreaterThan(10);
  },
);

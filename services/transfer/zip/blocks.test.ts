import fc from 'fast-check';
import { incoming } from '@/test/support/transfer';
import { readInBlocks } from './blocks';

const content = Buffer.from(Uint32Array.from({ length: 750_000 }, (_, at) => at).buffer);

test('any reads, even past the end, give what the file would', () => {
  const place = fc
    .tuple(fc.nat(12), fc.nat(4))
    .map(([n, near]) => Math.abs(n * 2 ** 18 - 2 + near));
  const range = fc.tuple(fc.oneof(place, fc.nat(content.length)), fc.oneof(place, fc.nat(300_000)));
  return fc.assert(
    fc.asyncProperty(fc.array(range, { maxLength: 20 }), async (ranges) => {
      const read = readInBlocks(incoming(content));
      const pieces = await Promise.all(ranges.map((each) => read(...each)));
      return ranges.every(([at, length], n) => content.subarray(at, at + length).equals(pieces[n]));
    }),
    { seed: 1, examples: [[[[content.length - 1, 9]]], [[[content.length + 1, 9]]]] },
  );
});

test('a thousand small pieces in a row take four reads', async () => {
  const file = incoming(content);
  const real = jest.spyOn(file, 'read');
  const read = readInBlocks(file);
  for (let n = 0; n < 1000; n += 1) await read(n * 1000, 1000);
  expect(real).toHaveBeenCalledTimes(4);
});

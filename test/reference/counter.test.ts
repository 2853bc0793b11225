import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import { charactersLeft, POST_LIMIT } from '@/lib/compose/counter';

const file = join(process.env.REFERENCE_DATA, 'twitter-text/validate.yml');
const { tests } = parse(readFileSync(file, 'utf8'));
const cases = [
  ...tests.WeightedTweetsWithDiscountedEmojiCounterTest,
  ...tests.UnicodeDirectionalMarkerCounterTest,
];

test('there are 24 official cases for the counter', () => {
  expect(cases).toHaveLength(24);
});

test.each(cases)('$description', ({ text, expected }) => {
  expect(POST_LIMIT - charactersLeft(text)).toBe(expected.weightedLength);
});

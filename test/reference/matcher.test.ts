import { readFileSync } from 'node:fs';
import { createMatcher } from '@/lib/words/matcher';
import { addTerms } from '@/lib/words/terms';
import { makePost } from '../support/posts';

const cases = JSON.parse(readFileSync(`${process.env.REFERENCE_DATA}/matcher-cases.json`, 'utf8'));

test.each(cases)('$term in $text: $matches', ({ term, text, matches }) => {
  const { terms } = addTerms([], term);
  expect(terms).toHaveLength(1);
  expect(createMatcher([{ terms }])(makePost({ text })).length > 0).toBe(matches);
});

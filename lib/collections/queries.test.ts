import { queriesFor } from './queries';

const queries = (terms, more = {}) =>
  queriesFor({ terms, excludedTerms: [], matchMode: 'any', ...more }, 512);
const longTerms = (letter) => Array.from({ length: 20 }, (_, n) => `${n}`.padEnd(80, letter));

test('any and all become OR and AND, with exclusions outside the brackets', () => {
  expect(queries(['#kiln', 'wood fired'])).toEqual(['#kiln OR "wood fired"']);
  expect(queries(['a', 'b'], { matchMode: 'all' })).toEqual(['"a" "b"']);
  expect(queries(['a', 'b'], { excludedTerms: ['#ad', 'c'] })).toEqual(['("a" OR "b") -#ad -"c"']);
});

test('no term acts as an operator', () =>
  expect(queries(['or', 'from:mira', '-x', 'a" OR is:reply "b', 'c\\', '#a OR b'])).toEqual([
    '"or" OR "from:mira" OR "-x" OR "a  OR is:reply  b" OR "c" OR "#a OR b"',
  ]));

test('the longest rule is split within the limit, and loses no term', () => {
  const terms = longTerms('x');
  const split = queries(terms, { excludedTerms: longTerms('y') });
  expect(Math.max(...split.map((query) => query.length))).toBeLessThanOrEqual(512);
  expect(split.join().match(/\d+x+/g)).toEqual(terms);
  // A run's 100 posts are shared out, and the network's smallest page is 10.
  expect(split.length).toBeLessThanOrEqual(10);
});

test('a long rule in all mode asks for as many terms as fit', () =>
  expect(
    queries(longTerms('x'), { matchMode: 'all' }).map((query) => query.split(' ').length),
  ).toEqual([6]));

import { readSearch } from './query';

test.each([
  ['salt and pepper', '"salt" "and" "pepper"'],
  ['  ＃kiln, @mira $abc ', '#kiln @mira $abc'],
  ['“wood firing” -gas', '"wood firing" -"gas"'],
  ['"never closed', '"never closed"'],
  ['(tea OR coffee) paris', '("tea" OR "coffee") "paris"'],
  ['OR tea OR', '"tea"'],
  ['tea OR -coffee', '"tea" -"coffee"'],
  ['From:@Mira has:images', 'from:mira has:images'],
  ['note:this 12:30', '"note:this" "12:30"'],
  ['🦀', '"🦀"'],
  ['tea\\', '"tea"'],
  ['-tea has:links', null],
  ['"" ( * #', null],
])('%j is asked as %j', (text, query) => expect(readSearch(text).query).toBe(query));

test('the terms are what a result holds', () => {
  const { terms } = readSearch('#kiln "wood firing" -gas from:mira');
  expect(terms).toEqual(['#kiln', 'wood firing']);
});

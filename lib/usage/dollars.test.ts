import { readBudget } from './dollars';

test.each([
  ['3', 3],
  [' $1.50 ', 1.5],
  ['2,5', 2.5],
  ['.75 USD', 0.75],
  ['３', 3],
  ['0', 0],
  ['1,000', 1000],
  ['1,000.01', 'tooLarge'],
  ['0,005', 'notAmount'],
  ['-1', 'notAmount'],
  ['1e3', 'notAmount'],
  ['€3', 'notAmount'],
  ['$', 'notAmount'],
])('%j reads as %j', (typed, amount) => expect(readBudget(typed)).toBe(amount));

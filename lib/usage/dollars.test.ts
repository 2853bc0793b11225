import { formatDollars, readBudget } from './dollars';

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

test.each(['ar-MA', 'he'])('an amount in %s does not set the direction of its sentence', (tag) => {
  const { NumberFormat } = Intl;
  const device = jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation((_, options) => new NumberFormat(tag, options));
  const amount = formatDollars(3);
  device.mockRestore();
  expect(amount).toMatch(/^3[.,]00\s(US)?\$$/);
});

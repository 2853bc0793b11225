import { anniversariesOf } from './calendar';

const recalls = (today, then) =>
  anniversariesOf(new Date(today).getTime()).some(
    ([from, until]) => from <= new Date(then) && new Date(then) < until,
  );

test.each([
  ['2027-01-07T00:00', '2026-01-07T00:00', true],
  ['2027-01-07T00:00', '2012-01-07T23:59', true],
  ['2027-01-07T00:00', '2026-01-08T00:00', false],
  ['2027-01-07T00:00', '2027-01-07T09:00', false],
  ['2027-12-31T00:00', '2026-12-31T20:00', true],
  ['2027-02-28T00:00', '2024-02-29T12:00', true],
  ['2028-02-29T00:00', '2024-02-29T12:00', true],
  ['2028-02-29T00:00', '2027-03-01T12:00', false],
])('on %s, an entry of %s comes back: %s', (today, then, expected) => {
  expect(recalls(today, then)).toBe(expected);
});

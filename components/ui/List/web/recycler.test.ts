import { createRecycler } from './recycler';

const rows = (keys) => [...keys].map((key) => ({ key }));

test('a row keeps its slot while others come and go, so a swipe stays on its post', () => {
  const { seat } = createRecycler();
  seat(rows('abc'));
  expect(seat(rows('bcd'))).toEqual(rows('dbc'));
  expect(seat(rows('xybc'))).toEqual(rows('xbcy'));
  expect(seat(rows('c'))).toEqual([undefined, undefined, { key: 'c' }, undefined]);
});

test('the drawn rows cover the view, and their number does not fall as it moves', () => {
  const { range } = createRecycler();
  const at = (startIndex, endIndex, count = 20) =>
    range({ startIndex, endIndex, count, overscan: 1 });
  expect(at(0, 2)).toEqual([0, 1, 2, 3]);
  expect(at(2, 4)).toEqual([1, 2, 3, 4, 5]);
  expect(at(4, 5)).toEqual([2, 3, 4, 5, 6]);
  expect(at(19, 19)).toEqual([15, 16, 17, 18, 19]);
  expect(at(0, 0)).toEqual([0, 1, 2, 3, 4]);
  expect(at(0, 1, 2)).toEqual([0, 1]);
});

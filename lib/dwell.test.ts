import { createDwell } from './dwell';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a row is reported once it has stayed, and its time starts again if it leaves', () => {
  const watcher = { ms: 1000, onChange: jest.fn() };
  const dwell = createDwell();
  dwell.see(['a', 'b'], watcher);
  jest.advanceTimersByTime(600);
  dwell.see(['b'], watcher);
  dwell.see(['a', 'b'], watcher);
  jest.advanceTimersByTime(400);
  expect(watcher.onChange.mock.calls).toEqual([[['b']]]);

  jest.advanceTimersByTime(600);
  dwell.see(['a', 'c'], watcher);
  dwell.stop();
  jest.advanceTimersByTime(5000);
  expect(watcher.onChange.mock.calls.flat()).toEqual([['b'], ['b', 'a'], ['a']]);
});

import { MINUTE } from '@/lib/time';
import { openTestAccount } from '@/test/support/account';
import { matchBetweenRefreshes, refreshAll } from './refresh';
import { refreshOnRequest, startRefreshing } from './worker';

jest.mock('./refresh', () => ({
  refreshAll: jest.fn(async () => {}),
  matchBetweenRefreshes: jest.fn(async () => {}),
}));

const runs = () =>
  refreshAll.mock.calls.map(([, { automatic }]) => (automatic ? 'timed' : 'asked'));
const flick = (state) => [false, true].forEach(state.set);

let context;
beforeEach(async () => {
  context = await openTestAccount();
  jest.clearAllMocks();
  jest.useFakeTimers();
  startRefreshing(context);
});
afterEach(async () => {
  await context.close();
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
});

test('it refreshes on opening, and then every five minutes within the budget', () => {
  jest.advanceTimersByTime(11 * MINUTE);
  expect(runs()).toEqual(['asked', 'timed', 'timed']);
});

test.each([
  ['the app is hidden', () => context.foreground.set(false)],
  ['the device is offline', () => context.online.set(false)],
  ['the switch is off', () => context.preferences.set({ backgroundRefresh: false })],
])('the timer rests while %s', (_, change) => {
  change();
  jest.advanceTimersByTime(11 * MINUTE);
  expect(runs()).toEqual(['asked']);
});

test('a glance away is not worth a refresh, but an absence or a reconnection is', () => {
  flick(context.foreground);
  expect(runs()).toHaveLength(1);
  jest.advanceTimersByTime(MINUTE);
  flick(context.foreground);
  flick(context.online);
  expect(runs()).toEqual(['asked', 'asked', 'asked']);
});

test('home posts that arrive between refreshes are matched', async () => {
  for (const feed of ['mentions', 'home'])
    await context.db.write(async (tx) => tx.announce('timeline', [feed]));
  expect(matchBetweenRefreshes).toHaveBeenCalledTimes(1);
});

test('opening does not repeat a refresh that the first screen has just asked for', async () => {
  const opened = await openTestAccount();
  jest.clearAllMocks();
  void refreshOnRequest(opened);
  startRefreshing(opened);
  expect(runs()).toEqual(['asked']);
  await opened.close();
});

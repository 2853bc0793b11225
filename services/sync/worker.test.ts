import { FailureError } from '@/lib/failure';
import { openTestAccount } from '@/test/support/account';
import { makePost } from '@/test/support/posts';
import { archivePost } from '../diary/archive';
import { syncNow } from './sync';
import { startSyncing } from './worker';

jest.mock('./sync');

let context;

/** Lets time pass, and says how many cycles began in it. */
async function cyclesIn(seconds) {
  syncNow.mockClear();
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  return syncNow.mock.calls.length;
}

const archive = (holdMs = 0) => archivePost(context, { post: makePost(), holdMs });

beforeEach(async () => {
  jest.useFakeTimers();
  syncNow.mockReset();
  context = await openTestAccount();
  startSyncing(context);
  expect(await cyclesIn(1)).toBe(1);
});
afterEach(() => jest.useRealTimers());

test('a burst of changes shares one cycle, a second later', async () => {
  for (let n = 0; n < 3; n += 1) await archive();
  expect([await cyclesIn(1), await cyclesIn(10)]).toEqual([1, 0]);
});

test('a change made during a cycle gets another', async () => {
  syncNow.mockImplementationOnce(() => archive());
  await archive();
  expect(await cyclesIn(3)).toBe(2);
});

test('an archive is synced as soon as its Undo has passed', async () => {
  await archive(7000);
  expect([await cyclesIn(6), await cyclesIn(1), await cyclesIn(10)]).toEqual([1, 1, 0]);
});

test('it checks every 20 seconds while showing, once on leaving, and at once on returning', async () => {
  expect(await cyclesIn(60)).toBe(3);
  expect(syncNow).toHaveBeenLastCalledWith(context, { routine: true });
  context.foreground.set(false);
  expect(await cyclesIn(600)).toBe(1);
  context.foreground.set(true);
  expect(await cyclesIn(0)).toBe(1);
});

test('leaving syncs even though no timer fires again, as on Android', async () => {
  const synced = new Promise((resolve) =>
    syncNow.mockImplementationOnce((_, options) => resolve(options)),
  );
  context.foreground.set(false);
  expect(await synced).toEqual({ routine: false });
});

test('failures back off to five minutes, whatever changes, until the device reconnects', async () => {
  syncNow.mockRejectedValue(new FailureError({ kind: 'unreachable' }));
  expect(await cyclesIn(1200)).toBeLessThanOrEqual(14);
  let cycles = 0;
  for (let n = 0; n < 30; n += 1) cycles += await archive().then(() => cyclesIn(10));
  expect([1, 2]).toContain(cycles);
  context.online.set(false);
  context.online.set(true);
  expect(await cyclesIn(0)).toBe(1);
});

test('it waits out a 429', async () => {
  syncNow.mockRejectedValueOnce(
    new FailureError({ kind: 'syncPaused', until: Date.now() + 90_000 }),
  );
  expect([await cyclesIn(89), await cyclesIn(1)]).toEqual([1, 1]);
});

test('it stops when the account closes', async () => {
  await archive();
  await context.close();
  expect(await cyclesIn(600)).toBe(0);
});

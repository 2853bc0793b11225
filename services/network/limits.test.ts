import { chargesSince } from '@/db/usage/charges';
import { storedLimits } from '@/db/usage/limits';
import { MINUTE } from '@/lib/time';
import { describeFailure } from '@/locales/failures';
import { fillDisk } from '@/test/support/connection';
import { accountOnNetwork, failureFrom } from '@/test/support/onNetwork';
import { currentLimits } from './ledger';
import { publishPost } from './publish';
import { searchRecent } from './search';
import { fetchHome } from './timelines';

const x = accountOnNetwork();
const inMinutes = (minutes) => String((x.time + minutes * MINUTE) / 1000);

test('Acceptance 11: a 429 stops every call until its reset, across a relaunch', async () => {
  const until = x.time + 10 * MINUTE;
  const paused = { kind: 'rateLimited', until };
  x.network.fail('search', { status: 429, resetAt: until, times: 1 });
  expect(await failureFrom(searchRecent(x.account, '#kiln'))).toEqual(paused);

  const relaunched = await x.open(undefined, { connection: x.account.connection });
  x.time = until - 1;
  expect(await failureFrom(fetchHome(relaunched))).toEqual(paused);
  expect(await failureFrom(publishPost(relaunched, { text: 'Hi' }))).toEqual(paused);
  expect(x.network.calls()).toHaveLength(1);

  x.time = until;
  expect(await failureFrom(fetchHome(relaunched))).toBeNull();
});

test.each([
  ['a reset that this clock has passed', () => ({ 'x-rate-limit-reset': inMinutes(-5) }), 1],
  ['a reset years away', () => ({ 'x-rate-limit-reset': inMinutes(1e7) }), 24 * 60],
  ['no reset', () => ({ 'x-rate-limit-reset': '' }), 15],
  ['only a wait', () => ({ 'x-rate-limit-reset': '', 'retry-after': '120' }), 2],
  [
    'a used-up day',
    () => ({ 'x-user-limit-24hour-remaining': '0', 'x-user-limit-24hour-reset': inMinutes(300) }),
    300,
  ],
])('a 429 with %s still pauses sensibly', async (_, headers, minutes) => {
  x.network.fail('home', { status: 429, headers: headers() });
  expect((await failureFrom(fetchHome(x.account))).until).toBe(x.time + minutes * MINUTE);
});

test('an endpoint with nothing remaining is held alone, so no 429 ever comes', async () => {
  const headers = { 'x-rate-limit-remaining': '0', 'x-rate-limit-reset': inMinutes(4) };
  x.network.fail('search', { headers, after: true, times: 1 });
  await searchRecent(x.account, '#kiln');
  const held = { kind: 'endpointLimited', until: x.time + 4 * MINUTE };
  expect(await failureFrom(fetchHome(x.account))).toBeNull();
  expect(await failureFrom(searchRecent(x.account, '#kiln'))).toEqual(held);
  expect(x.network.calls('search')).toHaveLength(1);
  x.time = held.until;
  expect(await failureFrom(searchRecent(x.account, '#kiln'))).toBeNull();
});

test.each([
  ['noCredit', /credit has run out/],
  ['spendCap', /spending limit/],
  ['usageCap', /used all that X allows/],
])('%s has its own words, and is remembered until a call succeeds', async (problem, words) => {
  const blockage = async () => (await x.account.db.read(storedLimits.read)).blockage;
  x.network.fail('home', { problem, times: 1 });
  const failure = await failureFrom(fetchHome(x.account));
  expect(describeFailure(failure)).toMatch(words);
  expect(await blockage()).toEqual(failure);
  x.time += 16 * MINUTE;
  await fetchHome(x.account);
  expect(await blockage()).toBeNull();
});

test('a post that went out is a success even when its cost cannot be written', async () => {
  await x.account.connection.exec('PRAGMA query_only = ON');
  const { id } = await publishPost(x.account, { text: 'Hi' });
  expect(x.network.postsBy()).toMatchObject([{ id }]);
});

test('on a full disk a pause still holds and shows, and costs are saved once there is room', async () => {
  const until = x.time + 10 * MINUTE;
  const heard = jest.fn();
  x.account.db.subscribe(heard);
  const makeRoom = fillDisk(x.account.connection);
  await publishPost(x.account, { text: 'Hi' });
  x.network.fail('home', { status: 429, resetAt: until, times: 1 });
  for (let call = 0; call < 2; call++)
    expect(await failureFrom(fetchHome(x.account))).toEqual({ kind: 'rateLimited', until });
  expect(x.network.calls('home')).toHaveLength(1);
  expect(heard).toHaveBeenLastCalledWith([storedLimits.tag]);
  expect(await currentLimits(x.account)).toMatchObject({ pausedUntil: until });

  makeRoom();
  x.time = until;
  await Promise.all([fetchHome(x.account), fetchHome(x.account)]);
  const charges = await x.account.db.read((reader) => chargesSince(reader, 0));
  expect(charges.filter(({ item }) => item === 'post')).toMatchObject([{ count: 1 }]);
});

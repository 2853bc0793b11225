import { DAY } from '@/lib/time';
import { SYNC_LIMITS } from '@/protocol/sync';
import { syncWorldForEachTest } from '@/test/support/sync';
import { download, envelope, pullAll, pullRaw, pushRaw, upload } from '@/test/support/syncCalls';
import { ACCOUNT_LIMITS } from './account';

const test = syncWorldForEachTest();

const idsOf = ({ records }) => records.map(({ id }) => id);

test('every route needs a session', async ({ world }) => {
  const routes = ['GET /sync/pull', 'POST /sync/push', 'PUT /media/a', 'GET /media/a'];
  for (const [method, path] of routes.map((route) => route.split(' ')))
    expect((await fetch(world.server.url + path, { method })).status).toBe(401);
});

test("one account can neither read nor write another's records or images", async ({
  world,
  phone,
}) => {
  const { session: theirs } = await world.addDevice('other', { userId: '2' });
  await upload(phone.session, 'photo', 'Our pixels');
  await pushRaw(phone.session, [envelope('note', { body: 'Ours', mediaKeys: ['photo'] })]);
  const { cursor } = await pullRaw(phone.session);

  for (const since of ['', cursor])
    expect(await pullRaw(theirs, since)).toMatchObject({ records: [], receipt: null });
  expect(await download(theirs, 'photo')).toBe(404);
  expect(await download(theirs, '..%2Faccount-1%2Fphoto')).toBe(400);

  await upload(theirs, 'photo', 'Their pixels');
  await pushRaw(theirs, [envelope('note', { updatedAt: 9, deleted: true })]);
  await world.pass(31 * DAY);
  expect(await download(theirs, 'photo')).toBe(404);
  expect(await pullRaw(phone.session)).toMatchObject({
    records: [{ body: 'Ours' }],
    purgedThrough: 0,
  });
  expect(await download(phone.session, 'photo')).toBe('Our pixels');
});

test('a record gives way only to a version that is not older', async ({ phone: { session } }) => {
  const versions = [
    [5, 'b', 'first'],
    [4, 'z', 'first'],
    [5, 'a', 'first'],
    [5, 'c', 'c'],
    [6, 'a', 'a'],
  ];
  for (const [index, [updatedAt, device, winner]] of versions.entries()) {
    await pushRaw(session, [envelope('x', { updatedAt, device, body: index ? device : 'first' })]);
    expect((await pullRaw(session)).records).toMatchObject([{ body: winner }]);
  }
});

test('a body is stored without being read', async ({ phone: { session } }) => {
  const record = envelope("'; --", { body: '\0 not JSON \ud800 {' });
  await pushRaw(session, [record]);
  expect((await pullRaw(session)).records).toEqual([{ ...record, seq: 1 }]);
});

test('bad records are refused one by one, and every later reply repeats the receipt', async ({
  phone: { session },
}) => {
  const { receipt } = await pushRaw(session, [
    envelope('huge', { body: 'x'.repeat(SYNC_LIMITS.recordLength + 1) }),
    envelope('undated', { updatedAt: 'today' }),
    envelope('nul\0'),
    envelope('good', { mediaKeys: ['absent', 'absent'] }),
    envelope('good'),
  ]);
  expect(receipt).toMatchObject({
    firstSeq: 1,
    missingImages: ['absent'],
    refused: [
      { id: 'huge', reason: 'tooLarge' },
      { id: 'undated', reason: 'invalid' },
      { id: 'nul\0', reason: 'invalid' },
    ],
  });
  expect(await pullRaw(session)).toMatchObject({ records: [{ id: 'good', seq: 4 }], receipt });
});

test('a request past a limit is refused whole', async ({ phone: { session } }) => {
  const many = Array.from({ length: SYNC_LIMITS.recordsPerPush + 1 }, (_, n) => envelope(`${n}`));
  expect(await pushRaw(session, many)).toEqual({
    status: 400,
    error: 'badRequest',
    fields: ['records'],
  });
  expect(await pullRaw(session, 'yesterday')).toEqual({ status: 400, error: 'badCursor' });
  expect(await pushRaw(session, [])).toMatchObject({ status: 200 });
  expect(idsOf(await pullRaw(session))).toEqual([]);
});

test('a full account takes deletes, and has room again once they are purged', async ({
  world,
  phone: { session },
}) => {
  await pushRaw(session, [envelope('old', { body: 'x'.repeat(1000) })]);
  const full = { record_bytes: ACCOUNT_LIMITS.recordBytes };
  await world.server.backend.store.updateTable('sync_accounts').set(full).execute();
  const tombstone = envelope('old', { updatedAt: 2, deleted: true, body: 'x'.repeat(1100) });
  const { receipt } = await pushRaw(session, [envelope('new'), tombstone]);
  expect(receipt.refused).toEqual([{ id: 'new', reason: 'accountFull' }]);
  await world.pass(30 * DAY);
  await pushRaw(session, [envelope('new')]);
  expect(idsOf(await pullRaw(session))).toEqual(['new']);
});

test('pages are compressed, and bounded in bytes', async ({ phone: { session } }) => {
  const large = Array.from({ length: 12 }, (_, n) =>
    envelope(`${n}`, { body: 'x'.repeat(250_000) }),
  );
  await pushRaw(session, large);
  const reply = await session.callBackend('/sync/pull');
  expect(reply.headers.get('content-encoding')).toBe('gzip');
  expect((await reply.json()).records).toHaveLength(8);
  expect(idsOf(await pullAll(session))).toEqual(idsOf({ records: large }));
});

test("a push moves the cursor past the device's own records, but never past another's", async ({
  phone: { session },
}) => {
  const first = await pushRaw(session, [envelope('a')], { since: (await pullRaw(session)).cursor });
  expect(idsOf(await pullRaw(session, first.cursor))).toEqual([]);
  await pushRaw(session, [envelope('theirs')], { device: 'other' });
  const second = await pushRaw(session, [envelope('b')], { since: first.cursor });
  expect(idsOf(await pullRaw(session, second.cursor))).toEqual(['theirs', 'b']);
});

test('restarts keep a cursor good; a restore asks for a pull before any push', async ({
  world,
  phone: { session },
}) => {
  await pushRaw(session, [envelope('a')]);
  const backup = await world.backUp();
  await pushRaw(session, [envelope('b')]);
  const { cursor } = await pullRaw(session);
  for (const id of ['c', 'd']) {
    await world.restart();
    await pushRaw(session, [envelope(id)]);
  }
  expect(await pullRaw(session, cursor)).toMatchObject({
    reset: null,
    records: [{ id: 'c' }, { id: 'd' }],
  });

  await world.restore(backup);
  expect(await pushRaw(session, [], { since: cursor })).toEqual({
    status: 409,
    error: 'pullFirst',
  });
  expect(await pullRaw(session, cursor)).toMatchObject({
    reset: { lostAfter: 1 },
    records: [{ id: 'a' }],
  });
});

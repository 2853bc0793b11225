import { putEntries } from '@/db/diary/write';
import { readOtherDevicePlace } from '@/db/sync/places';
import { readSyncStatus } from '@/db/sync/status';
import { readingPlace } from '@/db/timeline/place';
import { DAY, HOUR } from '@/lib/time';
import { ACCOUNT_LIMITS } from '@/server/sync/account';
import { deleteEntry } from '@/services/diary/archive';
import { newEntry } from '@/services/diary/newEntry';
import { syncNow } from '@/services/sync/sync';
import { makePost } from '../support/posts';
import { diaryOf, keep, rowsOf, sync, syncWorldForEachTest } from '../support/sync';

const test = syncWorldForEachTest();

const statusOf = (device) => device.db.read(readSyncStatus);

describe('pulling', () => {
  test('Case (Sync): A writes offline at 09:00, B pulls at 10:00, A pushes at 11:00, and B gets it', async ({
    world,
    phone,
    tablet,
  }) => {
    await keep(phone, 'Early');
    await world.pass(HOUR);
    await keep(tablet, 'Later');
    await sync(tablet);
    await world.pass(HOUR);
    await sync(phone, tablet);
    expect(await diaryOf(tablet)).toEqual({ Early: [], Later: [] });
  });

  test('an idle cycle is one request', async ({ world, phone }) => {
    await keep(phone, 'Kiln', 'A note');
    await sync(phone, phone);
    expect(world.server.calls).toEqual(['pull', 'push', 'pull']);
  });

  test('cycles asked for together take turns', async ({ world, phone }) => {
    await keep(phone, 'Kiln');
    await Promise.all([sync(phone), sync(phone)]);
    expect(world.server.calls).toEqual(['pull', 'push', 'pull']);
  });

  test('a first sync shows progress, leaves the diary usable, and resumes where it stopped', async ({
    world,
    phone,
    tablet,
  }) => {
    const entries = Array.from({ length: 1250 }, () => newEntry(phone, makePost(), 'kept'));
    await phone.db.write((tx) => putEntries(tx, entries));
    await sync(phone);

    world.server.fail('pull', { drop: true, skip: 1, times: 1 });
    await expect(sync(tablet)).rejects.toThrow('unreachable');
    await keep(tablet, 'Meanwhile');
    expect(await rowsOf(tablet, 'entry')).toHaveLength(1001);
    expect(await statusOf(tablet)).toMatchObject({ progress: 0.8, waiting: 1, succeededAt: null });

    world.server.calls.length = 0;
    await sync(tablet);
    expect(world.server.calls).toEqual(['pull', 'push']);
    expect(await rowsOf(tablet, 'entry')).toHaveLength(1251);
    expect(await statusOf(tablet)).toEqual({
      progress: null,
      waiting: 0,
      failure: null,
      succeededAt: world.now(),
    });
  });

  test('a page that fails to commit does not move the cursor', async ({ phone, tablet }) => {
    await keep(phone, 'Kiln', 'A note');
    await sync(phone);
    await tablet.connection.exec(
      `create trigger full before insert on annotations begin select raise(abort, 'disk is full'); end`,
    );
    await expect(sync(tablet)).rejects.toThrow();
    expect(await diaryOf(tablet)).toEqual({});
    expect(await statusOf(tablet)).toMatchObject({ failure: { kind: 'diskFull' } });
    await tablet.connection.exec('drop trigger full');
    await sync(tablet);
    expect(await diaryOf(tablet)).toEqual({ Kiln: ['A note'] });
  });
});

describe('acknowledgement', () => {
  test('a push whose reply was lost is not sent again, even after its note is deleted and purged', async ({
    world,
    phone,
    tablet,
  }) => {
    const post = await keep(phone, 'Kiln', 'A note');
    world.server.fail('push', { drop: true, after: true, times: 1 });
    await expect(sync(phone)).rejects.toThrow('unreachable');
    await sync(tablet);
    await deleteEntry(tablet, post.id);
    await sync(tablet);
    await world.pass(40 * DAY);
    await sync(phone, tablet);
    expect([await diaryOf(phone), await diaryOf(tablet)]).toEqual([{}, {}]);
  });

  test('a record changed during its push is pushed again', async ({ world, phone, tablet }) => {
    const post = await keep(phone, 'Kiln');
    world.server.fail('push', { meanwhile: () => deleteEntry(phone, post.id), times: 1 });
    await sync(phone, tablet);
    expect(await rowsOf(tablet, 'entry')).toMatchObject([{ deleted: true }]);
  });

  test('a record that is too large is reported by itself and blocks nothing', async ({
    phone,
    tablet,
  }) => {
    await keep(phone, 'x'.repeat(300_000));
    await keep(phone, 'Kiln');
    await sync(phone, tablet);
    expect(await diaryOf(tablet)).toEqual({ Kiln: [] });
    expect(await statusOf(phone)).toMatchObject({
      waiting: 1,
      failure: { kind: 'syncTooLarge', count: 1 },
    });
  });

  test('what a full account refuses waits, costs a timed check nothing, and goes once there is room', async ({
    world,
    phone,
  }) => {
    const fill = (bytes) =>
      world.server.backend.store
        .updateTable('sync_accounts')
        .set({ record_bytes: bytes })
        .execute();
    await keep(phone, 'First');
    await sync(phone);
    await fill(ACCOUNT_LIMITS.recordBytes);
    await keep(phone, 'Second', 'A note');
    await sync(phone);
    world.server.calls.length = 0;
    await syncNow(phone, { routine: true });
    expect(world.server.calls).toEqual(['pull']);
    expect(await statusOf(phone)).toMatchObject({
      waiting: 2,
      failure: { kind: 'syncAccountFull', count: 2 },
    });

    await fill(0);
    await sync(phone);
    expect(await statusOf(phone)).toMatchObject({ waiting: 0, failure: null });
  });
});

describe('failures', () => {
  const faults = [
    [{ status: 503 }, { kind: 'syncServerError', status: 503 }],
    [{ status: 200, body: '<h1>Hotel sign-in</h1>' }, { kind: 'syncBadReply' }],
    [{ drop: true }, { kind: 'unreachable' }],
    [{ status: 409 }, { kind: 'syncServerError', status: 409 }],
  ];
  for (const [fault, failure] of faults)
    test(`${fault.status ?? 'no reply'} is shown as ${failure.kind}, and the change goes later`, async ({
      world,
      phone,
    }) => {
      await keep(phone, 'Kiln');
      world.server.fail('push', { ...fault, times: 1 });
      await expect(sync(phone)).rejects.toThrow(failure.kind);
      expect(await statusOf(phone)).toMatchObject({ waiting: 1, failure });
      await sync(phone);
      expect(await statusOf(phone)).toMatchObject({ waiting: 0, failure: null });
    });

  test('a 429 stops calls until its time', async ({ world, phone }) => {
    world.server.fail('pull', { status: 429, headers: { 'retry-after': '30' }, times: 1 });
    await expect(sync(phone)).rejects.toMatchObject({ failure: { until: world.now() + 30_000 } });
    await expect(sync(phone)).rejects.toThrow('syncPaused');
    await world.pass(30_000);
    await sync(phone);
    expect(world.server.calls).toEqual(['pull', 'pull']);
  });

  test('running out of time is not shown as a failure', async ({ world, phone }) => {
    const budget = new AbortController();
    world.server.fail('pull', { meanwhile: () => budget.abort() });
    await expect(syncNow(phone, { signal: budget.signal })).rejects.toThrow('cancelled');
    expect(await statusOf(phone)).toMatchObject({ failure: null });
  });
});

test('the reading position reaches the other device, at most every two minutes while reading', async ({
  world,
  phone,
  tablet,
}) => {
  async function readOn(id, ms) {
    await world.pass(ms);
    await phone.db.write((tx) =>
      readingPlace('home').write(tx, { id, offset: ms, at: phone.now() }),
    );
    await syncNow(phone, { routine: true });
    await sync(tablet);
    return tablet.db.read((reader) => readOtherDevicePlace(reader, 'tablet'));
  }
  const first = await readOn('120', 0);
  expect(first).toEqual({ id: '120', at: world.now() });
  expect(await readOn('121', 20_000)).toEqual(first);
  expect(await readOn('120', HOUR)).toEqual(first);
  expect(await readOn('122', 1)).toEqual({ id: '122', at: world.now() });
  expect(await phone.db.read((reader) => readOtherDevicePlace(reader, 'phone'))).toBeNull();
});

test('no statement of an ordinary cycle scans a table that grows', async ({
  world,
  phone,
  tablet,
}) => {
  await deleteEntry(phone, (await keep(phone, 'Old')).id);
  await sync(phone);
  await world.pass(31 * DAY);
  await keep(tablet, 'Theirs', 'A note');
  await keep(phone, 'Ours', 'A note');
  await sync(tablet);

  const query = jest.spyOn(phone.connection, 'query');
  await sync(phone);
  const scans = query.mock.calls.flatMap(([sql, params]) =>
    phone.connection.raw
      .prepare(`explain query plan ${sql}`)
      .all(params)
      .filter(({ detail }) => /^SCAN|\(deleted=\?\)$/.test(detail))
      .filter(
        ({ detail }) => !/VIRTUAL TABLE|SCAN given|CONSTANT ROW|_unsent|_tombstones/.test(detail),
      )
      .map(({ detail }) => `${detail} in ${sql}`),
  );
  expect(scans.filter((scan) => !/"deleted" = 1|select 1 from "\w+" limit 1$/.test(scan))).toEqual(
    [],
  );
});

import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, Migrator, sql } from 'kysely';
import { listCollections } from '@/db/collections/read';
import { diaryCount } from '@/db/diary/count';
import { readDiscussion } from '@/db/discussion/discussion';
import { readMarks } from '@/db/marks';
import { listConversations } from '@/db/messages/read';
import { listSubmitted } from '@/db/outbox/read';
import { readProfile } from '@/db/profiles/read';
import { WRITES } from '@/db/sync/tables';
import { countUnsent } from '@/db/sync/unsent';
import { readingPlace } from '@/db/timeline/place';
import { readFeed } from '@/db/timeline/read';
import { READ_LATER_TOKEN } from '@/dev/readLater';
import { NO_FILTER } from '@/lib/timeline/filter';
import { migrations } from '@/server/store/migrations';
import { sqlite } from '@/server/store/sqlite';
import { openEntry } from '@/services/diary/entry';
import { readPage } from '@/services/diary/pages';
import { refreshSession } from '@/services/session/auth';
import { fromEnvelope } from '@/services/sync/envelopes';
import { openTestAccount } from '../support/account';
import { startBackend } from '../support/backend';
import { createDevice } from '../support/device';
import { draftsOf } from '../support/outbox';
import {
  releasedDatabase,
  releasedFile,
  RELEASES_FOLDER,
  deviceMigrationHashes,
} from '../support/releases';
import { createStorage } from '../support/stores';
import { envelopesOf, sync } from '../support/sync';
import { contentsOf, restore } from '../support/transfer';

const NOTE = 'Été, 東京 & "more"\n🦀';
const SCHEMA = 'select sql from sqlite_schema order by name';

const listed = async (context, query = '', kind = 'all') =>
  (await readPage(context, { filter: { kind }, query })).entries;

const opened = ({ body, ...envelope }) => ({ ...envelope, body: JSON.parse(body) });

/** Checks the diary that `record.ts` makes, and returns its annotated entry. */
async function expectDiary(context, ...laterNotes) {
  const [raku, kiln, ...others] = await listed(context);
  expect([raku, kiln, others]).toMatchObject([
    { kept: false, post: { text: 'Raku day', media: [{ kind: 'video' }] } },
    { kept: true, post: { author: { handle: 'ada' }, quoted: { text: 'Raku day' } } },
    [],
  ]);
  expect(await context.db.read(diaryCount.read)).toBe(2);
  expect(await listed(context, '東京', 'notes')).toMatchObject([{ postId: kiln.postId }]);
  expect(await context.db.read(listCollections)).toMatchObject([
    { name: 'Pottery', type: 'smart', terms: ['raku'], excludedTerms: ['sale'], posts: 1 },
    { name: 'To read', type: 'manual', posts: 1 },
  ]);

  const { entry, awaited } = await openEntry(context, kiln.postId);
  expect(entry.annotations.map(({ body }) => body)).toEqual([NOTE, '', ...laterNotes]);
  const photo = await context.images.read(entry.annotations[1].uri.replace('memory:', ''));
  expect([Buffer.from(photo).toString(), awaited]).toEqual(['A test tile', []]);
  return entry;
}

describe.each(readdirSync(RELEASES_FOLDER))('what %s stored', (version) => {
  const rest = JSON.parse(releasedFile(version, 'rest.json'));
  const envelopes = JSON.parse(releasedFile(version, 'envelopes.json'));
  const credentials = JSON.parse(rest.keychain.account);
  const now = () => rest.at;
  let storage, backend, device;

  beforeEach(async () => {
    storage = await createStorage();
    const database = join(storage.dataDir, 'tuckbird.db');
    await (await releasedDatabase(version, 'server', database)).close();
    backend = await startBackend({ storage: { ...storage, database }, now });

    const account = `account-${rest.userId}`;
    device = Object.assign(createDevice(null, backend), { now });
    await (await releasedDatabase(version, 'device', join(device.folder, `${account}.db`))).close();
    for (const [name, value] of Object.entries(rest.keychain)) device.stored.set(name, value);
    mkdirSync(join(storage.dataDir, 'images', account));
    for (const [key, content] of Object.entries(rest.images)) {
      writeFileSync(join(storage.dataDir, 'images', account, key), content);
      await device.openImageStore(rest.userId).write(key, Buffer.from(content));
    }
    await device.launch();
  });

  afterEach(() => backend.close().then(storage.remove));

  test('on a device opens whole', async () => {
    const context = device.context();
    const read = (query, ...args) => context.db.read((reader) => query(reader, ...args));
    const { postId, drafts } = await expectDiary(context, 'Not sent yet');
    expect(drafts).toMatchObject([{ body: 'Half a note' }]);
    expect((await draftsOf(context)).map(({ text }) => text)).toContain('Half a post');
    expect(await read(listSubmitted)).toMatchObject([
      { text: 'A queued reply', replyToId: postId },
    ]);
    expect(await read(countUnsent)).toBe(1);

    expect((await read(readFeed, { feed: 'home', filter: NO_FILTER })).rows).toHaveLength(3);
    expect(await read(readingPlace('home').read)).toMatchObject({ offset: 12 });
    expect((await read(readMarks, [postId])).get(postId).likedAt).toBeGreaterThan(0);
    expect((await read(readDiscussion, postId)).replies).toHaveLength(1);
    expect((await read(readProfile, 'ada')).posts).toHaveLength(1);
    expect(await read(listConversations, 9)).toMatchObject([
      { people: [{ handle: 'ada' }], lastMessage: { text: 'Is the kiln free?' } },
    ]);
  });

  test('on a server keeps its sessions and opens its secrets', async () => {
    const { refreshToken, accessToken, user } = credentials;
    expect(await refreshSession(device.link, { refreshToken })).toMatchObject({
      accessToken,
      user,
    });
    const [service] = await backend.store.selectFrom('read_later_accounts').selectAll().execute();
    expect(backend.vault.open(service.credential, user.id)).toContain(READ_LATER_TOKEN);
  });

  test('goes on syncing from its cursor, and reaches a new device', async () => {
    const tablet = await openTestAccount({ now, session: await backend.openSession(rest.userId) });
    await sync(tablet);
    await expectDiary(tablet);

    const calls = jest.spyOn(device.link, 'fetch');
    await sync(device.context(), tablet);
    const [, [, push], ...more] = calls.mock.calls;
    expect([JSON.parse(push.body).records.length, more]).toEqual([1, []]);
    await expectDiary(tablet, 'Not sent yet');
    expect(await envelopesOf(tablet)).toEqual(await envelopesOf(device.context()));
  });

  test('in sync records is read, and sent on with no field lost', async () => {
    const records = envelopes.map((envelope) => fromEnvelope({ ...envelope, seq: 1 }));
    const kinds = new Set(records.map(({ kind }) => kind));
    expect(kinds).toEqual(new Set(['collection', 'entry', 'annotation', 'item', 'place']));

    const fresh = await openTestAccount({ now });
    for (const { kind, row } of records) await fresh.db.write((tx) => WRITES[kind].put(tx, [row]));
    const sent = new Map((await envelopesOf(fresh)).map((each) => [each.id, opened(each)]));
    expect(envelopes.map(({ id }) => sent.get(id))).toMatchObject(envelopes.map(opened));
  });

  test('in an export is restored whole', async () => {
    const fresh = await openTestAccount({ now });
    await restore(fresh, new Uint8Array(releasedFile(version, 'export.zip')));
    await expectDiary(fresh);
    const { records, images } = await contentsOf(device.context());
    const exported = records.filter(({ body }) => body !== 'Not sent yet');
    expect(await contentsOf(fresh)).toEqual({ records: exported, images });
  });

  test('came from device migrations that have not been edited since', () => {
    expect(deviceMigrationHashes().slice(0, rest.migrations.length)).toEqual(rest.migrations);
  });

  test('came from server migrations that still make the same schema', async () => {
    const { query } = await releasedDatabase(version, 'server');
    const [[last]] = await query('select max(name) from kysely_migration', []);
    const db = new Kysely({ dialect: sqlite(':memory:') });
    await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateTo(last);
    const { rows } = await sql.raw(SCHEMA).execute(db);
    expect(rows.map((row) => row.sql)).toEqual((await query(SCHEMA, [])).flat());
  });
});

import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { KINDS, TABLES } from '@/db/sync/tables';
import { startSyncStandIn } from '@/dev/sync';
import { chunk } from '@/lib/chunk';
import { HOUR } from '@/lib/time';
import { purge } from '@/server/sync/purge';
import { saveNote } from '@/services/diary/annotations';
import { archivePost } from '@/services/diary/archive';
import { toEnvelope } from '@/services/sync/envelopes';
import { syncNow } from '@/services/sync/sync';
import { openTestAccount } from './account';
import { sessionFor } from './backend';
import { makePost } from './posts';
import { createStorage } from './stores';

const BACKED_UP = [
  'accounts',
  'sync_accounts',
  'sync_starts',
  'sync_records',
  'sync_receipts',
  'sync_images',
  'sync_image_uses',
];

/** The real server and any number of real devices, on a clock that only the test moves. */
export async function startSyncWorld() {
  const cleanups = [];
  let time = Date.parse('2027-01-07T09:00:00Z');
  let storage;

  async function startServer() {
    storage = await createStorage({ inMemory: true });
    return startSyncStandIn({ now: () => time, database: storage.database });
  }

  async function stopServer() {
    await world.server.close();
    await storage.remove();
  }

  const world = {
    server: await startServer(),
    now: () => time,

    /** Moves the clock, and runs the purge that the server would have run by then. */
    async pass(ms) {
      time += ms;
      await purge(world.server.backend);
    },

    /** `skew` is how fast its clock is. `fetch` may be wrapped, to drop requests or replies. */
    async addDevice(deviceId, { userId = '1', skew = 0, ...link } = {}) {
      let serial = 0;
      let signedIn;
      const device = await openTestAccount({
        deviceId,
        skew,
        now: () => time + device.skew,
        newId: () => `${deviceId}-${++serial}`,
      });
      device.session.callBackend = async (path, call) => {
        // With no network to refresh a session at, a device signs in again when its own has lapsed.
        const { server } = world;
        if (signedIn?.server !== server || signedIn.at < time - HOUR)
          signedIn = { server, at: time, credentials: server.signIn(userId) };
        const options = { online: device.online, signal: device.signal, ...link };
        return sessionFor(server.url, await signedIn.credentials, options).callBackend(path, call);
      };
      cleanups.push(() => device.signal.aborted || device.close());
      return device;
    },

    async backUp() {
      const { store, settings } = world.server.backend;
      const folder = mkdtempSync(join(tmpdir(), 'tuckbird-backup-'));
      cleanups.push(() => rmSync(folder, { recursive: true }));
      cpSync(settings.dataDir, folder, { recursive: true });
      const tables = [];
      for (const name of BACKED_UP)
        tables.push({ name, rows: await store.selectFrom(name).selectAll().execute() });
      return { at: time, folder, tables };
    },

    /** Starts a new server on a backup. */
    async restore({ folder, tables }) {
      await stopServer();
      time += 1;
      world.server = await startServer();
      const { store, settings } = world.server.backend;
      cpSync(folder, settings.dataDir, { recursive: true });
      for (const { name, rows } of tables)
        for (const part of chunk(rows, 1000)) await store.insertInto(name).values(part).execute();
      await world.pass(1);
    },

    restart: async () => world.restore(await world.backUp()),

    async close() {
      for (const cleanup of cleanups) await cleanup();
      await stopServer();
    },
  };
  return world;
}

/** Gives each test a world with a `phone` and a `tablet` of one account. */
export function syncWorldForEachTest() {
  const current = {};
  beforeEach(async () => {
    current.world = await startSyncWorld();
    current.phone = await current.world.addDevice('phone');
    current.tablet = await current.world.addDevice('tablet');
  });
  afterEach(() => current.world.close());
  return (name, run) => test(name, () => run(current));
}

export async function sync(...devices) {
  for (const device of devices) await syncNow(device);
}

/** Archives a new post with no Undo, adds the notes to it and returns it. */
export async function keep(device, text, ...notes) {
  const post = typeof text === 'string' ? makePost({ text, createdAt: device.now() }) : text;
  await archivePost(device, { post, holdMs: 0 });
  for (const body of notes) await write(device, post, body);
  return post;
}

export const write = (device, post, body, annotationId = '') =>
  saveNote(device, { postId: post.firstId, annotationId, body });

export const rowsOf = (device, kind) =>
  device.db.read((reader) => reader.select().from(TABLES[kind]).orderBy(TABLES[kind].id));

export const liveRowsOf = async (device, kind) =>
  (await rowsOf(device, kind)).filter((row) => !row.deleted);

/** What the user sees: each entry's text, with its notes in alphabetical order. */
export async function diaryOf(device) {
  const notes = await liveRowsOf(device, 'annotation');
  const notesIn = ({ id }) => notes.filter((note) => note.diaryEntryId === id);
  return Object.fromEntries(
    (await liveRowsOf(device, 'entry')).map((entry) => [
      entry.postSnapshot.text,
      notesIn(entry)
        .map((note) => note.body ?? 'photo')
        .sort(),
    ]),
  );
}

/** Every synced record, tombstones included, as it would travel. */
export async function envelopesOf(device) {
  const all = [];
  for (const kind of KINDS)
    all.push(...(await rowsOf(device, kind)).map((row) => toEnvelope({ kind, row })));
  return all;
}

export const smartSettings = (...terms) => ({
  name: 'Pottery',
  type: 'smart',
  terms,
  excludedTerms: [],
  matchMode: 'any',
  searchNetwork: false,
});

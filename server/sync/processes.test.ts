import { sessionFor } from '@/test/support/backend';
import { buildServer, spawnServer } from '@/test/support/serverProcess';
import { createStorage } from '@/test/support/stores';
import {
  admitDevices,
  download,
  envelope,
  pullAll,
  pushRaw,
  upload,
} from '@/test/support/syncCalls';

const KILLS = Number(process.env.KILLS ?? 5);
const WRITERS = [0, 1, 2, 3];

let storage;
let credentials;
let servers;

async function start() {
  const server = await spawnServer(storage);
  servers.push(server);
  return { ...server, session: sessionFor(server.url, credentials) };
}

beforeAll(() => void buildServer());
beforeEach(async () => {
  servers = [];
  storage = await createStorage();
  [credentials] = await admitDevices(storage, ['1']);
});
afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await storage.remove();
});

test(`${KILLS} kills during writes lose nothing acknowledged, and leave no half batch`, async () => {
  const pixelsOf = (key) => key.repeat(5000);
  const batches = [];
  const images = [];
  let serial = 0;

  for (let round = 0; round < KILLS; round += 1) {
    const { session, stop } = await start();
    const killAt = batches.length + 3 + (round % 7);
    async function keepWriting() {
      for (;;) {
        const key = `k${++serial}`;
        expect(await upload(session, key, pixelsOf(key))).toBe(204);
        images.push(key);
        const records = ['a', 'b', 'c'].map((part) => envelope(`${key}:${part}`));
        expect(await pushRaw(session, records)).toMatchObject({ status: 200 });
        if (batches.push(key) === killAt) setTimeout(() => stop('SIGKILL'), round % 5);
      }
    }
    const ends = await Promise.allSettled(WRITERS.map(keepWriting));
    expect(ends.map(({ reason }) => reason.message)).toEqual(WRITERS.map(() => 'unreachable'));
  }

  const { session } = await start();
  const held = (await pullAll(session)).records.map(({ id }) => id.split(':')[0]);
  expect(batches.filter((key) => !held.includes(key))).toEqual([]);
  expect(held).toHaveLength(3 * new Set(held).size);
  for (const key of images) expect(await download(session, key)).toBe(pixelsOf(key));
}, 600_000);

test('a device that pulls while two processes write misses nothing, and no number is given twice', async () => {
  const sessions = [(await start()).session, (await start()).session];
  let writing = true;
  const writes = Promise.all(
    WRITERS.map(async (writer) => {
      for (let n = 0; n < 25; n += 1)
        await pushRaw(sessions[writer % 2], [envelope(`${writer}:${n}`)], { device: `d${writer}` });
    }),
  ).finally(() => (writing = false));

  const seen = [];
  let since = '';
  for (let last = false; !last;) {
    last = !writing;
    const { records, cursor } = await pullAll(sessions[seen.length % 2], since);
    seen.push(...records.map(({ seq }) => seq));
    since = cursor;
  }
  await writes;
  expect(seen).toEqual(Array.from({ length: 100 }, (_, index) => index + 1));
});

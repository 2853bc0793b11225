import { isDeepStrictEqual } from 'node:util';
import { countUnsent } from '@/db/sync/unsent';
import { createRandom } from '@/dev/network/random';
import { failureOf } from '@/lib/failure';
import { DAY, HOUR } from '@/lib/time';
import { removeUnusedImages } from '@/services/diary/pictures';
import { syncNow } from '@/services/sync/sync';
import { envelopesOf, liveRowsOf, startSyncWorld, sync } from '../support/sync';
import { contentOf, createUser } from './user';

const DAYS = 90;
const STEPS = 150;
const DROP_CHANCE = 0.08;

const without = (list, others) =>
  list.filter(
    (item) => !others.some((other) => item.id === other.id && isDeepStrictEqual(item, other)),
  );

/** Compares what the user meant with a fresh fourth device, and that device with the others. */
async function judge(world, devices, user) {
  const fresh = await world.addDevice('fresh');
  await sync(fresh);
  const truth = await envelopesOf(fresh);
  const entries = await liveRowsOf(fresh, 'entry');
  const shown = (await liveRowsOf(fresh, 'annotation')).filter((note) =>
    entries.some(({ id }) => id === note.diaryEntryId),
  );
  const contents = shown.map(contentOf);
  const kept = shown.filter((note) => !user.notes.get(contentOf(note)).deleted);

  const diverged = [];
  for (const device of [...devices, fresh]) {
    const held = await envelopesOf(device);
    const found = {
      surplus: without(held, truth),
      lacking: without(truth, held),
      photosLacking: kept.filter(({ imageSyncKey: key }) => key && !device.images.files.has(key)),
    };
    const unsent = await device.db.read(countUnsent);
    if (unsent + Object.values(found).flat().length > 0)
      diverged.push({ device: device.deviceId, unsent, ...found });
  }
  return {
    written: user.notes.size,
    lost: [...user.notes].flatMap(([text, { deleted }]) =>
      deleted || contents.includes(text) ? [] : text,
    ),
    duplicated: contents.filter((text, index) => contents.indexOf(text) < index),
    diverged,
    returnedNotes: contents.filter((text) => user.notes.get(text).deleted),
    returnedEntries: entries.map(({ postId }) => postId).filter(user.wantsGone),
  };
}

/**
 * Ninety days of three devices with wrong clocks, dropped requests and replies, writes in the middle
 * of a push, absences longer than a tombstone lives, restarts and restores. A seed fixes all of it.
 */
export async function simulate(seed) {
  const random = createRandom(seed);
  const world = await startSyncWorld();
  let stormy = true;

  async function trySync(device) {
    await syncNow(device).catch((error) => {
      if (failureOf(error).kind !== 'unreachable') throw error;
    });
    await removeUnusedImages(device);
  }
  const user = createUser(world, random, trySync);

  const devices = [];
  for (const name of ['phone', 'tablet', 'laptop']) {
    const device = await world.addDevice(name, {
      skew: random.pick([0, random.int(-HOUR, HOUR), random.int(-2 * DAY, 2 * DAY)]),
      async fetch(url, init) {
        const [loseRequest, loseReply] = [0, 1].map(() => stormy && random.chance(DROP_CHANCE));
        if (loseRequest) throw new Error('The request was dropped');
        const reply = await fetch(url, init);
        if (stormy && init.method === 'POST' && random.chance(0.15)) await user.act(device, true);
        if (!loseReply) return reply;
        await reply.arrayBuffer();
        throw new Error('The reply was dropped');
      },
    });
    devices.push(Object.assign(device, { awayUntil: 0 }));
  }

  try {
    let backup = await world.backUp();
    let restores = 0;
    for (let step = 0; step < STEPS; step += 1) {
      await world.pass(random.int(1, (2 * DAYS * DAY) / STEPS));
      const device = random.pick(devices);
      if (random.chance(0.015)) device.awayUntil = world.now() + random.int(5 * DAY, 50 * DAY);
      if (random.chance(0.02)) backup = await world.backUp();
      if (random.chance(0.004)) await world.restart();
      if (random.chance(0.008) && world.now() - backup.at < 30 * DAY) {
        await world.restore(backup);
        restores += 1;
      }
      if (random.chance(0.8)) await user.act(device);
      if (device.awayUntil < world.now() && random.chance(0.5)) await trySync(device);
    }

    stormy = false;
    for (let round = 0; round < 3; round += 1) {
      // The longest that a missing image waits before it is asked for again.
      await world.pass(DAY);
      await sync(...devices);
    }
    return { seed, restores, ...(await judge(world, devices, user)) };
  } finally {
    await world.close();
  }
}

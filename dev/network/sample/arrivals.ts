import { MINUTE } from '@/lib/time';
import { createRandom } from '../random';
import type { World } from '../world/types';
import { FOLLOWED } from './people';
import { publish } from './publish';

/** How many of each voice's lines are kept out of the history, to arrive as new posts. */
export const HELD_BACK = 2;

const MOST_AT_ONCE = 20;

/**
 * Adds the posts that have fallen due, and returns how many. Going by the clock, not by a timer,
 * lets a test move time and fills the hours for which the demo was stopped.
 */
export function addArrivals(world: World, seed: number): number {
  const { arrivals } = world;
  if (!arrivals) return 0;
  // A newcomer starts on the front page, however long they take to sign in.
  if (world.tokens.size === 0) arrivals.lastAt = world.now();
  // Once only habits are left, a brisk pace would show how they repeat.
  const interval = arrivals.count < HELD_BACK * FOLLOWED.length ? MINUTE : 10 * MINUTE;
  const elapsed = world.now() - arrivals.lastAt;
  const due = Math.min(Math.floor(elapsed / interval), MOST_AT_ONCE);

  for (let added = 0; added < due; added++) {
    const round = Math.floor(arrivals.count / FOLLOWED.length);
    const random = createRandom(`${seed} post ${arrivals.count}`);
    const turns = createRandom(`${seed} round ${round}`).shuffle(FOLLOWED);
    const voice = turns[arrivals.count % FOLLOWED.length];
    if (!voice) break;
    arrivals.count += 1;
    arrivals.lastAt += elapsed / due;
    const line = voice.lines.slice(-HELD_BACK)[round] ?? random.pick(voice.habits);
    publish(world, random, line, {
      author: voice.profile.handle,
      lang: voice.lang,
      at: arrivals.lastAt,
    });
  }
  return due;
}

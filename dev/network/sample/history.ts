import { DAY, HOUR } from '@/lib/time';
import type { Random } from '../random';
import { addPost } from '../world/posts';
import type { Post, World } from '../world/types';
import { HELD_BACK } from './arrivals';
import { FOLLOWED } from './people';
import { MAIN_LOGIN, OTHER_LOGINS } from './people/logins';
import { publish } from './publish';
import { contentOf, fill, type Line, type Voice } from './voice';

/** The most recent hours belong to the front page. */
const FRONT_PAGE_SPAN = 6 * HOUR;
const HISTORY_DAYS = 150;
const HABIT_POSTS = { followed: 52, mainLogin: 110 };
const REPOSTS_OF_EACH = 3;

/** A moment in one of the voice's posting hours, within the day after `time`. */
function postingTime(random: Random, { hours }: Voice, time: number) {
  const sameDay = new Date(time).setHours(random.pick(hours), random.int(0, 59), random.int(0, 59));
  return sameDay > time ? sameDay : sameDay + DAY;
}

/** Everything older than the front page. The week that the home timeline reaches is the fullest. */
export function addHistory(world: World, random: Random) {
  const lastDay = world.now() - FRONT_PAGE_SPAN - DAY;

  const spread = (voice: Voice, lines: Line[], days: number) =>
    lines.map((line, index) => {
      const daysAgo = Math.floor(
        (days * (lines.length - 1 - index + random.next())) / lines.length,
      );
      const at = postingTime(random, voice, lastDay - daysAgo * DAY);
      return publish(world, random, line, { author: voice.profile.handle, lang: voice.lang, at });
    });

  function habitsOf({ habits }: Voice, count: number) {
    const distinct = new Map<string, Line>();
    while (distinct.size < count) {
      const { text: pattern, photos } = contentOf(random.pick(habits));
      const text = fill(pattern, random);
      distinct.set(text, [text, ...photos.map((photo) => photo.scene)]);
    }
    return [...distinct.values()];
  }

  function react(voice: Voice, posts: Post[]) {
    const author = MAIN_LOGIN.profile.handle;
    const targets = random.shuffle(posts.filter((post) => post.createdAt < lastDay));
    targets.slice(0, voice.replies.length + REPOSTS_OF_EACH).forEach((post, index) => {
      const at = postingTime(random, MAIN_LOGIN, post.createdAt);
      const reply = voice.replies[index];
      if (reply)
        publish(world, random, `@${voice.profile.handle} ${reply}`, { author, at, replyTo: post });
      else addPost(world, { author, at, repost: post });
    });
  }

  for (const voice of FOLLOWED) {
    spread(voice, voice.lines.slice(0, -HELD_BACK).reverse(), 6);
    react(voice, spread(voice, habitsOf(voice, HABIT_POSTS.followed), HISTORY_DAYS));
  }
  spread(MAIN_LOGIN, [...MAIN_LOGIN.lines].reverse(), 30);
  spread(MAIN_LOGIN, habitsOf(MAIN_LOGIN, HABIT_POSTS.mainLogin), HISTORY_DAYS);
  for (const voice of OTHER_LOGINS) spread(voice, voice.lines, voice.lines.length);
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { listedAt } from '../post/facts';
import type { Post } from '../post/types';

/** How a sample of at least one post is spread over the device's calendar. */
export function rhythmOf(sample: readonly Post[]) {
  const times = sample.map(listedAt);
  const from = Math.min(...times);
  const days = new Set(times.map((time) => differenceInCalendarDays(time, from)));
  const spanDays = Math.max(...days) + 1;

  function streakFrom(day: number) {
    let length = 1;
    while (days.has(day + length)) length++;
    return length;
  }

  return {
    from,
    to: Math.max(...times),
    spanDays,
    activeDays: days.size,
    postsPerDay: sample.length / spanDays,
    longestStreak: Math.max(...[...days].filter((day) => !days.has(day - 1)).map(streakFrom)),
  };
}

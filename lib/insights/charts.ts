import { getHours } from 'date-fns/getHours';
import { getISODay } from 'date-fns/getISODay';
import { hasLinks, hasMedia, kindOf, listedAt, type PostKind } from '../post/facts';
import type { Entity, Post } from '../post/types';
import { fold } from '../words/fold';
import { HOURS, leaders, peakHours } from './peaks';
import { percentages } from './shares';
import type { Bucket, ChartName } from './types';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const KINDS: PostKind[] = ['original', 'reply', 'repost'];

const ATTACHMENTS = ['media', 'links', 'both', 'neither'] as const;
export type Attachment = (typeof ATTACHMENTS)[number];

const cellKey = (weekday: Weekday, hour: number) => `${weekday}-${hour}`;

export function cellOf(key: string) {
  const [weekday, hour] = key.split('-');
  return { weekday: weekday as Weekday, hour: Number(hour) };
}

const CELLS = WEEKDAYS.flatMap((weekday) => HOURS.map((hour) => cellKey(weekday, hour)));

const hourOf = (post: Post) => getHours(listedAt(post));
const weekdayOf = (post: Post) => WEEKDAYS[getISODay(listedAt(post)) - 1] as Weekday;

function attachmentOf(post: Post): Attachment {
  if (hasMedia(post)) return hasLinks(post) ? 'both' : 'media';
  return hasLinks(post) ? 'links' : 'neither';
}

/** A chart in which every post falls under exactly one of `keys`. */
const partition =
  (keys: readonly string[], keyOf: (post: Post) => string, findNotable = leaders) =>
  (sample: readonly Post[]): Bucket[] => {
    const groups = new Map(keys.map((key) => [key, [] as Post[]]));
    for (const post of sample) groups.get(keyOf(post))?.push(post);
    const counts = [...groups.values()].map((posts) => posts.length);
    const percents = percentages(counts);
    const notable = findNotable(counts);
    return [...groups].map(([key, posts], place) => ({
      key,
      posts,
      share: posts.length / (sample.length || 1),
      percent: percents[place] ?? 0,
      notable: notable.includes(place),
    }));
  };

/** A chart of names, the most used first. A name counts once a post, however it is spelled. */
const ranking =
  (nameOf: (entity: Entity) => string | false) =>
  (sample: readonly Post[]): Bucket[] => {
    const uses = new Map<string, { key: string; spelling: string; posts: Post[] }>();
    for (const post of sample) {
      for (const spelling of post.entities.flatMap((entity) => nameOf(entity) || [])) {
        const key = fold(spelling);
        const use = uses.get(key) ?? { key, spelling, posts: [] };
        if (use.spelling !== spelling) use.spelling = use.spelling.toLowerCase();
        if (use.posts.at(-1) !== post) use.posts.push(post);
        uses.set(key, use);
      }
    }
    const ranked = [...uses.values()].sort(
      (a, b) => b.posts.length - a.posts.length || (a.key < b.key ? -1 : 1),
    );
    const notable = leaders(ranked.map((use) => use.posts.length));
    return ranked.map((use, place) => ({
      ...use,
      share: use.posts.length / sample.length,
      percent: Math.round((use.posts.length * 100) / sample.length),
      notable: notable.includes(place),
    }));
  };

const CHARTS = {
  hours: partition(HOURS.map(String), (post) => String(hourOf(post)), peakHours),
  weekdays: partition(WEEKDAYS, weekdayOf),
  kinds: partition(KINDS, kindOf),
  attachments: partition(ATTACHMENTS, attachmentOf),
  hashtags: ranking((entity) => entity.kind === 'hashtag' && entity.tag),
  mentions: ranking((entity) => entity.kind === 'mention' && entity.handle),
  week: partition(CELLS, (post) => cellKey(weekdayOf(post), hourOf(post))),
};

/** Sorts a sample into one chart's buckets, in the device's time zone. */
export const bucketsOf = (chart: ChartName, sample: readonly Post[]) => CHARTS[chart](sample);

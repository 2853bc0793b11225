import { hasLinks, hasMedia, kindOf } from '../post/facts';
import type { Post } from '../post/types';

export interface TimelineFilter {
  groupBy: 'none' | 'screenName';
  hideMedia: boolean;
  hideLinks: boolean;
  hideReposts: boolean;
  hideReplies: boolean;
  oldestFirst: boolean;
  mutedWords: string[];
}

export const NO_FILTER: TimelineFilter = {
  groupBy: 'none',
  hideMedia: false,
  hideLinks: false,
  hideReposts: false,
  hideReplies: false,
  oldestFirst: false,
  mutedWords: [],
};

export const SWITCHES = [
  'hideMedia',
  'hideLinks',
  'hideReposts',
  'hideReplies',
  'oldestFirst',
] as const;

const HIDING = {
  hideMedia: (post: Post) => hasMedia(post) || (post.quoted !== null && hasMedia(post.quoted)),
  hideLinks: hasLinks,
  hideReposts: (post: Post) => kindOf(post) === 'repost',
  hideReplies: (post: Post) => kindOf(post) === 'reply',
};

type Hiding = keyof typeof HIDING;

const bitsOf = (isSet: (name: Hiding) => boolean) =>
  (Object.keys(HIDING) as Hiding[]).reduce(
    (bits, name, at) => bits | (Number(isSet(name)) << at),
    0,
  );

/** One bit for each switch that would hide the post. The bits are stored, so their order is fixed. */
export const traitsOf = (post: Post) => bitsOf((name) => HIDING[name](post));

export const hiddenTraits = (filter: TimelineFilter) => bitsOf((name) => filter[name]);

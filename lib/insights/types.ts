import type { Post, Profile } from '../post/types';

/** Charts are drawn from an account's latest posts, up to this many. */
export const SAMPLE_SIZE = 200;
export const SMALLEST_SAMPLE = 10;

export const REFUSALS = ['userNotFound', 'userProtected', 'userSuspended'] as const;
export type Refusal = (typeof REFUSALS)[number];

/** What this device knows of an account. */
export interface SavedProfile {
  /** Null for an unknown or suspended account. */
  profile: Profile | null;
  refusal: Refusal | null;
  /** The latest posts, newest first, with none missing between them. Null until they are read. */
  posts: Post[] | null;
  /** Whether the sample could grow by reading further back. */
  hasOlder: boolean;
}

export const CHART_NAMES = [
  'hours',
  'weekdays',
  'kinds',
  'attachments',
  'hashtags',
  'mentions',
  'week',
] as const;
export type ChartName = (typeof CHART_NAMES)[number];

/** One bar, slice or cell, and the posts behind it. */
export interface Bucket {
  key: string;
  /** A hashtag or handle as it was written. */
  spelling?: string;
  posts: Post[];
  /** Its exact part of the sample, from 0 to 1. */
  share: number;
  percent: number;
  /** Whether the chart's finding is about it. */
  notable: boolean;
}

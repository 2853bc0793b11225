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

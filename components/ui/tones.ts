export const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent-ink',
  danger: 'text-danger',
  good: 'text-good',
  warn: 'text-warn',
  onAccent: 'text-on-accent',
  onInverse: 'text-on-inverse',
  onPicture: 'text-white',
  // Too pale for words: icons only.
  bright: 'text-accent',
  like: 'text-like',
  repost: 'text-repost',
};

export type Tone = keyof typeof TONES;

/** The pale ground that goes with a tone. */
export const TINTS = {
  muted: 'bg-control',
  accent: 'bg-accent-soft',
  danger: 'bg-danger-soft',
  good: 'bg-good-soft',
  warn: 'bg-warn-soft',
};

export type Tint = keyof typeof TINTS;

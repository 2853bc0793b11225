import type { Collection } from '@/db/schema/collections';

const LOOKS = {
  smart: { icon: 'sparkles', tint: 'accent', label: 'collections.type.smart' },
  manual: { icon: 'albums', tint: 'good', label: 'collections.type.manual' },
  paused: { icon: 'pause', tint: 'warn', label: 'collections.paused' },
} as const;

export const looksOf = ({ type, state }: Pick<Collection, 'type' | 'state'>) =>
  LOOKS[state === 'paused' ? state : type];

import type { Preferences } from '@/lib/preferences';

export type Scheme = 'light' | 'dark';

const BASE = {
  light: {
    page: '#F8FAFC',
    card: '#FFFFFF',
    control: '#ECF1F7',
    thumb: '#FFFFFF',
    line: '#F3F4F6',
    edge: '#E6EBF2',
    rule: '#E2E8F0',
    ink: '#111827',
    muted: '#566478',
    glass: '#FFFFFFE0',
    scrim: '#0F172A80',
    inverse: '#111827',
    'on-inverse': '#F8FAFC',
    'on-accent': '#FFFFFF',
    like: '#F43F5E',
    repost: '#10B981',
    danger: '#BE123C',
    'danger-soft': '#FFECEE',
    good: '#047857',
    'good-soft': '#DFFAED',
    warn: '#92400E',
    'warn-soft': '#FEF3C7',
  },
  dark: {
    page: '#0F172A',
    card: '#151F34',
    control: '#1E293B',
    thumb: '#334155',
    line: '#1E293B',
    edge: '#222E42',
    rule: '#334155',
    ink: '#E2E8F0',
    muted: '#9FADC1',
    glass: '#1A2438E0',
    scrim: '#020617B3',
    inverse: '#E2E8F0',
    'on-inverse': '#0F172A',
    'on-accent': '#020617',
    like: '#F43F5E',
    repost: '#10B981',
    danger: '#FDA4AF',
    'danger-soft': '#3B1A2E',
    good: '#6EE7B7',
    'good-soft': '#0F3436',
    warn: '#FCD34D',
    'warn-soft': '#382E1E',
  },
};

// [graphic, text, tint]. The graphic shade is too pale to carry text on white, hence the deeper one.
const ACCENT_SHADES = {
  sky: { light: ['#0EA5E9', '#0271B3', '#E6F4FE'], dark: ['#0EA5E9', '#38BDF8', '#10304B'] },
  rose: { light: ['#F43F5E', '#C81242', '#FFECEE'], dark: ['#F43F5E', '#FB8595', '#3B1A2E'] },
  emerald: { light: ['#10B981', '#047857', '#DFFAED'], dark: ['#10B981', '#34D399', '#0F3436'] },
  violet: { light: ['#8B5CF6', '#6D28D9', '#F0ECFE'], dark: ['#9268F7', '#B9A5FC', '#2A2553'] },
  amber: { light: ['#F59E0B', '#A84C08', '#FEF3C7'], dark: ['#F59E0B', '#FBBF24', '#382E1E'] },
  slate: { light: ['#64748B', '#334155', '#E8EDF3'], dark: ['#94A3B8', '#CBD5E1', '#273449'] },
} as const satisfies Record<Preferences['accent'], Record<Scheme, readonly string[]>>;

export function colorsOf(scheme: Scheme, accent: Preferences['accent']) {
  const [graphic, text, tint] = ACCENT_SHADES[accent][scheme];
  return {
    ...BASE[scheme],
    accent: graphic,
    'accent-ink': text,
    'accent-soft': tint,
    'accent-pale': `${graphic}55`,
    'accent-solid': scheme === 'light' ? text : graphic,
  };
}

export type Colors = Record<keyof ReturnType<typeof colorsOf>, string>;

/** [font size, line height] */
export const TYPE_SCALE = {
  micro: [11, 15],
  small: [13, 18],
  body: [15, 22],
  name: [16, 21],
  lead: [19, 27],
  title: [24, 28],
  display: [36, 40],
} as const;

const TEXT_FACTORS = { small: 0.92, medium: 1, large: 1.15, largest: 1.35 };
const SMALLEST_TEXT = 11;

/** The CSS variables behind the classes of `tailwind.config.ts`. */
export function variablesOf(colors: Colors, textSize: Preferences['textSize']) {
  const scaled = (size: number) =>
    `${Math.max(SMALLEST_TEXT, Math.round(size * TEXT_FACTORS[textSize]))}px`;
  return Object.fromEntries<string>([
    ...Object.entries(colors).map(([name, color]) => [`--${name}`, color] as const),
    ...Object.entries(TYPE_SCALE).flatMap(([name, [size, leading]]) => [
      [`--size-${name}`, scaled(size)] as const,
      [`--leading-${name}`, scaled(leading)] as const,
    ]),
  ]);
}

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px #0F172A0F' },
  floating: { boxShadow: '0 8px 24px #0F172A24' },
};

export const glowOf = (colors: Colors) => ({ boxShadow: `0 8px 20px ${colors['accent-pale']}` });

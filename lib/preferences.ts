export const THEMES = ['system', 'light', 'dark'] as const;
export const ACCENTS = ['sky', 'rose', 'emerald', 'violet', 'amber', 'slate'] as const;
export const TEXT_SIZES = ['small', 'medium', 'large', 'largest'] as const;

/** Choices that belong to this device and never sync. */
export interface Preferences {
  theme: (typeof THEMES)[number];
  accent: (typeof ACCENTS)[number];
  textSize: (typeof TEXT_SIZES)[number];
  backgroundRefresh: boolean;
  notifications: boolean;
  /** Dollars a day for automatic work. Null follows the backend's default. */
  dailyBudget: number | null;
  appLock: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  accent: 'sky',
  textSize: 'medium',
  backgroundRefresh: true,
  notifications: false,
  dailyBudget: null,
  appLock: false,
};

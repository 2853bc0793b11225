import { i18n } from '@/locales/i18n';

/** A card's fixed words, looked up once rather than a dozen times for every post scrolled. */
export const WORDS = i18n.t('post', { returnObjects: true });

/** Fills the gaps in one of them. */
export const filled = (words: string, values: Record<string, string>) =>
  i18n.services.interpolator.interpolate(words, values, i18n.language, {});

import { addTerms } from '../words/terms';
import { BLANK_SETTINGS, LONGEST_NAME, MOST_TERMS } from './rules';
import type { CollectionSettings } from './types';

/** A new collection that gathers what a search finds. Operators such as `lang:en` are left behind. */
export function settingsFromSearch(query: string): CollectionSettings {
  const parts: string[] = query.match(/-?["“][^"”]*["”]|[^\s()]+/g) ?? [];
  const words = parts.filter((part) => !/^(?:OR$|AND$|-?\w+:\S)/.test(part));
  const termsOf = (negated: boolean) =>
    addTerms([], words.filter((word) => word.startsWith('-') === negated).join(), MOST_TERMS).terms;
  const terms = termsOf(false);
  return {
    ...BLANK_SETTINGS,
    name: [...terms.join(' ')].slice(0, LONGEST_NAME).join(''),
    terms,
    excludedTerms: termsOf(true),
    matchMode: terms.length > 1 && !parts.includes('OR') ? 'all' : 'any',
  };
}

import { addTerms, termKey } from '../words/terms';
import type { CollectionSettings } from './types';

const LONGEST_NAME = 60;
export const MOST_TERMS = 20;

export const BLANK_SETTINGS: CollectionSettings = {
  name: '',
  type: 'smart',
  terms: [],
  excludedTerms: [],
  matchMode: 'any',
  searchNetwork: false,
};

/** Where the editor starts for "Collect this": like a search, it wants every one of the terms. */
export function settingsFromTerms(typed: string): CollectionSettings {
  const { terms } = addTerms([], typed, MOST_TERMS);
  const name = [...terms.join(' ')].slice(0, LONGEST_NAME).join('');
  return { ...BLANK_SETTINGS, name, terms, matchMode: terms.length > 1 ? 'all' : 'any' };
}

export type SettingsProblem = 'noName' | 'longName' | 'noTerms' | 'manyTerms' | 'excludesOwnTerm';

export const tidyName = (name: string) => name.replace(/[\s\0]+/g, ' ').trim();

/** What is wrong with each field, if anything. The editor and the save both ask here. */
export function problemsWith({ name, type, terms, excludedTerms }: CollectionSettings) {
  const problems: Partial<Record<'name' | 'terms' | 'excludedTerms', SettingsProblem>> = {};
  const { length } = [...tidyName(name)];
  if (length === 0) problems.name = 'noName';
  if (length > LONGEST_NAME) problems.name = 'longName';
  if (type === 'manual') return problems;

  const keys = terms.map(termKey);
  if (terms.length === 0) problems.terms = 'noTerms';
  if (terms.length > MOST_TERMS) problems.terms = 'manyTerms';
  if (excludedTerms.length > MOST_TERMS) problems.excludedTerms = 'manyTerms';
  if (excludedTerms.some((term) => keys.includes(termKey(term))))
    problems.excludedTerms = 'excludesOwnTerm';
  return problems;
}

export type MatchRule = Pick<CollectionSettings, 'terms' | 'excludedTerms' | 'matchMode'>;

/** Changes when a collection may match other posts than before, and not on a rename or a pause. */
export const ruleKeyOf = ({ terms, excludedTerms, matchMode }: MatchRule) =>
  JSON.stringify([matchMode, [...terms].sort(), [...excludedTerms].sort()]);

import { settingsFromSearch } from './fromSearch';
import { BLANK_SETTINGS, problemsWith } from './rules';

const terms = (count) => Array.from({ length: count }, (_, n) => `term${n}`);

test.each([
  [{ name: '🦀'.repeat(60), terms: terms(20) }, {}],
  [{ name: ' \n' }, { name: 'noName' }],
  [{ name: 'a'.repeat(61) }, { name: 'longName' }],
  [{ terms: [] }, { terms: 'noTerms' }],
  [{ terms: [], type: 'manual' }, {}],
  [{ terms: terms(21) }, { terms: 'manyTerms' }],
  [{ excludedTerms: ['cafe'] }, { excludedTerms: 'excludesOwnTerm' }],
])('settings %#', (changes, problems) =>
  expect(problemsWith({ ...BLANK_SETTINGS, name: 'Cafés', terms: ['café'], ...changes })).toEqual(
    problems,
  ),
);

test.each([
  ['', BLANK_SETTINGS],
  ['#Rust', { name: '#rust', terms: ['#rust'], matchMode: 'any' }],
  [
    'coffee "New York" -decaf lang:en',
    { terms: ['coffee', 'new york'], excludedTerms: ['decaf'], matchMode: 'all' },
  ],
  [
    '(tea OR #mate) -#ad -is:retweet',
    { terms: ['tea', '#mate'], excludedTerms: ['#ad'], matchMode: 'any' },
  ],
])('collecting the search %j', (query, settings) =>
  expect(settingsFromSearch(query)).toMatchObject(settings),
);

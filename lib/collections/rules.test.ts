import { BLANK_SETTINGS, problemsWith, settingsFromTerms } from './rules';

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

test('a search becomes a collection that can be saved as it stands', () => {
  const settings = settingsFromTerms(`#Kiln, "wood firing", ${'a'.repeat(70)}`);
  expect(settings).toMatchObject({
    terms: ['#kiln', 'wood firing', 'a'.repeat(70)],
    matchMode: 'all',
  });
  expect(problemsWith(settings)).toEqual({});
});

import fc from 'fast-check';
import { makePost } from '@/test/support/posts';
import { createMatcher, matchRanges } from './matcher';

const matches = (rule, text) => createMatcher([rule])(makePost({ text })).length > 0;

test.each([
  ['rust', 'all about #Rust', true],
  ['#rust', 'all about #Rust', true],
  ['#rust', 'all about rust', false],
  ['#rust', '#rustlang', false],
  ['#ete', '#Été', true],
  ['@mira', 'hello @Mira', true],
  ['mira', 'hello @mira', false],
  ['net', 'porting to .NET', false],
  ['c', 'I write C++', false],
  ['new york', 'a New-York minute', true],
  ['new york', 'new https://a.example york', false],
  ['new york', 'york is new', false],
  ['京都', '東京、都心', false],
  ['กาแฟ', 'ฉันชอบกาแฟมาก', true],
  ['🦀', 'crabs🦀🦀', true],
])('%s in %j: %s', (term, text, expected) =>
  expect(matches({ terms: [term] }, text)).toBe(expected),
);

test('Case (Text): the keyword r&d matches, and amp does not', () => {
  const text = 'R&D says 1 < 2, type &lt;';
  expect([matches({ terms: ['r&d'] }, text), matches({ terms: ['amp'] }, text)]).toEqual([
    true,
    false,
  ]);
});

test('highlights cover the original text, and merge where terms overlap', () => {
  const post = makePost({ text: '🦀🦀 #Rust in NEW  YORK City, cafe\u0301 after' });
  const ranges = matchRanges(post, ['café', 'rust', 'york city', 'new york']);
  expect(ranges.map(({ start, end }) => post.text.slice(start, end))).toEqual([
    '#Rust',
    'NEW  YORK City',
    'cafe\u0301',
  ]);
});

describe('beside a naive reference', () => {
  // Posts are built from known words, so the reference reads the recipe and shares no code with the matcher.
  const SPELLINGS = {
    rust: ['rust', 'Rust', 'ＲＵＳＴ'],
    trust: ['trust'],
    café: ['cafe', 'CAFÉ', 'café'],
    new: ['new', 'New'],
    york: ['york', 'YORK'],
    кот: ['кот', 'КОТ'],
    который: ['который'],
  };
  const DRESS = {
    plain: (spelling) => spelling,
    possessive: (spelling) => `${spelling}’s`,
    bracketed: (spelling) => `(${spelling})`,
    tag: (spelling) => `#${spelling}`,
    link: (spelling) => `https://a.example/${spelling}`,
    handle: () => '@rust',
  };
  const word = fc.constantFrom(...Object.keys(SPELLINGS));
  const piece = fc.record({
    word,
    spelling: fc.nat(2),
    dress: fc.constantFrom('plain', 'plain', ...Object.keys(DRESS)),
    after: fc.constantFrom(' ', ', ', '\n', '! ', ' — '),
  });
  const term = fc.oneof(
    word,
    word.map((tag) => `#${tag}`),
    fc.tuple(word, word).map((pair) => pair.join(' ')),
  );
  const rule = fc.record({
    terms: fc.uniqueArray(term, { minLength: 1, maxLength: 3 }),
    excludedTerms: fc.uniqueArray(term, { maxLength: 1 }),
    matchMode: fc.constantFrom('any', 'all'),
  });

  const write = ({ word, spelling, dress, after }) =>
    DRESS[dress](SPELLINGS[word][spelling] ?? word) + after;

  function naive(rules, pieces) {
    const prose = pieces.map(({ word, dress }) =>
      ['link', 'handle'].includes(dress) ? '-' : word,
    );
    const has = (term) =>
      pieces.some(({ word, dress }) => dress === 'tag' && `#${word}` === term) ||
      ` ${prose.join(' ')} `.includes(` ${term} `);
    return rules
      .filter(({ terms, matchMode }) => (matchMode === 'all' ? terms.every(has) : terms.some(has)))
      .filter(({ excludedTerms }) => !excludedTerms.some(has))
      .map((rule) => ({ rule, terms: rule.terms.filter(has).sort() }));
  }

  test('the same rules match, for the same terms', () => {
    const check = (rules, pieces) => {
      const found = createMatcher(rules)(makePost({ text: pieces.map(write).join('') }));
      found.forEach(({ terms }) => terms.sort());
      found.sort((a, b) => rules.indexOf(a.rule) - rules.indexOf(b.rule));
      expect(found).toEqual(naive(rules, pieces));
    };
    fc.assert(fc.property(fc.array(rule), fc.array(piece), check), { seed: 5, numRuns: 2000 });
  });
});

import { addTerms } from './terms';

test.each([
  ['  Rust  ', ['rust']],
  ['coffee, Paris;tea\r\nmilk\tsugar,,', ['coffee', 'paris', 'tea', 'milk', 'sugar']],
  ['New   York', ['new york']],
  ['"New York" “San José” paris', ['new york', 'san josé', 'paris']],
  ['"salt, fat" \'slow food\'', ['salt, fat', 'slow food']],
  ['"unclosed quote', ['unclosed quote']],
  ['＃Rust #Go#Zig ##odin # kiln', ['#rust', '#go', '#zig', '#odin', '#kiln']],
  ['wood fired #kiln! (#clay)', ['wood fired', '#kiln', '#clay']],
  ['rust, RUST, Rüst, #rust, #RUST', ['rust', '#rust']],
  ['C++, C#, .NET, R&D, c# jobs', ['c++', 'c#', '.net', 'r&d', 'c# jobs']],
  ['$TSLA @Mira_V, $5 deal', ['$tsla', '@mira_v', '$5 deal']],
  ['東京、大阪，🦀', ['東京', '大阪', '🦀']],
  ['#น้ำ, #rust_', ['#น้ำ', '#rust_']],
  [' , ', []],
])('%j gives %j', (typed, terms) => expect(addTerms([], typed)).toEqual({ terms, refused: [] }));

test.each([
  ['!!!', 'noWords'],
  ['#', 'noWords'],
  ['https://example.com/a', 'link'],
  ['#rust-lang', 'badTag'],
  ['a'.repeat(81), 'tooLong'],
])('%s is refused as %s, and the rest is kept', (term, kind) =>
  expect(addTerms([], `${term}, tea`)).toEqual({ terms: ['tea'], refused: [{ kind, term }] }),
);

test('past the limit a new term is refused, and a repeat is not', () =>
  expect(addTerms(['a'], 'b, A, c', 2)).toEqual({
    terms: ['a', 'b'],
    refused: [{ kind: 'tooMany', term: 'c' }],
  }));

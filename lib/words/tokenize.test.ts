import fc from 'fast-check';
import { makePost } from '@/test/support/posts';
import { tokenize, tokenizePost } from './tokenize';

const wordsOf = (tokens) => tokens.map((token) => token.word).join(' ');

test.each([
  ['Hello, World!', 'hello world'],
  ['ÉTÉ e\u0301te\u0301 Łódź Ørsted İzmir', 'ete ete lodz orsted izmir'],
  ['ＲＵＳＴ 𝐑𝐮𝐬𝐭 ﬁne', 'rust rust fine'],
  ['ΟΔΟΣ οδος мой мои', 'οδοσ οδοσ мой мои'],
  ['C++, C#, F# and .NET (.net) c++17', 'c++ c# f# and .net .net c++ 17'],
  ['wait...net my.network node.js', 'wait net my network node js'],
  ["Mira’s MIRA'S don’t j'ai 'quoted' cats'", "mira mira don't j'ai quoted cats"],
  ['R&D AT&T’s tea&coffee', 'r&d at&t tea coffee'],
  ['snake_case _stressed_ #rust#go', 'snake_case stressed rust go'],
  ['今日はRustを ｶﾞｲﾄﾞ コーヒー', '今 日 は rust を ガ イ ド コ ー ヒ ー'],
  ['हिन्दी भाषा صباح الخير 서울 여행', 'हिन्दी भाषा صباح الخير 서울 여행'],
  ['coffee☕️ 👍🏽 🇫🇷🇩🇪', 'coffee ☕ 👍 🇫🇷 🇩🇪'],
  ['… — !!! ', ''],
])('%s', (text, words) => expect(wordsOf(tokenize(text))).toBe(words));

test('ranges point into the text as it was written', () => {
  const text = '🦀 İyi ＲＵＳＴ cafe\u0301';
  expect(tokenize(text).map(({ start, end }) => text.slice(start, end))).toEqual(text.split(' '));
});

test('a post’s links and handles hold no words', () => {
  const post = makePost({ text: 'thanks @rust_fan https://rust.example/book #rust' });
  expect(wordsOf(tokenizePost(post))).toBe('thanks rust');
});

test('tokens of any text are in order, apart and never empty', () => {
  const check = (text) => {
    let reached = 0;
    for (const { word, start, end } of tokenize(text)) {
      expect(word !== '' && start >= reached && end > start && end <= text.length).toBe(true);
      reached = end;
    }
  };
  fc.assert(fc.property(fc.string({ unit: 'binary', maxLength: 40 }), check), {
    seed: 1,
    numRuns: 500,
  });
});

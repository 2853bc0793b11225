import { parseHandle } from './handle';

test.each([
  'layla_q',
  ' @layla_q\n',
  '＠ｌａｙｌａ＿ｑ',
  '\u2066@layla_q\u2069',
  'x.com/layla_q',
  'https://mobile.twitter.com/layla_q/status/1?s=20',
])('%j names layla_q', (typed) => {
  expect(parseHandle(typed)).toBe('layla_q');
});

test.each(['', '@', 'two words', 'a'.repeat(16), '../me', 'https://example.com/layla_q'])(
  '%j names nobody',
  (typed) => expect(parseHandle(typed)).toBeNull(),
);

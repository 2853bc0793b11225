import type { Post, TextRange } from '../post/types';
import { fold } from './fold';

export interface Token extends TextRange {
  /** Folded, and without a possessive ending. */
  word: string;
  /** One character of a script that is written without spaces, such as Japanese or Thai. */
  unspaced: boolean;
}

const SCRIPTS = ['Han', 'Hiragana', 'Katakana', 'Thai', 'Lao', 'Khmer', 'Myanmar'];
const UNSPACED = `[${SCRIPTS.map((name) => `\\p{Script=${name}}`).join('')}ーｰ]`;
const LETTER = `(?:(?!${UNSPACED})[\\p{L}\\p{N}]\\p{M}*)`;
const POSSESSIVE = /['’＇][sｓ]$/i;

const TOKEN = new RegExp(
  [
    `((?=[\\p{L}\\p{N}])${UNSPACED}[\\p{M}ﾞﾟ]*)`,
    `(\\p{Extended_Pictographic}|[\\u{1F1E6}-\\u{1F1FF}]{2})`, // An emoji or a flag
    `${LETTER}{1,2}[&＆]${LETTER}{1,2}(?:['’＇][sS])?(?!${LETTER})`, // R&D, but not tea&coffee
    `${LETTER}[#＃](?!${LETTER})`, // C#
    // .NET, don't, snake_case, C++
    `(?:(?<![^\\s(\\["“/])[.．](?=\\p{L}))?${LETTER}+(?:['’＇_]${LETTER}+)*(?:[+＋]{2})?`,
  ].join('|'),
  'gu',
);

// Most of any text is plain words with one space between them. These need no Unicode tables, and a
// whole stretch of them is split and lower-cased in one call.
const PLAIN_WORDS = /(?:[ ,.!?:;\n]*[ \n]#?|^)([A-Za-z0-9]+(?: [A-Za-z0-9]+)*)(?=[ ,.!?:;\n]|$)/y;

/** Every word of a text, with its place in that text. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (let end = 0; end < text.length;) {
    PLAIN_WORDS.lastIndex = TOKEN.lastIndex = end;
    const plain = PLAIN_WORDS.exec(text);
    if (plain) {
      const words = plain[1] ?? '';
      let start = PLAIN_WORDS.lastIndex - words.length;
      for (const word of words.toLowerCase().split(' ')) {
        end = start + word.length;
        tokens.push({ word, start, end, unspaced: false });
        start = end + 1;
      }
    } else {
      const found = TOKEN.exec(text);
      if (!found) break;
      end = TOKEN.lastIndex;
      const word = found[2] ?? fold(found[0].replace(POSSESSIVE, ''));
      tokens.push({ word, start: found.index, end, unspaced: found[1] !== undefined });
    }
  }
  return tokens;
}

export type PostText = Pick<Post, 'text' | 'entities'>;

/** The words of a post, leaving out its links and @handles. */
export function tokenizePost({ text, entities }: PostText): Token[] {
  let prose = text;
  for (const { kind, start, end } of entities) {
    if (kind === 'link' || kind === 'mention')
      prose = prose.slice(0, start) + ' '.repeat(end - start) + prose.slice(end);
  }
  return tokenize(prose);
}

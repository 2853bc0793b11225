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

const TOKEN = new RegExp(
  [
    `([A-Za-z0-9]+)(?=[ ,\\n]|$)`, // Most words: these need no Unicode tables.
    `((?=[\\p{L}\\p{N}])${UNSPACED}[\\p{M}ﾞﾟ]*)`,
    `(\\p{Extended_Pictographic}|[\\u{1F1E6}-\\u{1F1FF}]{2})`, // An emoji or a flag
    `${LETTER}{1,2}[&＆]${LETTER}{1,2}(?:['’＇][sS])?(?!${LETTER})`, // R&D, but not tea&coffee
    `${LETTER}[#＃](?!${LETTER})`, // C#
    // .NET, don't, snake_case, C++
    `(?:(?<![^\\s(\\["“/])[.．](?=\\p{L}))?${LETTER}+(?:['’＇_]${LETTER}+)*(?:[+＋]{2})?`,
  ].join('|'),
  'gu',
);

/** Every word of a text, with its place in that text. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (let found = TOKEN.exec(text); found; found = TOKEN.exec(text)) {
    tokens.push({
      word: found[1]?.toLowerCase() ?? found[3] ?? fold(found[0]).replace(/'s$/, ''),
      start: found.index,
      end: TOKEN.lastIndex,
      unspaced: found[2] !== undefined,
    });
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

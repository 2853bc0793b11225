import { linksOf } from '../post/facts';
import type { Post, TextRange } from '../post/types';
import { tokenize, tokenizePost, type Token } from '../words/tokenize';

/** Stands between words that a phrase may not join. */
const BREAK = '  ';
/** Enough to single out any entry, and well within what one SQL statement can test. */
const MOST_PHRASES = 64;
const SIGN = /[\p{P}\p{Sm}\p{Sc}\p{Sk}]/gu;
const ADDRESS = /^(?:https?:\/\/(?:www\.)?|www\.)([^/?#]*).*/is;

const hostOf = (text: string) => text.replace(ADDRESS, '$1');
const signsIn = (text: string) => [...new Set(text.match(SIGN))];

/** Words with a space before each, so that finding a phrase or a prefix is finding a substring. */
function spell(tokens: readonly Token[]): string {
  let spelling = '';
  let last: Token | undefined;
  for (const token of tokens) {
    const parted = last?.unspaced && token.unspaced && last.end < token.start;
    spelling += (parted ? BREAK : ' ') + token.word;
    last = token;
  }
  return spelling;
}

export const wordsIn = (spelling: string) => [...new Set(spelling.split(' ').filter(Boolean))];

const fieldsOf = (post: Post): Token[][] => [
  tokenizePost(post),
  tokenize(post.author.name),
  tokenize(post.author.handle),
  ...post.entities.flatMap((entity) =>
    entity.kind === 'mention' ? [tokenize(entity.handle)] : [],
  ),
  ...linksOf(post).map((url) => tokenize(hostOf(url))),
  ...(post.quoted ? fieldsOf(post.quoted) : []),
];

/** All that an entry can be found by. */
export function spellEntry(post: Post, notes: readonly string[]): string {
  const fields = [...fieldsOf(post), ...notes.map(tokenize)].map(spell);
  return [...fields, '', ...signsIn(post.text + notes.join(''))].join(' ');
}

/**
 * What an entry must contain to match: one spelling for each piece of the query. No character is
 * an operator. Signs are passed over beside words, and looked for when they are all that was typed.
 */
export function spellQuery(query: string): string[] {
  const phrases = query
    .split(/\s+/)
    .map((piece) => spell(tokenize(hostOf(piece))))
    .filter(Boolean);
  return phrases.length > 0
    ? [...new Set(phrases)].slice(0, MOST_PHRASES)
    : signsIn(query).map((sign) => ` ${sign}`);
}

/** The words of a text that a query finds: in order, and never overlapping. */
export function queryRanges(text: string, query: string): TextRange[] {
  const phrases = spellQuery(query).map((spelling) => ({
    spelling,
    length: spelling.split(/ +/).length - 1,
  }));
  if (phrases.length === 0) return [];
  const ranges: TextRange[] = [];
  const tokens = tokenize(text);
  tokens.forEach(({ start }, at) => {
    for (const { spelling, length } of phrases) {
      const run = tokens.slice(at, at + length);
      if (!spell(run).startsWith(spelling)) continue;
      const end = run.at(-1)?.end ?? start;
      const last = ranges.at(-1);
      if (last && start <= last.end) last.end = Math.max(last.end, end);
      else ranges.push({ start, end });
    }
  });
  return ranges;
}

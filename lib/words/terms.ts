import { fold } from './fold';
import { tokenize } from './tokenize';

export const LONGEST_TERM = 80;

/** A #hashtag, $cashtag or @handle. Such a term matches that entity, and never plain words. */
export const isTag = (term: string) =>
  /^(?:#[\p{L}\p{N}_][\p{L}\p{N}\p{M}_・\u200c]*|\$[a-z]{1,6}|@\w{1,15})$/iu.test(term);

/** Equal for two terms that match the same posts. */
export const termKey = (term: string) =>
  isTag(term)
    ? fold(term)
    : tokenize(term)
        .map((token) => token.word)
        .join(' ');

export interface TermProblem {
  kind: 'noWords' | 'link' | 'badTag' | 'tooLong' | 'tooMany';
  term: string;
}

const QUOTED_OR_BARE = /["“”„«「]([^"“”„«»「」]*)["“”»」]|[^"“”„«»「」,;、،\r\n\t]+/g;

/** Quotes keep a phrase whole. Outside them, commas and line ends part terms, and tags stand alone. */
function split(input: string): string[] {
  const text = input
    // NFKC would take apart a common Thai and Lao vowel, and the network would not know the word.
    .replace(/[^\u0e33\u0eb3]+/g, (run) => run.normalize('NFKC'))
    .toLowerCase()
    .replace(/(^|[\s,;"“])#[# ]*/g, '$1#');
  return [...text.matchAll(QUOTED_OR_BARE)]
    .flatMap(([bare, quoted]) => quoted ?? bare.split(/(?:^|\s)((?:[#@]|\$(?=[a-z]))\S*)/))
    .flatMap((piece) => (piece.startsWith('#') ? piece.split(/(?=#.)/) : piece))
    .map((piece) => piece.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function tidy(piece: string): string {
  if (isTag(piece)) return piece;
  const tokens = tokenize(piece);
  const start = tokens[0]?.start ?? 0;
  const sign = /[#@$]/.test(piece.charAt(start - 1)) ? 1 : 0;
  return piece.slice(start - sign, tokens.at(-1)?.end ?? 0);
}

function problemWith(term: string): TermProblem['kind'] | null {
  if (!term) return 'noWords';
  if (/https?:\/\//.test(term)) return 'link';
  if (/^[#@]/.test(term) && !isTag(term)) return 'badTag';
  return term.length > LONGEST_TERM ? 'tooLong' : null;
}

/** Adds what a person typed or pasted to a list of terms. Repeats are dropped without complaint. */
export function addTerms(existing: readonly string[], input: string, most = Infinity) {
  const terms = new Map(existing.map((term) => [termKey(term), term]));
  const refused: TermProblem[] = [];
  for (const piece of split(input)) {
    const term = tidy(piece);
    const kind = problemWith(term);
    if (kind) refused.push({ kind, term: piece });
    else if (terms.has(termKey(term))) continue;
    else if (terms.size >= most) refused.push({ kind: 'tooMany', term });
    else terms.set(termKey(term), term);
  }
  return { terms: [...terms.values()], refused };
}

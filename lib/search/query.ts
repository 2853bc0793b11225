import { isTag } from '../words/terms';
import { tokenize } from '../words/tokenize';

export interface Search {
  /** In the network's syntax. Null when the text gives nothing to look for. */
  query: string | null;
  /** The words, phrases and tags that a result holds. */
  terms: string[];
}

const PIECE = /(-?)(?:"([^"]*)"?|([^\s"]+))/g;
const ACCOUNT = /^(from|to):@?(\w{1,15})$/i;
const FILTER = /^(?:is:(?:reply|quote|verified)|has:(?:media|images|links)|lang:[a-z]{2,3})$/i;

/** One spelling for each search, whatever keyboard typed it. */
export const tidySearch = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[“”„«»「」]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();

/**
 * Reads a search as people type it. Tags, phrases, `-`, `OR` and a few named operators keep their
 * meaning. All else is quoted, so that a stray `and` or bracket is only text.
 */
export function readSearch(text: string): Search {
  const groups: string[][] = [];
  const limits: string[] = [];
  const terms: string[] = [];
  let either = false;

  for (const [, minus, phrase, bare = ''] of tidySearch(text).matchAll(PIECE)) {
    if (bare === 'OR' && !minus) {
      either = true;
      continue;
    }
    const word = bare.replace(/^\(+|[),;.!?]+$/g, '');
    const plain = (phrase ?? word).replace(/\\/g, ' ').trim();
    const isOperator = ACCOUNT.test(word) || FILTER.test(word);
    if (tokenize(plain).length === 0 && !isTag(word) && !/\p{So}|:\/\//u.test(plain)) continue;
    const operator = word.replace(ACCOUNT, '$1:$2').toLowerCase();
    const piece = isOperator ? operator : isTag(word) ? word : `"${plain}"`;

    // The network refuses a negation or a filter that stands alone, even on one side of an OR.
    if (minus || FILTER.test(word)) limits.push(`${minus}${piece}`);
    else {
      groups.push([...((either && groups.pop()) || []), piece]);
      if (!isOperator) terms.push(plain);
    }
    either = false;
  }

  const wanted = groups.map((group) => (group[1] ? `(${group.join(' OR ')})` : group[0]));
  return { query: wanted.length > 0 ? [...wanted, ...limits].join(' ') : null, terms };
}

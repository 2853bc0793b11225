import type { Entity, TextRange } from '../post/types';
import { fold } from './fold';
import { isTag } from './terms';
import { tokenize, tokenizePost, type PostText, type Token } from './tokenize';

export interface Rule {
  terms: readonly string[];
  excludedTerms?: readonly string[];
  /** `any` unless given. */
  matchMode?: 'any' | 'all';
}

export interface Match<R> {
  rule: R;
  /** The rule's terms that the post has, in the order that they were found. */
  terms: string[];
}

interface Hit extends TextRange {
  term: string;
}

function addTo<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value) {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

function tagOf(entity: Entity): string {
  if (entity.kind === 'link') return '';
  if (entity.kind === 'mention') return `@${entity.handle}`;
  return (entity.kind === 'hashtag' ? '#' : '$') + entity.tag;
}

const touch = (left: Token, right: Token) =>
  left.unspaced && right.unspaced && left.end === right.start;

/** Where the phrase that starts at token `at` ends, or -1 if the text goes on differently. */
function phraseEnd(phrase: Token[], tokens: Token[], at: number, post: PostText): number {
  let last: [wanted: Token, found: Token] | undefined;
  for (const wanted of phrase) {
    const found = tokens[at++];
    if (found?.word !== wanted.word) return -1;
    if (last) {
      const { end } = last[1];
      if (touch(last[0], wanted) && !touch(last[1], found)) return -1;
      if (post.entities.some((skipped) => skipped.start >= end && skipped.end <= found.start))
        return -1;
    }
    last = [wanted, found];
  }
  return last?.[1].end ?? -1;
}

/** Files terms under their first word, so that a post costs one look-up a word however many there are. */
function createFinder(terms: readonly string[]) {
  const byTag = new Map<string, string[]>();
  const byFirstWord = new Map<string, { term: string; phrase: Token[] }[]>();
  for (const term of new Set(terms)) {
    const phrase = tokenize(term);
    if (isTag(term)) addTo(byTag, fold(term), term);
    else if (phrase[0]) addTo(byFirstWord, phrase[0].word, { term, phrase });
  }

  return (post: PostText): Hit[] => {
    const hits: Hit[] = [];
    const tokens = byFirstWord.size > 0 ? tokenizePost(post) : [];
    tokens.forEach(({ word, start }, at) => {
      byFirstWord.get(word)?.forEach(({ term, phrase }) => {
        const end = phraseEnd(phrase, tokens, at, post);
        if (end >= 0) hits.push({ term, start, end });
      });
    });
    for (const entity of post.entities) {
      const { start, end } = entity;
      byTag.get(fold(tagOf(entity)))?.forEach((term) => hits.push({ term, start, end }));
    }
    return hits;
  };
}

/** Compiles rules into one function that names every rule a post satisfies. */
export function createMatcher<R extends Rule>(rules: readonly R[]) {
  const find = createFinder(rules.flatMap((rule) => rule.terms.concat(rule.excludedTerms ?? [])));
  const rulesByTerm = new Map<string, R[]>();
  for (const rule of rules) for (const term of rule.terms) addTo(rulesByTerm, term, rule);

  return (post: PostText): Match<R>[] => {
    const found: string[] = [];
    const matches: Match<R>[] = [];
    for (const { term } of find(post)) {
      if (found.includes(term)) continue;
      found.push(term);
      rulesByTerm.get(term)?.forEach((rule) => {
        const match = matches.find((other) => other.rule === rule);
        if (match) match.terms.push(term);
        else matches.push({ rule, terms: [term] });
      });
    }
    const isFound = (term: string) => found.includes(term);
    return matches.filter(
      ({ rule }) =>
        (rule.matchMode !== 'all' || rule.terms.every(isFound)) &&
        !rule.excludedTerms?.some(isFound),
    );
  };
}

/** Where terms occur in a post's text: in order, and joined where they overlap. */
export function matchRanges(post: PostText, terms: readonly string[]): TextRange[] {
  const ranges: TextRange[] = [];
  for (const { start, end } of createFinder(terms)(post).sort((a, b) => a.start - b.start)) {
    const last = ranges.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    // A keyword found in a hashtag is highlighted with its sign.
    else ranges.push({ start: /[#＃]/.test(post.text.charAt(start - 1)) ? start - 1 : start, end });
  }
  return ranges;
}

import { isTag } from '../words/terms';
import type { MatchRule } from './rules';

/** Excluded terms get this much of each query. Those left out are still applied by the matcher. */
const EXCLUSION_ROOM = 200;

/** Quoted, `or` and `from:mira` are only words. The network has no escape for a quote mark. */
const literal = (term: string) =>
  isTag(term) ? term : `"${term.replace(/["“”\\]/g, ' ').trim()}"`;

/** Joins parts into as few strings as fit in `room`. */
function pack(parts: string[], joiner: string, room: number): string[] {
  const packed: string[] = [];
  for (const part of parts) {
    const last = packed.at(-1);
    if (last && (last + joiner + part).length <= room) packed.splice(-1, 1, last + joiner + part);
    else packed.push(part);
  }
  return packed;
}

/** Network queries that together find at least what the rule matches. */
export function queriesFor(
  { terms, excludedTerms, matchMode }: MatchRule,
  longest: number,
): string[] {
  const negated = excludedTerms.map((term) => ` -${literal(term)}`);
  const [without = ''] = pack(negated, '', EXCLUSION_ROOM);
  const room = longest - without.length - '()'.length;
  // A post with all of the terms has the first few, so one query is enough for `all`.
  const groups =
    matchMode === 'all'
      ? pack(terms.map(literal), ' ', room).slice(0, 1)
      : pack(terms.map(literal), ' OR ', room);
  return groups.map((group) => (without ? `(${group})${without}` : group));
}

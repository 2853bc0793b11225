import type { TextRange } from '../post/types';
import { queryRanges } from './search';

/** Even fully escaped, this many characters fit in one synced record. */
const LONGEST_PART = 40_000;
const EXCERPT = { lead: 40, length: 240 };

/** Moves a cut back so that it does not fall inside an emoji or a rare letter. */
const safeCut = (text: string, at: number) => at - Number(/[\udc00-\udfff]/.test(text.charAt(at)));

/** SQLite would end the text at a NUL. */
export const storable = (text: string) => text.replace(/\r\n?/g, '\n').replaceAll('\0', '');

/** A note as it is saved: nothing if it is blank, and several parts if it is very long. */
export function partsOfNote(typed: string): string[] {
  const parts: string[] = [];
  let rest = storable(typed).trim();
  while (rest.length > LONGEST_PART) {
    const breaks = ['\n', ' '].map((space) => rest.lastIndexOf(space, LONGEST_PART));
    const cut = breaks.find((at) => at > LONGEST_PART / 2) ?? safeCut(rest, LONGEST_PART);
    parts.push(rest.slice(0, cut).trimEnd());
    rest = rest.slice(cut).trimStart();
  }
  return rest ? [...parts, rest] : parts;
}

export interface Excerpt {
  text: string;
  ranges: TextRange[];
}

/** A few lines of the first note that a query finds, or else of the latest note. */
export function excerptOf(notes: readonly string[], query: string): Excerpt | null {
  const found = notes.find((note) => queryRanges(note, query).length > 0);
  const note = found ?? notes.at(-1);
  if (!note) return null;
  const match = found ? (queryRanges(found, query)[0]?.start ?? 0) : 0;
  const from = safeCut(note, Math.max(0, match - EXCERPT.lead));
  const lead = note.slice(from, match);
  const to = safeCut(note, from + EXCERPT.length);
  const text = [
    from > 0 ? `…${lead.replace(/^\S*\s+/, '')}` : lead,
    note.slice(match, to),
    to < note.length ? '…' : '',
  ]
    .join('')
    .replace(/\s+/g, ' ');
  return { text, ranges: queryRanges(text, query) };
}

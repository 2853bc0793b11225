import type { Entity, TextRange } from './types';
import type { WireEntities } from './wire';

export type WireLink = WireEntities['urls'][number];

type Meaning = Entity extends infer Each
  ? Each extends Entity
    ? Omit<Each, keyof TextRange>
    : never
  : never;

interface Span extends TextRange {
  meaning: Meaning;
  link?: WireLink;
}

const ESCAPES: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>' };
const SIGNS = { hashtag: '#＃', cashtag: '$', mention: '@＠' };

export const isWebAddress = (url: string | undefined): url is string =>
  /^https?:\/\//i.test(url ?? '');

/**
 * Turns the network's text into what a reader sees, with each entity moved to its new place.
 * Links for which `isHidden` holds are taken out.
 */
export function readText(
  raw: string,
  wire: WireEntities | undefined,
  isHidden: (link: WireLink) => boolean = () => false,
): { text: string; entities: Entity[] } {
  // Long posts and bios may come unescaped, which a bare `&`, `<` or `>` gives away.
  const escaped = !/[<>]|&(?!amp;|lt;|gt;)/.test(raw);
  const entities: Entity[] = [];
  let text = '';
  let cursor = 0;
  const copyUpTo = (end: number) => {
    const plain = text ? raw.slice(cursor, end) : raw.slice(cursor, end).trimStart();
    text += escaped ? plain.replace(/&(?:amp|lt|gt);/g, (code) => ESCAPES[code] ?? code) : plain;
  };

  for (const { start, end, meaning, link } of wire ? findSpans(raw, wire) : []) {
    // Each picture of a post has an entity of its own on the same address.
    if (start < cursor) continue;
    copyUpTo(start);
    cursor = end;
    if (link && isHidden(link)) {
      if (/\s/.test(raw.charAt(end))) text = text.replace(/ $/, '');
      continue;
    }
    const shown = link?.display_url || raw.slice(start, end);
    entities.push({ start: text.length, end: text.length + shown.length, ...meaning });
    text += shown;
  }
  copyUpTo(raw.length);
  return { text: text.trimEnd(), entities };
}

function findSpans(raw: string, wire: WireEntities): Span[] {
  const spans: Span[] = [];
  const addSigned = (meaning: Meaning & { kind: keyof typeof SIGNS }, word: string, at = 0) => {
    const start = locate(raw, at, (index) => {
      const end = index + 1 + word.length;
      return (
        SIGNS[meaning.kind].includes(raw.charAt(index)) &&
        raw.slice(index + 1, end).toLowerCase() === word.toLowerCase() &&
        !/[a-z\d]/i.test(raw.charAt(end))
      );
    });
    if (start !== null) spans.push({ start, end: start + 1 + word.length, meaning });
  };

  for (const { tag, start } of wire.hashtags) addSigned({ kind: 'hashtag', tag }, tag, start);
  for (const { tag, start } of wire.cashtags) addSigned({ kind: 'cashtag', tag }, tag, start);
  for (const { username: handle, start } of wire.mentions)
    addSigned({ kind: 'mention', handle }, handle, start);
  for (const link of wire.urls) {
    const url = [link.expanded_url, link.url].find(isWebAddress);
    const start = locate(raw, link.start ?? 0, (index) => raw.startsWith(link.url, index));
    if (url && start !== null)
      spans.push({ start, end: start + link.url.length, meaning: { kind: 'link', url }, link });
  }
  return spans.sort((a, b) => a.start - b.start);
}

/**
 * Offsets count code points of the escaped text, but that is undocumented for long posts and bios.
 * So an offset only says where to start looking, and the nearest place that fits wins.
 */
function locate(raw: string, codePoints: number, fits: (index: number) => boolean): number | null {
  let expected = 0;
  for (let passed = 0; passed < codePoints && expected < raw.length - 1; passed++)
    expected += (raw.codePointAt(expected) ?? 0) > 0xffff ? 2 : 1;
  for (let distance = 0; distance <= raw.length; distance++) {
    for (const index of [expected - distance, expected + distance])
      if (index >= 0 && index < raw.length && fits(index)) return index;
  }
  return null;
}

import type { Entity, TextRange } from './types';

export interface Span extends TextRange {
  entity: Entity | undefined;
  highlighted: boolean;
}

/** Cuts a text wherever an entity or a highlight starts or ends. */
export function spansOf(
  text: string,
  entities: readonly Entity[],
  highlights: readonly TextRange[],
): Span[] {
  const edges = [...entities, ...highlights].flatMap((range) => [range.start, range.end]);
  const starts = [...new Set([0, ...edges])].filter((at) => at < text.length).sort((a, b) => a - b);
  return starts.map((start, index) => {
    const covers = (range: TextRange) => range.start <= start && start < range.end;
    return {
      start,
      end: starts[index + 1] ?? text.length,
      entity: entities.find(covers),
      highlighted: highlights.some(covers),
    };
  });
}

const FIRST_LETTER = /^(?:@\w+|\P{L})*(\p{L})/u;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** A text runs the way of its first letter, not counting the handles that open a reply. */
export const directionOf = (text: string) =>
  RIGHT_TO_LEFT.test(FIRST_LETTER.exec(text)?.[1] ?? '') ? 'rtl' : 'ltr';

/** Markup, as opposed to text. */
export interface Html {
  markup: string;
}

type Content = Html | string | number | false | null | undefined | readonly Content[];

function markupOf(content: Content): string {
  if (content === false || content == null) return '';
  if (typeof content !== 'object')
    return String(content).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return 'markup' in content ? content.markup : content.map(markupOf).join('');
}

/** A template whose every string is escaped, in text and in quoted attributes alike. */
export const markup = (pieces: TemplateStringsArray, ...contents: Content[]): Html => ({
  markup: pieces.map((piece, index) => piece + markupOf(contents[index])).join(''),
});

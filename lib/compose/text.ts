/**
 * Text as it is sent. The network refuses three non-characters, which arrive unseen in pasted
 * text, and trims the ends itself.
 */
export const outgoingText = (text: string) =>
  text
    .replace(/[\uFEFF\uFFFE\uFFFF]/g, '')
    .replace(/\r\n?/g, '\n')
    .trim();

export const isBlank = (draft: { text: string; photos: readonly unknown[] }) =>
  outgoingText(draft.text) === '' && draft.photos.length === 0;

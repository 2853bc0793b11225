import { withDoubleText, withLongWords } from './disguises';

/** The ways that the audit shows each screen. Those hardest on a layout are also pictured. */
export const VIEWS = {
  ltr: [
    { name: 'phone', width: 390, height: 844, axe: true },
    { name: 'double-text', width: 390, height: 844, disguise: withDoubleText, pictured: true },
    { name: 'long-words', width: 390, height: 844, disguise: withLongWords, pictured: true },
    { name: 'small-phone', width: 320, height: 568, pictured: true },
    { name: 'landscape', width: 844, height: 390, pictured: true },
    { name: 'tablet', width: 768, height: 1024 },
    { name: 'tablet.double-text', width: 768, height: 1024, disguise: withDoubleText },
    { name: 'tablet.long-words', width: 768, height: 1024, disguise: withLongWords },
    { name: 'tablet.landscape', width: 1024, height: 768, scheme: 'dark', axe: true },
    { name: 'large-tablet', width: 1366, height: 1024, scheme: 'dark' },
  ],
  rtl: [
    { name: 'rtl', width: 390, height: 844, pictured: true },
    { name: 'tablet.rtl', width: 1024, height: 768, pictured: true },
  ],
};

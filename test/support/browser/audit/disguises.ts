import type { Page } from '@playwright/test';
import { colorsOf, TYPE_SCALE } from '@/components/ui/theme/tokens';
import { en } from '@/locales/en';

// Each of these changes the page from outside, and returns the way to change it back.

async function addStyles(page: Page, css: string) {
  await page.evaluate((text) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(text);
    document.adoptedStyleSheets.push(sheet);
  }, css);
  return () => page.evaluate(() => void document.adoptedStyleSheets.pop());
}

const THEMED = '[style*="--accent"]';

const rule = (selector, variables) =>
  `${selector} { ${variables.map(([name, value]) => `--${name}: ${value} !important;`).join('')} }`;

export const withAccent = (page: Page, scheme, accent) =>
  addStyles(page, rule(THEMED, Object.entries(colorsOf(scheme, accent))));

const typeScale = (factor) =>
  Object.entries(TYPE_SCALE).flatMap(([name, [size, leading]]) => [
    [`size-${name}`, `${size * factor}px`],
    [`leading-${name}`, `${leading * factor}px`],
  ]);

/** As on a phone set to 200%, where a screen's title stops growing at 130%. */
export const withDoubleText = (page: Page) =>
  addStyles(page, rule(THEMED, typeScale(2)) + rule(':has(> [aria-level="1"])', typeScale(1.3)));

const stringsOf = (value) =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(stringsOf);

/** Matches any sentence of the app's own, whatever is filled into it. */
const OWN_WORDS = stringsOf(en)
  .map((text) => text.split(/{{.*?}}/))
  .filter((parts) => /\p{L}{2}/u.test(parts.join('')))
  .map((parts) => parts.map((part) => part.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')).join('.{1,40}'))
  .join('|');

/** A pseudo-locale: doubled vowels make the app's own words about 40% longer. */
export async function withLongWords(page: Page) {
  const changed = await page.evaluateHandle((pattern) => {
    const own = new RegExp(`^(${pattern})$`);
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const changes = [];
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const before = node.nodeValue;
      if (!own.test(before)) continue;
      node.nodeValue = before.replace(/[aeiou]/gi, '$&$&\u0308').normalize();
      changes.push({ node, before, after: node.nodeValue });
    }
    return changes;
  }, OWN_WORDS);
  return () =>
    changed.evaluate((changes) => {
      for (const { node, before, after } of changes)
        if (node.nodeValue === after) node.nodeValue = before;
    });
}

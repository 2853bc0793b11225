import path from 'node:path';
import sharp from 'sharp';
import { test as base } from './fixtures';

export { expect } from '@playwright/test';
export * from './actions';

const SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1112, height: 844 } };
const SCHEMES = ['light', 'dark'];
const GAP = 12;

/** Runs in the page, until its pictures have loaded and its animations have ended. */
async function settle() {
  const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
  // A list measures its rows over several frames after a resize.
  for (let frame = 0; frame < 8; frame++) await new Promise(requestAnimationFrame);
  const isSeen = (image) =>
    image.checkVisibility() && image.getBoundingClientRect().top < innerHeight;
  const pictures = [...document.images].filter(isSeen).map((image) => image.decode());
  const animations = document
    .getAnimations()
    .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
    .map(({ finished }) => finished);
  await Promise.race([
    Promise.allSettled([document.fonts.ready, ...pictures, ...animations]),
    pause(3000),
  ]);
}

/** One picture of them all, with a row for each colour scheme. */
function joinIntoSheet(shots, sizes) {
  const rowHeight = Math.max(...sizes.map(({ height }) => height)) + GAP;
  const leftOf = (column) => sizes.slice(0, column).reduce((x, { width }) => x + width + GAP, GAP);
  const sheet = { width: leftOf(sizes.length), height: GAP + rowHeight * SCHEMES.length };
  return sharp({ create: { ...sheet, channels: 3, background: 'gray' } }).composite(
    shots.map((input, index) => ({
      input,
      left: leftOf(Math.floor(index / SCHEMES.length)),
      top: GAP + rowHeight * (index % SCHEMES.length),
    })),
  );
}

export const test = base.extend({
  networkOptions: [{ world: 'sample', arrivals: false }, { option: true }],
  sizes: [SIZES, { option: true }],
  /** A project that sets `{ check(page, label) }` has each view checked instead of pictured. */
  audit: [null, { option: true }],

  /** Shows the page as it stands at each size, light and dark, and saves the pictures. */
  async shoot({ page, sizes, audit }, use, { file }) {
    const area = path.basename(file, '.screens.ts');

    async function picture(label, size) {
      const shot = await page.screenshot({ path: `screens/${area}/${label}.png` });
      return sharp(shot).resize(size).toBuffer();
    }

    await use(async (name) => {
      const before = page.viewportSize();
      const shots = [];
      for (const [device, size] of Object.entries(sizes)) {
        await page.setViewportSize(size);
        for (const colorScheme of SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await page.evaluate(settle);
          const label = `${name}.${device}.${colorScheme}`;
          if (audit) await audit.check(page, `${area}/${label}`);
          else shots.push(await picture(label, size));
        }
      }
      if (!audit)
        await joinIntoSheet(shots, Object.values(sizes)).toFile(`screens/${area}.${name}.png`);
      await page.setViewportSize(before);
      await page.emulateMedia({ colorScheme: 'light' });
      await page.evaluate(settle);
    });
  },
});

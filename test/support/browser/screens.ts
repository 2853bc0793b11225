import path from 'node:path';
import { expect, type Locator } from '@playwright/test';
import sharp from 'sharp';
import { auditScreen } from './audit';
import { test as base } from './fixtures';
import { settle } from './settle';

export { expect };
export * from './actions';

/** Waits for any match to show. The screens beneath the open one may hold others. */
export const shown = (locator: Locator) =>
  expect(locator.filter({ visible: true }).first()).toBeVisible();

const SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1112, height: 844 } };
const SCHEMES = ['light', 'dark'];
const GAP = 12;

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

async function pictureScreen(page, area, name) {
  const shots = [];
  for (const [device, size] of Object.entries(SIZES)) {
    await page.setViewportSize(size);
    for (const colorScheme of SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await settle(page);
      const file = `screens/${area}/${name}.${device}.${colorScheme}.png`;
      const shot = await page.screenshot({ path: file });
      shots.push(await sharp(shot).resize(size).toBuffer());
    }
  }
  await joinIntoSheet(shots, Object.values(SIZES)).toFile(`screens/${area}.${name}.png`);
}

export const test = base.extend({
  networkOptions: [{ world: 'sample', arrivals: false }, { option: true }],
  /** A project that sets `ltr` or `rtl` has each screen audited instead of pictured. */
  audit: [null, { option: true }],

  /** Shows the page as it stands at each size, light and dark, and saves the pictures. */
  async shoot({ page, audit }, use, { file }) {
    const area = path.basename(file, '.screens.ts');
    await use(async (name) => {
      const before = page.viewportSize();
      if (audit) await auditScreen(page, `${area}.${name}`, audit);
      else await pictureScreen(page, area, name);
      await page.setViewportSize(before);
      await page.emulateMedia({ colorScheme: 'light' });
      await settle(page);
    });
  },

  /** Presses a control, shoots the sheet that it opens, and closes that. */
  async shootSheet({ page, shoot }, use) {
    await use(async (name, control) => {
      await control.click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await shoot(name);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    });
  },
});

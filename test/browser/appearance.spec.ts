import { colorsOf } from '@/components/ui/theme/tokens';
import { card, expect, signIn, test } from '../support/browser';
import { press } from '../support/browser/feed';

const rgb = (hex) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')})`;
const sizeOf = (text) => text.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));

test('the theme, accent and text size apply at once, everywhere, and outlast a reload', async ({
  page,
  network,
}) => {
  network.addPost({ text: 'Opened the #kiln' });
  await signIn(page);
  await press(page, 'Settings');
  await press(page, 'Appearance');
  const sample = page.getByText('#keepsake', { exact: true });
  const expectLook = (text, scheme, accent) =>
    expect(text).toHaveCSS('color', rgb(colorsOf(scheme, accent)['accent-ink']));

  for (const [choice, colorScheme, shown] of [
    ['System', 'dark', 'dark'],
    ['System', 'light', 'light'],
    ['Light', 'dark', 'light'],
    ['Dark', 'light', 'dark'],
  ]) {
    await page.getByText(choice, { exact: true }).click();
    await page.emulateMedia({ colorScheme });
    await expectLook(sample, shown, 'sky');
  }
  for (const accent of ['Slate', 'Sky', 'Emerald', 'Violet', 'Amber', 'Rose']) {
    await press(page, accent, 'radio');
    await expectLook(sample, 'dark', accent.toLowerCase());
  }
  let size = 0;
  for (const name of ['Small', 'Medium', 'Large', 'Largest']) {
    await press(page, name, 'radio');
    await expect(page.getByRole('radio', { name, exact: true })).toBeChecked();
    expect(await sizeOf(sample)).toBeGreaterThan(size);
    size = await sizeOf(sample);
  }

  await page.goto('/timeline');
  const tag = card(page).getByText('#kiln', { exact: true });
  await expectLook(tag, 'dark', 'rose');
  expect(await sizeOf(tag)).toBe(size);
});

import { expect, signIn, test } from '../support/browser/screens';

test('settings and appearance', async ({ page, shoot }) => {
  await signIn(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Sync now' })).toBeVisible();
  await shoot('settings');
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Violet' }).click();
  await shoot('appearance');
});

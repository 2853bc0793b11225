import { expect, signIn, test } from '../support/browser/screens';

test('settings and appearance', async ({ page, shoot }) => {
  await signIn(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByText('Up to date')).toBeVisible();
  await shoot('settings');
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Violet' }).click();
  await shoot('appearance');
});

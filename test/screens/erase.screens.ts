import { button } from '../support/browser/diary';
import { expect, signIn, test } from '../support/browser/screens';

test('erasing the account', async ({ page, shoot }) => {
  await page.context().route('**/sync/pull*', (route) => route.fulfill({ status: 500 }));
  await signIn(page);
  await page.goto('/settings');
  await button(page, 'Erase account').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await shoot('question');

  await button(page.getByRole('dialog'), 'Erase account').click();
  await expect(button(page, 'Erase anyway')).toBeVisible();
  await shoot('not-whole');

  await button(page, 'Erase anyway').click();
  await expect(button(page, 'Open diary')).toBeVisible();
  await shoot('done');
});

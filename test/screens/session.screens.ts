import { button, expect, shown, signIn, test } from '../support/browser/screens';

test('welcome', async ({ page, shoot }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Connect account' })).toBeVisible();
  await shoot('welcome');

  await page.getByRole('button', { name: 'Connect account' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText("Sign-in didn't complete")).toBeVisible();
  await shoot('incomplete');
});

test('leaving', async ({ page, network, shoot, shootSheet }) => {
  await signIn(page);
  await page.goto('/settings');
  await shootSheet('sign-out', button(page, 'Sign out'));
  await shootSheet('delete-local-data', button(page, 'Delete local data'));

  network.revokeTokens();
  await page.goto('/messages');
  await expect(page.getByRole('button', { name: 'Open diary' })).toBeVisible();
  await shoot('lost');
  await page.getByRole('button', { name: 'Open diary' }).click();
  await shown(page.getByText('Your diary still works'));
  await shoot('lost-diary');
});

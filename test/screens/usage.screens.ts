import { card, expect, signIn, test } from '../support/browser/screens';

test.use({ backendOptions: { env: { DAILY_BUDGET: '3' } } });

test('usage and limits', async ({ page, network, shoot }) => {
  await signIn(page);
  await expect(card(page).first()).toBeVisible();
  await page.goto('/settings/usage');
  await expect(page.getByText('Posts read')).toBeVisible();
  await shoot('usage');
  await page.getByRole('textbox', { name: 'Daily budget' }).fill('lots');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Type an amount in dollars')).toBeVisible();
  await page.getByText('X bills each post').scrollIntoViewIfNeeded();
  await shoot('invalid');
  await page.getByRole('textbox', { name: 'Daily budget' }).fill('0');
  await page.keyboard.press('Enter');
  await page.getByText('The budget is zero').hover();
  await shoot('no-budget');
  network.fail('home', { status: 429 });
  await page.goto('/timeline');
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByText('Feed paused until')).toBeVisible();
  await shoot('paused');
});

test('a day with nothing billed', async ({ page, network, shoot }) => {
  network.fail(['home', 'mentions', 'messages'], { status: 503 });
  await signIn(page);
  await page.goto('/settings/usage');
  await page.getByText('Nothing has been billed today').hover();
  await shoot('nothing');
});

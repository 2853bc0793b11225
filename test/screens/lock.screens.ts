import { expect, signIn, test } from '../support/browser/screens';

// A browser is not offered the lock. With the setting stored, it draws what a phone draws.
test('the app lock', async ({ page, shoot }) => {
  await page.addInitScript(() =>
    localStorage.setItem('persist:device', JSON.stringify({ preferences: '{"appLock":true}' })),
  );
  await signIn(page);
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'App lock', checked: true }).hover();
  await shoot('setting');

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(page.getByRole('heading', { name: 'Tuckbird is locked' })).toBeVisible();
  await shoot('locked');
});

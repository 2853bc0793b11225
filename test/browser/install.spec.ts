import { card, expect, goOffline, signIn, test } from '../support/browser';

test('the browser finds the web app installable', async ({ page, context }) => {
  await page.goto('/');
  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');

  // A test's browser profile counts as a private window, where nothing can be installed.
  expect(installabilityErrors.map(({ errorId }) => errorId)).toEqual(['in-incognito']);
});

test('with every server gone, the app reloads with its posts, pictures and unvisited screens', async ({
  page,
  context,
  network,
  servers,
}) => {
  network.addPost({ author: 'ada', text: 'Fresh from the kiln', photos: 1 });
  const picture = card(page, 'Fresh from the kiln').locator('img[src*="/media/"]');
  const isDrawn = () => picture.evaluate((image) => image.naturalWidth > 0);
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await signIn(page);
  await expect.poll(isDrawn).toBe(true);

  await goOffline(page);
  await servers.close();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await page.reload();

  await expect.poll(isDrawn).toBe(true);
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toEqual(['loaded']);
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Appearance' })).toBeVisible();
});

test("the installed app leaves the backend's own pages to the backend", async ({ page }) => {
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);

  expect((await page.goto('/diary')).fromServiceWorker()).toBe(true);
  expect((await page.goto('/health')).fromServiceWorker()).toBe(false);
});

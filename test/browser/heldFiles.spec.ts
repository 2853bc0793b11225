import { expect, signIn, test } from '../support/browser';

/** Does what a closed tab's database worker does until the browser gets round to ending it. */
const HOLDER = `(async () => {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('expo-sqlite');
  const { value: file } = await folder.values().next();
  while (!self.held) self.held = await file.createSyncAccessHandle().catch(() => null);
  postMessage('held');
})()`;

test.use({ serviceWorkers: 'block' });

test('the app opens once a closed tab has let go of the database', async ({ page, context }) => {
  await signIn(page);
  await page.route('/holder', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/holder');
  await page.evaluate((script) => {
    globalThis.holder = new Worker(URL.createObjectURL(new Blob([script])));
    return new Promise((resolve) => (globalThis.holder.onmessage = () => resolve()));
  }, HOLDER);

  const next = await context.newPage();
  await next.goto('/timeline');
  await next.waitForEvent('load');
  await page.close();
  await expect(next.getByText('No posts yet')).toBeVisible();
});

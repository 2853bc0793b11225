import { card, expect, signIn, swipe, test } from '../support/browser';
import { button, openDiary } from '../support/browser/diary';

const rowsIn = async ({ store }, table) =>
  (await store.selectFrom(table).selectAll().execute()).length;

async function erase(page) {
  await page.goto('/settings');
  await button(page, 'Erase account').click();
  await button(page.getByRole('dialog'), 'Erase account').click();
}

test('erasing signs out both devices, each keeps its diary, and a sign-in uploads it again', async ({
  page,
  network,
  backend,
  openDevice,
}) => {
  test.slow();
  network.addPost({ author: 'ada', text: 'Cone 10, at last', photos: 1 });
  await signIn(page);
  await swipe(card(page, 'Cone 10'), 'right');
  // The post's photo and its author's avatar.
  await expect.poll(() => rowsIn(backend, 'sync_image_uses'), { timeout: 30_000 }).toBe(2);
  const tablet = await openDevice();
  await signIn(tablet);
  await openDiary(tablet);
  await expect(card(tablet, 'Archived')).toContainText('Cone 10');

  await erase(page);
  await expect(page.getByText('Your account is erased from the server')).toBeVisible();
  for (const table of ['accounts', 'sessions', 'sync_records', 'sync_images'])
    expect(await rowsIn(backend, table)).toBe(0);
  await expect.poll(() => page.context().cookies()).toEqual([]);

  await tablet.reload();
  await button(tablet, 'Open diary').click();
  await expect(card(tablet, 'Archived')).toContainText('Cone 10');

  await signIn(page);
  await expect.poll(() => rowsIn(backend, 'sync_images')).toBe(2);
  const third = await openDevice();
  await signIn(third);
  await openDiary(third);
  await expect(card(third, 'Archived')).toContainText('Cone 10');
});

test('a device that cannot finish syncing asks again', async ({ page, backend }) => {
  await page.context().route('**/sync/pull*', (route) => route.fulfill({ status: 500 }));
  await signIn(page);
  await erase(page);
  await expect(page.getByText('only on the server will be lost')).toBeVisible();
  expect(await rowsIn(backend, 'accounts')).toBe(1);

  await button(page, 'Erase anyway').click();
  await button(page, 'Open diary').click();
  expect(await rowsIn(backend, 'accounts')).toBe(0);
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await button(page, 'Settings').click();
  await button(page, 'Delete local data').click();
  await expect(page.getByRole('dialog')).toContainText('the server has no copy');
  await button(page.getByRole('dialog'), 'Delete local data').click();
  await expect(button(page, 'Connect account')).toBeVisible();
  await expect(button(page, 'Open diary')).toBeHidden();
});

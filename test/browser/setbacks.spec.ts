import { card, expect, signIn, swipe, test } from '../support/browser';
import { button, openDiary, pushOf } from '../support/browser/diary';
import { press } from '../support/browser/feed';

test.beforeEach(async ({ page, network }) => {
  network.addPost({ text: 'The kiln is warm', photos: [{ alt: 'A kiln' }] });
  await signIn(page);
  await expect(card(page)).toBeVisible();
});

async function keepAndSync(page) {
  await swipe(card(page), 'right');
  await pushOf(page, 'entry:');
}

test('when the app cannot catch up on opening, the saved posts say so', async ({
  page,
  network,
}) => {
  const notice = page.getByText('Showing saved posts. X is having trouble.');
  const lift = network.fail('home', { status: 503 });
  network.addPost();
  await page.reload();
  await expect(notice).toBeVisible();
  await expect(card(page, 'The kiln is warm')).toBeVisible();

  lift();
  await press(page, 'Retry');
  await expect(notice).toBeHidden();
});

test('a session that ends during Refresh is explained once, with no error over it', async ({
  page,
  network,
}) => {
  network.fail('home', { status: 401 });
  await press(page, 'Refresh');
  await expect(button(page, 'Open diary')).toBeVisible();
  const notices = await page.getByRole('status').allInnerTexts();
  expect(notices.join()).not.toContain('Something went wrong');
});

test('a post that went out while the page reloaded is confirmed', async ({ page, network }) => {
  network.fail('createPost', { after: true, delay: 60_000 });
  await press(page, 'Compose');
  await page.getByRole('textbox', { name: 'Post text' }).fill('Firing tonight');
  await press(page, 'Post');
  await expect.poll(() => network.postsBy()).toHaveLength(1);
  await page.reload();
  await expect(page.getByRole('status').getByText('Your waiting post was sent')).toBeVisible();
  expect(network.postsBy()).toHaveLength(1);
});

test("the browser's Back closes a picture or a sheet, and only then the screen", async ({
  page,
}) => {
  await card(page).getByText('The kiln is warm').click();
  await expect(page).toHaveURL(/\/post\//);
  for (const opener of [/A kiln/, /Post options/]) {
    await page.getByRole('button', { name: opener }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await browserBack(page);
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page).toHaveURL(/\/post\//);
  }
  await browserBack(page);
  await expect(page).toHaveURL('/timeline');
});

/** Presses the browser's own button. `page.goBack` would wait for a navigation that is called off. */
async function browserBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('a new device that cannot sync does not pass its empty diary for the whole', async ({
  page,
  openDevice,
}) => {
  await keepAndSync(page);
  const other = await openDevice();
  await other.context().route('**/sync/**', (route) => route.abort());
  await signIn(other);
  await openDiary(other);
  await expect(other.getByText(/has yet to arrive. The server can't be reached/)).toBeVisible();

  await other.context().unroute('**/sync/**');
  await other.reload();
  await expect(card(other, 'The kiln is warm')).toBeVisible();
});

test('a note being written hears, in view, that its entry was deleted elsewhere', async ({
  page,
  openDevice,
}) => {
  await keepAndSync(page);
  const other = await openDevice({ viewport: { width: 390, height: 500 } });
  await signIn(other);
  for (const device of [page, other]) {
    await openDiary(device);
    await device.getByText(/^Archived \w+ \d/).click();
  }
  await press(other, 'Add note');
  await other.keyboard.type('Cone ten');
  await press(page, 'Delete entry');
  await button(page.getByRole('dialog'), 'Delete entry').click();
  await expect(other.getByText(/deleted on another device/)).toBeInViewport({ timeout: 45_000 });
});

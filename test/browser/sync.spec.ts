import sharp from 'sharp';
import { card, expect, goOffline, goOnline, signIn, swipe, test } from '../support/browser';
import { addNote, addPhoto, button, openDiary, pushOf } from '../support/browser/diary';
import { photosMadeWith } from '../support/photos';
import { leaveOffAt } from '../support/browser/feed';

/** Longer than the wait between two cycles. */
const ONE_CYCLE = { timeout: 30_000 };

test('Acceptance 10: a photo reaches another device and shows offline; a delete follows within a cycle', async ({
  page,
  network,
  openDevice,
}) => {
  test.slow();
  const openEntry = async (device) => {
    await openDiary(device);
    await card(device, 'Archived').getByText('Low tide').click();
  };
  network.addPost({ author: 'ada', text: 'Low tide at the pier' });
  await signIn(page);
  await swipe(card(page, 'Low tide'), 'right');
  await openEntry(page);
  await addNote(page, 'Bring the wide lens');
  const photo = await photosMadeWith(sharp).small();
  await Promise.all([pushOf(page, String.raw`\"kind\":\"image\"`), addPhoto(page, photo)]);

  const tablet = await openDevice();
  await signIn(tablet);
  await openEntry(tablet);
  await expect(tablet.getByAltText('Your photo')).toBeVisible();
  await goOffline(tablet);
  await tablet.reload();
  await expect(tablet.getByTestId('annotation').first()).toContainText('Bring the wide lens');
  await expect(tablet.getByAltText('Your photo')).toHaveJSProperty('naturalWidth', 320);

  await Promise.all([tablet.waitForResponse('**/sync/pull*'), goOnline(tablet)]);
  await button(tablet, 'Back').click();
  await openDiary(tablet);
  await expect(card(tablet, 'Archived')).toHaveCount(1);
  await button(page, 'Delete entry').click();
  await button(page.getByRole('dialog'), 'Delete entry').click();
  await expect(card(tablet, 'Archived')).toHaveCount(0, ONE_CYCLE);
  expect(JSON.stringify(network.log)).not.toContain('lens');
});

test('Settings says what is waiting and why, and Sync now sends it', async ({ page, network }) => {
  network.addPost({ author: 'ada', text: 'Low tide at the pier' });
  await page.context().route('**/sync/push', (route) => route.fulfill({ status: 503 }));
  await signIn(page);
  await swipe(card(page, 'Low tide'), 'right');
  await button(page, 'Settings').click();
  await expect(page.getByText(/error 503.*\s+1 change waiting/)).toBeVisible(ONE_CYCLE);

  await page.context().unroute('**/sync/push');
  await button(page, 'Sync now').click();
  await expect(page.getByText('Up to date')).toBeVisible(ONE_CYCLE);
  await expect(page.getByText(/^Last synced \w+ \d+/)).toBeVisible();

  await goOffline(page);
  await button(page, 'Sync now').click();
  await expect(page.getByText(/You're offline\s+Last synced/)).toBeVisible();
});

test('another device offers to continue from the post being read', async ({
  page,
  network,
  openDevice,
}) => {
  network.addPosts(40, (n) => ({ author: 'ada', text: `Firing number ${n}.` }));
  await leaveOffAt(page, 'number 20.');

  const tablet = await openDevice();
  await signIn(tablet);
  await tablet.getByRole('button', { name: /^Continue/ }).click();
  await expect(card(tablet, 'number 21.')).toBeInViewport();
});

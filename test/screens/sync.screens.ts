import { leaveOffAt } from '../support/browser/feed';
import { button, card, expect, goOffline, signIn, test } from '../support/browser/screens';

const HALF_DONE = {
  records: [],
  cursor: 'next',
  more: true,
  progress: 0.42,
  purgedThrough: 0,
  missingImages: [],
  receipt: null,
  reset: null,
};

test('status', async ({ page, shoot }) => {
  await signIn(page);
  await page.goto('/settings');
  await expect(page.getByText('Up to date')).toBeVisible();

  await page.context().route('**/sync/pull*', (route) => route.fulfill({ status: 503 }));
  await page.getByRole('button', { name: 'Sync now' }).click();
  await expect(page.getByText('Not synced')).toBeVisible();
  await shoot('failed');
});

test('a new device that cannot sync', async ({ page, shoot }) => {
  await page.context().route('**/sync/pull*', (route) => route.fulfill({ status: 503 }));
  await signIn(page);
  await page.getByRole('tab', { name: 'Collections' }).click();
  await expect(page.getByText('has yet to arrive')).toBeVisible();
  await shoot('not-arrived');
});

test('first sync', async ({ page, shoot }) => {
  // The second page never comes, which holds the first sync still.
  await page.context().route('**/sync/pull*', async (route) => {
    if (!route.request().url().includes('since=next')) await route.fulfill({ json: HALF_DONE });
  });
  await signIn(page);
  await page.getByRole('tab', { name: 'Diary' }).click();
  await expect(page.getByText('Fetching your diary: 42%')).toBeVisible();
  await shoot('firstSync');
  await goOffline(page);
  await expect(page.getByText('The rest arrives when')).toBeVisible();
  await shoot('firstSync-offline');
});

test('the place that another device reached', async ({ page, network, openDevice, shoot }) => {
  network.addPosts(40, (n) => ({ author: 'odile_clay', text: `Firing number ${n}.` }));
  await leaveOffAt(await openDevice(), 'number 20.');
  await signIn(page);
  await expect(page.getByRole('button', { name: /^Continue/ })).toBeVisible();
  await shoot('continue');
});

test('changes that wait', async ({ page, shoot, shootSheet }) => {
  await page.context().route('**/sync/pull*', () => {});
  await signIn(page);
  await page.getByRole('tab', { name: 'Diary' }).click();
  await expect(page.getByText('Looking for anything')).toBeVisible();
  await shoot('looking');
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await button(card(page).first(), 'Archive').click();
  await button(page, 'Settings').click();
  await expect(page.getByText('1 change waiting')).toBeVisible();
  await shoot('waiting');
  await shootSheet('would-be-lost', button(page, 'Delete local data'));
});

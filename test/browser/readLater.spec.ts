import { READ_LATER_TOKEN } from '@/dev/readLater';
import { button, expect, goOffline, goOnline, signIn, test as base } from '../support/browser';
import { connectReadeck, LINK, withReadLater } from '../support/browser/readLater';

const test = withReadLater(base);

test('Save link leads to connecting an account, then saves, with Retry after a failure', async ({
  page,
  network,
  service,
}) => {
  const { id } = network.addPost({ author: 'ada', text: `Worth an hour ${LINK}` });
  await signIn(page);
  await page.goto(`/post/${id}`);
  await button(page, 'Save link').click();
  await button(page, 'Connect a read-later account').click();

  await connectReadeck(page, 'not an address');
  await expect(page.getByText('Enter a web address')).toBeVisible();
  await connectReadeck(page, service.url, 'wrong');
  await expect(page.getByText('The service refused the token')).toBeVisible();
  await connectReadeck(page, service.url);
  await expect(page.getByText('Account connected')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(READ_LATER_TOKEN);

  await page.goBack();
  await goOffline(page);
  await button(page, 'Save link').click();
  const sheet = page.getByRole('dialog');
  await button(sheet, 'Readeck').click();
  await expect(sheet).toContainText("You're offline");

  await goOnline(page);
  await expect(page.getByText('Offline', { exact: true })).toHaveCount(0);
  service.failNext({ status: 503 });
  await button(sheet, 'Retry').click();
  await expect(sheet).toContainText("The service isn't answering");
  await button(sheet, 'Retry').click();
  await expect(page.getByText('Saved to 127.0.0.1')).toBeVisible();
  expect(service.saved).toEqual([{ service: 'readeck', body: { url: LINK } }]);
});

test('an account connected on one device is listed, and removed, on another', async ({
  page,
  openDevice,
  service,
  backend,
}) => {
  await signIn(page);
  await page.goto('/settings/read-later');
  await connectReadeck(page, service.url);
  await expect(page.getByText('Account connected')).toBeVisible();

  const tablet = await openDevice();
  await signIn(tablet);
  await tablet.goto('/settings/read-later');
  await button(tablet, /^Remove 127/).click();
  await button(tablet, 'Remove account').click();
  await expect(tablet.getByText('No accounts yet')).toBeVisible();
  expect(await backend.store.selectFrom('read_later_accounts').selectAll().execute()).toEqual([]);
});

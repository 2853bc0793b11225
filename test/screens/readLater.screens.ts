import { connectReadeck, LINK, withReadLater } from '../support/browser/readLater';
import { test as base, button, expect, signIn } from '../support/browser/screens';

const test = withReadLater(base);

test('read later', async ({ page, network, service, shoot, shootSheet }) => {
  const { id } = network.addPost({ author: 'ada', text: `Worth an hour of your Sunday ${LINK}` });
  await signIn(page);
  await page.goto(`/post/${id}`);
  await shootSheet('no-account', page.getByRole('button', { name: 'Save link' }));
  await page.context().route('**/api/read-later', (route) => route.abort());
  await page.goto('/settings/read-later');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await shoot('failed');
  await page.context().unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await connectReadeck(page, 'my server', 'half a token');
  await expect(page.getByText('Enter a web address')).toBeVisible();
  await shoot('invalid');
  await connectReadeck(page, service.url, 'wrong');
  await expect(page.getByText('The service refused the token')).toBeVisible();
  await shoot('refused');

  await connectReadeck(page, service.url);
  await expect(page.getByText('Account connected')).toBeVisible();
  await page.getByRole('radio', { name: 'Other' }).click();
  await shoot('accounts');
  await shootSheet('remove', page.getByRole('button', { name: /^Remove/ }));

  await page.goto(`/post/${id}`);
  await page.getByRole('button', { name: 'Save link' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await shoot('picker');
  await service.close();
  await button(page, 'Readeck').click();
  await expect(page.getByText('Link not saved')).toBeVisible();
  await shoot('not-saved');
});

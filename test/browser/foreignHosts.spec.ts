import { once } from 'node:events';
import { createServer } from 'node:http';
import { card, expect, signIn, test } from '../support/browser';
import { button } from '../support/browser/diary';
import { chooseZip } from '../support/browser/files';
import { archivedTweet, pack, xArchive } from '../support/zips';

test('the content policy keeps an imported picture’s host from being called', async ({
  browser,
}) => {
  const calls = [];
  const stranger = createServer((request, reply) => reply.end(void calls.push(request.url)));
  await once(stranger.listen(0, '127.0.0.1'), 'listening');
  const photo = `http://127.0.0.1:${stranger.address().port}/media/pier.jpg`;

  // The usual page would fail the test for the very refusal that it expects.
  const page = await browser.newPage();
  await signIn(page);
  await page.goto('/settings/transfer');
  const archive = xArchive({ tweets: [archivedTweet('High tide', { photo })] });
  await button(page, 'Import an X archive').click();
  await chooseZip(page, 'Posts and likes', pack(archive));
  await expect(page.getByText('Import finished')).toBeVisible();

  const refusal = page.waitForEvent('console', (message) => message.text().includes(photo));
  await page.goto('/diary');
  await expect(card(page, 'High tide')).toBeVisible();
  expect((await refusal).text()).toContain('Content Security Policy');
  await page.close();
  stranger.close();
  expect(calls).toEqual([]);
});

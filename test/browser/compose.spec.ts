import sharp from 'sharp';
import { card, expect, goOffline, goOnline, signIn, swipe, test } from '../support/browser';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const field = (page) => page.getByRole('textbox', { name: 'Post text' });
const posted = (network) => network.postsBy().map((post) => post.typed);

async function write(page, text) {
  await button(page, 'Compose').click();
  await field(page).fill(text);
}

async function addressOpenedBy(control) {
  const [popup] = await Promise.all([
    control.page().context().waitForEvent('page'),
    control.click(),
  ]);
  await popup.waitForURL(/intent/);
  return new URL(popup.url());
}

test('Acceptance 8: 281 characters disable Post and the counter shows -1', async ({
  page,
  network,
}) => {
  await signIn(page);
  await write(page, ' \n');
  await expect(button(page, 'Post')).toBeDisabled();
  await field(page).fill('a'.repeat(281));
  await expect(page.getByText('-1', { exact: true })).toBeVisible();
  await expect(button(page, 'Post')).toBeDisabled();

  await field(page).press('Backspace');
  await button(page, 'Post').dblclick();
  await expect(card(page, 'aaaa')).toBeVisible();
  expect(network.calls('createPost')).toHaveLength(1);
});

test('Acceptance 9: denied, the location toggle reverts and says "Location off"', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await signIn(page);
  await write(page, 'Somewhere');
  await page.getByRole('switch', { name: 'Location' }).click();
  await expect(page.getByText('Location off', { exact: true })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Location' })).not.toBeChecked();
});

test('a post carries the place that was shown, and photos with alt text', async ({
  page,
  context,
  network,
}) => {
  const point = { latitude: 48.856613, longitude: 2.352222 };
  network.addPost({ place: network.addPlace({ name: 'Le Marais', ...point }) });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(point);
  await signIn(page);
  await write(page, 'Rooftops');
  await page.getByRole('switch', { name: 'Location' }).click();
  await expect(page.getByTestId('place')).toContainText('Le Marais');

  const buffer = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (
    await chooser
  ).setFiles(Array(4).fill({ name: 'roof.png', mimeType: 'image/png', buffer }));
  await button(page, 'Describe photo 4').click();
  await page.getByRole('textbox', { name: 'Alt text' }).fill('Zinc roofs');
  await button(page, 'Done').click();
  await expect(button(page, 'Add photo')).toBeDisabled();
  await button(page, 'Post').click();

  await expect(page.getByText('Posted', { exact: true })).toBeVisible();
  const [post] = network.postsBy();
  expect(post.placeId).toBeDefined();
  expect(network.mediaOf(post).map(({ alt }) => alt ?? '')).toEqual(['', '', '', 'Zinc roofs']);
  await button(page, 'Compose').click();
  await expect(page.getByRole('switch', { name: 'Location' })).not.toBeChecked();
  await expect(field(page)).toBeEmpty();
});

test('offline and across a reload, a posted text goes out and a typed one waits', async ({
  page,
  network,
}) => {
  await signIn(page);
  await goOffline(page);
  await write(page, 'From the tunnel');
  await button(page, 'Post').click();
  await expect(page.getByText('1 post is waiting to be sent')).toBeVisible();
  await write(page, 'Half a thought');
  await button(page, 'Close').click();
  await expect(page.getByText('Saved to Drafts')).toBeVisible();
  await button(page, 'Review').click();
  await expect(page.getByTestId('draft')).toHaveCount(2);

  await page.reload();
  await expect(page.getByTestId('draft')).toHaveText([/Half a thought/, /Queued.*From the tunnel/]);
  await goOnline(page);
  await expect(page.getByTestId('draft')).toHaveCount(1);
  expect(posted(network)).toEqual(['From the tunnel']);

  await button(page, 'Edit').click();
  await expect(field(page)).toHaveValue('Half a thought');
  await page.keyboard.type(', finished');
  await button(page, 'Close').click();
  await expect(page.getByTestId('draft')).toContainText('Half a thought, finished');
  await button(page.getByTestId('draft'), 'Discard').click();
  await button(page, 'Discard draft').click();
  await expect(page.getByText('No drafts')).toBeVisible();
});

test('a queued post that goes out while it is open closes its editor', async ({
  page,
  network,
}) => {
  await signIn(page);
  await goOffline(page);
  await write(page, 'Only once');
  await button(page, 'Post').click();
  await button(page, 'Review').click();
  await button(page, 'Edit').click();
  await expect(field(page)).toHaveValue('Only once');
  await goOnline(page);
  await expect(page.getByText('No drafts')).toBeVisible();
  expect(posted(network)).toEqual(['Only once']);
});

test('a failed post stays with its reason, and Retry sends it', async ({ page, network }) => {
  await signIn(page);
  network.fail('createPost', { status: 503, times: 1 });
  await write(page, 'Second time lucky');
  await button(page, 'Post').click();
  await expect(page.getByText("X didn't confirm this")).toBeVisible();
  await expect(field(page)).toHaveValue('Second time lucky');
  await button(page, 'Retry').click();
  await expect(card(page, 'Second time lucky')).toBeVisible();
  expect(posted(network)).toEqual(['Second time lucky']);

  network.fail('createPost', { problem: 'noCredit' });
  await write(page, 'Never mind');
  await button(page, 'Post').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await button(page, 'Discard').click();
  await button(page, 'Discard draft').click();
  await expect(field(page)).toBeHidden();
  await expect(page.getByText(/wasn't sent|Saved to Drafts/)).toBeHidden();
});

test('on a self-serve plan, a like and a reply continue on X', async ({ page, network }) => {
  const { id } = network.addPost({ text: 'Tea or coffee?' });
  await signIn(page, 'selfServe');
  await button(card(page), 'Like').click();
  const like = await addressOpenedBy(button(page, 'Continue on X'));
  expect(like.searchParams.get('tweet_id')).toBe(id);
  await expect(button(card(page), 'Like')).toBeVisible();

  await swipe(card(page), 'left');
  await expect(page.getByText('Replying to @ada')).toBeVisible();
  await field(page).fill('Tea & toast + #jam');
  await button(page, 'Post').click();
  const reply = await addressOpenedBy(button(page, 'Continue on X'));
  expect(Object.fromEntries(reply.searchParams)).toEqual({
    in_reply_to: id,
    text: 'Tea & toast + #jam',
  });
});

test('a post can be liked, reposted, and deleted by its author', async ({ page, network }) => {
  network.addPost({ author: 'wren', text: 'A typo', counts: { likes: 4 } });
  await signIn(page);
  await button(card(page), 'Like').click();
  await expect(button(card(page), 'Unlike')).toContainText('5');
  await button(card(page), 'Repost').click();
  await button(card(page), 'Undo repost').click();
  await expect.poll(() => network.calls('unrepost').length).toBe(1);

  await card(page)
    .getByRole('button', { name: /options|more/i })
    .click();
  await button(page, 'Delete post').click();
  await expect(page.getByText('Delete this post?')).toBeVisible();
  await button(page, 'Delete post').click();
  await expect(page.getByText('Post deleted')).toBeVisible();
  await expect(card(page)).toHaveCount(0);
  expect(posted(network)).toEqual([]);
});

import { button, card, expect, goOffline, signIn, test } from '../support/browser/screens';

const field = (page) => page.getByRole('textbox', { name: 'Post text' });

test('writing a post, a refused reply, and the drafts they leave', async ({
  page,
  context,
  network,
  shoot,
}) => {
  const point = { latitude: 55.67, longitude: -1.8 };
  const post = network.addPost({
    photos: 2,
    place: network.addPlace({ name: 'Holy Island', ...point }),
    text: 'Is the causeway clear yet?',
  });
  network.addPost({ place: network.addPlace({ name: 'Beal', ...point }), text: 'Waiting it out.' });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(point);
  await signIn(page, 'selfServe');
  const pictures = card(page, post.typed).locator('img[src*="/media/"]');
  await expect(pictures).toHaveCount(2);
  const files = [];
  for (const picture of await pictures.all()) {
    const reply = await page.request.get(await picture.getAttribute('src'));
    files.push({ name: 'walk.jpg', mimeType: 'image/jpeg', buffer: await reply.body() });
  }

  await button(page, 'Compose').click();
  await field(page).fill(
    'Crossed the sands with the tide at our heels. Worth every wet sock. #walking',
  );
  await page.getByRole('switch', { name: 'Location' }).click();
  await expect(page.getByTestId('place')).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (await chooser).setFiles(files);
  await expect(button(page, 'Describe photo 2')).toBeVisible();
  await shoot('post');
  await page.getByTestId('place').getByRole('button').click();
  await shoot('places');
  await button(page, 'Cancel').click();
  await button(page, 'Describe photo 1').click();
  await page.getByRole('textbox', { name: 'Alt text' }).fill('Poles marking a path over wet sand');
  await shoot('alt-text');
  await button(page, 'Done').click();
  await button(page, 'Close').click();

  await button(card(page, post.typed), 'Reply').click();
  await field(page).fill('Clear until four. Bring boots.');
  await button(page, 'Post').click();
  await expect(button(page, 'Continue on X')).toBeVisible();
  await shoot('refused-reply');
  await button(page, 'Close').click();

  await goOffline(page);
  await button(page, 'Compose').click();
  await field(page).fill('No signal out here, which is rather the point.');
  await button(page, 'Post').click();
  await expect(button(page, 'Review')).toBeVisible();
  await shoot('outbox');
  await button(page, 'Review').click();
  await expect(page.getByTestId('draft').first()).toBeVisible();
  await shoot('drafts');
  await page.getByTestId('draft').getByText('Crossed the sands').click();
  await expect(field(page)).toBeVisible();
  await shoot('draft-opened');
  await button(page, 'Discard').click();
  await shoot('discard');
});

test('a blank post, and one too long with no location', async ({ page, shoot }) => {
  await signIn(page);
  await button(page, 'Compose').click();
  await expect(field(page)).toBeVisible();
  await shoot('blank');
  await field(page).fill('One more thing about the tide tables. '.repeat(8));
  await page.getByRole('switch', { name: 'Location' }).click();
  await expect(page.getByText('Location off')).toBeVisible();
  await shoot('too-long');
});

test('deleting a post', async ({ page, network, shoot }) => {
  const { id } = network.addPost({ author: network.logins.full.handle, text: 'Too hasty.' });
  await signIn(page);
  await page.goto(`/post/${id}`);
  await button(page.getByTestId('opened-post'), 'Post options').click();
  await button(page, 'Delete post').click();
  await expect(page.getByText('Delete this post?')).toBeVisible();
  await shoot('delete');
});

test('a place that is not found, and a post that waits', async ({
  page,
  context,
  network,
  shoot,
}) => {
  let answer;
  network.fail(['search', 'searchAll'], { delay: new Promise((resolve) => (answer = resolve)) });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 57.6, longitude: -13.7 });
  await signIn(page);
  await button(page, 'Compose').click();
  await field(page).fill('Nothing but gannets.');
  await page.getByRole('switch', { name: 'Location' }).click();
  await expect(page.getByText('Finding places nearby')).toBeVisible();
  await shoot('finding');
  answer();
  await expect(page.getByText('will be posted without location')).toBeVisible();
  await shoot('no-place');
  await goOffline(page);
  await button(page, 'Post').click();
  await expect(page.getByText('1 post is waiting')).toBeVisible();
  await shoot('queued');
});

import { card, expect, signIn, test } from '../support/browser/screens';

const HOUR = 3_600_000;

test('a discussion', async ({ page, network, shoot }) => {
  const [oda, tam, ives] = ['Oda Brandt', 'Tam Reyes', 'Ives Moor'].map((name) =>
    network.addUser({ name, handle: name.toLowerCase().replace(' ', '_') }),
  );
  let at = Date.now() - 9 * HOUR;
  const say = (author, text, rest) => network.addPost({ author, text, at: (at += HOUR), ...rest });
  const gone = say(ives, 'Where to, this weekend?');
  const parent = say(tam, 'Has anyone walked the sea wall since it reopened?', { replyTo: gone });
  const focus = say(oda, 'This morning, at low tide. Go early. #coast https://example.org/tides', {
    replyTo: parent,
    photos: [{ alt: 'The sea wall at dawn, with the tide far out' }, { alt: 'The far headland' }],
  });
  const question = say(ives, 'How long did it take you?', { replyTo: focus });
  const answer = say(oda, 'Two hours, with a stop for tea.', { replyTo: question });
  say(tam, 'The tea is the point.', { replyTo: answer });
  say(ives, 'Saturday is settled, then.', { quote: focus });
  network.deletePost(gone);

  await signIn(page);
  await page.goto(`/post/${focus.id}`);
  await expect(page.getByText('The post before this one was deleted.')).toBeAttached();
  await shoot('post');
  await page.getByTestId('opened-post').getByRole('button', { name: 'Post options' }).click();
  await shoot('menu');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'The sea wall at dawn' }).click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await shoot('viewer');
  await page.keyboard.press('Escape');
  await page.getByTestId('opened-post').hover();
  await page.mouse.wheel(0, 2000);
  await expect(card(page, 'The tea is the point.')).toBeInViewport();
  await shoot('thread');
  await page.getByRole('tab', { name: 'Reactions' }).click();
  await expect(card(page, 'Saturday is settled')).toBeVisible();
  await shoot('reactions');
  await page.goto(`/post/${gone.id}`);
  await expect(page.getByText('Post unavailable')).toBeVisible();
  await shoot('unavailable');
});

test('a post with no replies', async ({ page, network, shoot }) => {
  const quote = network.addPost({ author: 'bea_grows', text: 'Mind the nettles.', video: true });
  const { id } = network.addPost({
    author: 'odile_clay',
    text: 'I did not mind the nettles.',
    photos: 1,
    sensitive: true,
    quote,
  });
  await signIn(page);
  await page.goto(`/post/${id}`);
  await expect(page.getByText('No replies yet')).toBeAttached();
  await shoot('no-replies');
});

test('a video', async ({ page, network, shoot }) => {
  const { id } = network.addPost({ author: 'bea_grows', text: 'The tide, turning.', video: true });
  const still = page.getByTestId('opened-post').getByTestId('post-media');
  const lift = network.fail('video', { status: 404 });
  await signIn(page);
  await page.goto(`/post/${id}`);
  await still.click();
  await expect(page.getByText("This video can't be played here")).toBeVisible();
  await shoot('video-failed');
  await page.keyboard.press('Escape');
  lift();
  await still.click();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await page.locator('video').evaluate((video) => video.pause());
  await shoot('video');
});

test('search', async ({ page, shoot }) => {
  await signIn(page);
  await page.goto('/search');
  await expect(page.getByText('Find posts')).toBeVisible();
  await shoot('search-start');
  await page.getByLabel('Search X').fill('#rust');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('highlight').first()).toBeVisible();
  await shoot('search-results');
  await card(page)
    .filter({ has: page.getByTestId('highlight') })
    .first()
    .click({ position: { x: 150, y: 20 } });
  await expect(page.getByTestId('opened-post')).toBeVisible();
  await shoot('search-opened');
  await page.goBack();
  await page.getByRole('button', { name: 'Clear' }).click();
  await expect(page.getByText('Recent searches')).toBeVisible();
  await shoot('search-recent');
});

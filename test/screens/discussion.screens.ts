import {
  button,
  card,
  expect,
  openFirstPost,
  signIn,
  test,
  wheelTo,
} from '../support/browser/screens';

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

test('search', async ({ page, network, shoot }) => {
  await signIn(page);
  await page.goto('/search');
  await expect(page.getByText('Find posts')).toBeVisible();
  await shoot('search-start');
  await page.getByLabel('Search X').fill('#rust');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('highlight').first()).toBeVisible();
  await shoot('search-results');
  await openFirstPost(page);
  await shoot('search-opened');
  await page.goBack();
  await page.getByRole('button', { name: 'Clear' }).click();
  await expect(page.getByText('Recent searches')).toBeVisible();
  await shoot('search-recent');
  await page.getByLabel('Search X').fill('@wren');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Open @wren')).toBeVisible();
  await shoot('search-handle');
  network.addPosts(30, (n) => ({ author: 'odile_clay', text: `Hour ${n}. #anagama` }));
  await page.goto('/search?query=anagama');
  await card(page).first().hover();
  await wheelTo(button(page, 'Show older posts'), 900);
  await shoot('search-more');
});

test('a discussion that X gives only part of', async ({ page, network, shoot }) => {
  async function show(name, { id }, text) {
    await page.goto(`/post/${id}`);
    await page.getByTestId('opened-post').hover();
    await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 60_000 });
    await wheelTo(page.getByText(text).first(), name === 'earlier' ? -900 : 900);
    await shoot(name);
  }
  const author = network.addUser({ name: 'Tam Reyes', handle: 'tam', followed: false });
  const say = (text, rest) => network.addPost({ author, text, ...rest });
  const old = say('Who walked it in the storm?', { at: Date.now() - 240 * HOUR });
  say('I did.', { replyTo: old, at: Date.now() - 239 * HOUR });
  const frayed = say('Which way round is best?');
  const withdrawn = say('Clockwise.', { replyTo: frayed });
  say('Only with the wind behind you.', { replyTo: withdrawn, counts: { replies: 3 } });
  network.deletePost(withdrawn);
  const busy = say('Say where you are walking today.');
  network.addPosts(120, (n) => ({ author, text: `Mile ${n}.`, replyTo: busy }));
  let last = say('Step 0');
  for (let step = 1; step < 30; step++)
    last = say(`Step ${step}`, { replyTo: last, at: Date.now() - (300 - step) * HOUR });

  await signIn(page);
  await show('too-old', old, "older reply can't be shown");
  await show('frayed', frayed, "Answers a post that isn't shown");
  await show('more', busy, 'Show earlier replies');
  await show('earlier', last, 'Show earlier posts');

  const regretted = say('Never again.');
  await page.goto(`/post/${regretted.id}`);
  await page.getByRole('tab', { name: 'Reactions' }).click();
  await expect(page.getByText('No reactions yet')).toBeVisible();
  await shoot('no-reactions');
  network.deletePost(regretted);
  await button(page, 'Refresh').click();
  await expect(page.getByText('You are reading a saved copy')).toBeVisible();
  await shoot('saved-copy');
});

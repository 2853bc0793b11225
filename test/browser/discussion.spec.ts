import { button, card, expect, goOffline, signIn, test } from '../support/browser';
import { scrollBy } from '../support/browser/feed';

const DAY = 86_400_000;
const opened = (page) => page.getByTestId('opened-post').filter({ visible: true });
const open = (page, text) => card(page, text).getByText(text).click();

test('a discussion shows ancestors, nested replies and reactions, also offline', async ({
  page,
  network,
}) => {
  for (const handle of ['ben', 'cy', 'dee']) network.addUser({ handle, followed: false });
  const root = network.addPost({ author: 'ben', text: 'Which clay?' });
  const focus = network.addPost({ author: 'ada', text: 'Stoneware, always', replyTo: root });
  const reply = network.addPost({ author: 'cy', text: 'Not porcelain?', replyTo: focus });
  network.addPost({ author: 'ben', text: 'Too fussy', replyTo: reply });
  network.addPost({ author: 'dee', text: 'She is right', quote: focus });
  await signIn(page);
  await page.goto(`/post/${focus.id}`);

  async function read() {
    await expect(opened(page)).toContainText('Stoneware, always');
    const place = (text) => card(page, text).boundingBox();
    await expect(card(page)).toHaveCount(3);
    await expect(async () => {
      const [first, second, third] = await Promise.all(['Which', 'porcelain', 'fussy'].map(place));
      expect([first.y < second.y, second.y < third.y, second.x < third.x]).not.toContain(false);
    }).toPass();
    await page.getByRole('tab', { name: 'Reactions' }).click();
    await expect(card(page, 'She is right')).toBeVisible();
  }
  await read();
  await goOffline(page);
  await page.reload();
  await read();
  await button(page, 'Refresh').click();
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();
});

test('the opened post stays in view under a long chain of ancestors', async ({ page, network }) => {
  network.addUser({ handle: 'ben', followed: false });
  let last = network.addPost({ author: 'ben', text: 'Step 0' });
  for (let step = 1; step <= 9; step++)
    last = network.addPost({ author: 'ben', text: `Step ${step}`, replyTo: last });
  await signIn(page);
  // The first visit fetches the chain, and the second finds it saved.
  for (let visit = 0; visit < 2; visit++) {
    await page.goto(`/post/${last.id}`);
    await expect(page.getByText('No replies yet')).toBeVisible();
    await expect(button(page, 'Refresh').getByRole('progressbar')).toBeHidden();
    await expect(opened(page)).toBeInViewport({ ratio: 1 });
  }
  await opened(page).hover();
  await page.mouse.wheel(0, -5000);
  await expect(card(page, 'Step 0')).toBeInViewport();
});

test('what X withholds is explained', async ({ page, network }) => {
  const at = Date.now() - 10 * DAY;
  const parent = network.addPost({ at });
  const focus = network.addPost({ at: at + 1000, replyTo: parent });
  network.addPost({ at: at + 2000, replyTo: focus });
  network.deletePost(parent);
  await signIn(page);
  await page.goto(`/post/${focus.id}`);
  await expect(page.getByText('The post before this one was deleted.')).toBeVisible();
  await expect(page.getByText("so 1 older reply can't be shown")).toBeVisible();
  for (const id of [parent.id, 'nonsense']) {
    await page.goto(`/post/${id}`);
    await expect(page.getByText('Post unavailable')).toBeVisible();
  }
});

test("a post's own screen has every action", async ({ page, network, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const text = 'Two reads\n\nhttps://example.com/one\nhttps://example.org/two';
  const post = network.addPost({ author: 'ada', text });
  await signIn(page);
  await open(page, '@ada');
  await expect(button(opened(page), 'Save link')).toHaveCount(2);
  await button(opened(page), 'Save link').last().click();
  await button(page.getByRole('dialog', { name: 'Save link' }), 'Cancel').click();

  for (const action of ['Archive', 'Unarchive', 'Like', 'Repost'])
    await button(opened(page), action).click();
  for (const action of ['Archive', 'Unlike', 'Undo repost'])
    await expect(button(opened(page), action)).toBeVisible();

  await button(opened(page), 'Post options').click();
  await button(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toBe(`${network.url}/ada/status/${post.id}`);

  await button(opened(page), 'Reply').click();
  await page.getByLabel('Post text').fill('Thank you');
  await button(page, 'Post').click();
  await button(card(page, 'Thank you'), 'Post options').click();
  await button(page, 'Delete post').click();
  await page.getByRole('button', { name: /^Delete/ }).click();
  await expect(card(page, 'Thank you')).toHaveCount(0);
  await expect.poll(() => network.postsBy().filter((each) => each.replyTo)).toEqual([]);
});

test('unarchiving a post with a note asks first', async ({ page, network }) => {
  network.addPost({ text: 'Worth keeping' });
  await signIn(page);
  await button(card(page), 'Archive').click();
  await button(card(page), 'Archived: open in diary').click();
  await button(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('For the spring firing');
  await button(page, 'Save').click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeHidden();
  await button(page, 'Back').click();

  await open(page, 'Worth keeping');
  await button(opened(page), 'Unarchive').click();
  await button(page, 'Cancel').click();
  await button(opened(page), 'Unarchive').click();
  await button(page, 'Delete entry').click();
  await expect(button(opened(page), 'Archive')).toBeVisible();
});

test('a hashtag opens a search that pages, is remembered, and can be collected', async ({
  page,
  network,
}) => {
  network.addUser({ handle: 'far', followed: false });
  const [oldest] = network.addPosts(26, (n) => ({ author: 'far', text: `Firing ${n}. #kiln` }));
  network.addPost({ text: 'Salt and soda #kiln' });
  await signIn(page);
  await page.getByRole('link', { name: '#kiln' }).click();
  await card(page, 'Firing 26.').hover();
  await page.mouse.wheel(0, 9000);
  await button(page, 'Show older posts').click();
  await expect(card(page, 'Firing 1.')).toBeVisible();

  const field = page.getByLabel('Search X');
  await field.fill('salt and (soda');
  await field.press('Enter');
  await expect(card(page).getByTestId('highlight')).toHaveText(['Salt', 'and', 'soda']);
  await field.fill(`https://twitter.com/far/status/${oldest.id}?s=20`);
  await field.press('Enter');
  await expect(opened(page)).toContainText('Firing 1.');

  await button(page, 'Back').click();
  await button(page, 'Clear').click();
  await button(page, '#kiln').click();
  await button(page, 'Collect this').click();
  await expect(button(page, 'Remove #kiln')).toBeVisible();
});

test('pictures open full screen with their descriptions, and zoom', async ({ page, network }) => {
  network.addPost({ photos: [{ alt: 'A pier' }, { alt: 'A gull' }] });
  await signIn(page);
  await button(page, 'A gull').click();
  const viewer = page.getByRole('dialog');
  const width = async () => (await viewer.getByAltText(/^A /).boundingBox()).width;
  await expect(viewer).toContainText(/A gull.*2 of 2/);
  await page.keyboard.press('ArrowLeft');
  await expect(viewer).toContainText(/A pier.*1 of 2/);

  async function dragLeft() {
    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(100, 400, { steps: 4 });
    await page.mouse.up();
  }
  await page.mouse.dblclick(200, 400);
  await expect.poll(width).toBeGreaterThan(700);
  await dragLeft();
  await expect(viewer).toContainText('1 of 2');
  await button(viewer, 'Next').click();
  await button(viewer, 'Previous').click();
  await expect.poll(width).toBe(390);
  await dragLeft();
  await expect(viewer).toContainText('2 of 2');
  await page.keyboard.press('Escape');
  await expect(viewer).toBeHidden();
});

test('a video plays, or says that it cannot', async ({ page, network }) => {
  network.addPost({ video: true });
  const lift = network.fail('video', { status: 404 });
  await signIn(page);
  await card(page).getByTestId('post-media').click();
  await expect(page.getByText("This video can't be played here")).toBeVisible();
  await button(page, 'Close').click();
  lift();
  await card(page).getByTestId('post-media').click();
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});

test('earlier replies, which land above those already read, are brought into view', async ({
  page,
  network,
}) => {
  const root = network.addPost({ text: 'Which glaze?' });
  const author = network.addUser({ handle: 'far', followed: false });
  network.addPosts(45, (n) => ({ author, text: `Answer ${n}.`, replyTo: root }));
  await signIn(page);
  await page.goto(`/post/${root.id}`);
  await expect(card(page, 'Answer 21.')).toBeVisible();
  const earlier = page.getByRole('button', { name: 'Show earlier replies' });
  await expect(async () => {
    await scrollBy(page, 2000);
    await expect(earlier).toBeInViewport({ timeout: 200 });
  }).toPass();
  await earlier.click();
  await expect(card(page, 'Answer 1.')).toBeInViewport();
});

import { card, expect, goOffline, signIn, test } from '../support/browser';
import {
  applyFilters,
  cardsInView,
  press,
  scrollBy,
  scrollTo,
  topOf,
} from '../support/browser/feed';
import { publish, START } from '../support/numbered';

const numbersInView = async (page) =>
  (await cardsInView(page)).map((text) => Number(/Post (\d+)\./.exec(text)[1]));
const dot = (page, text) => card(page, text).getByRole('img', { name: 'Unread' });
const badge = (page) => page.getByRole('tab', { name: 'Timeline' });

async function expectAt(page, text, top) {
  await expect.poll(async () => Math.abs((await topOf(page, text)) - top)).toBeLessThanOrEqual(2);
}

test('a post is read after a second in view, and Mark all read takes the rest', async ({
  page,
  network,
}) => {
  publish(network, 1, 60);
  await signIn(page);
  await expect(card(page, 'Post 60.')).toBeVisible();
  await expect(dot(page, 'Post 60.')).toBeHidden();
  await expect(badge(page)).toHaveText(/5\d/);

  await page.reload();
  await expect(badge(page)).toHaveText(/5\d/);
  await press(page, 'More options');
  await press(page, 'Mark all read');
  await expect(badge(page)).not.toHaveText(/\d/);
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});

test('Case (Timeline): post 120 stays in place while 80 arrive, after going back and after a relaunch', async ({
  page,
  network,
}) => {
  publish(network, 61, 130);
  await signIn(page);
  await scrollTo(page, 'Post 120.', 230);
  await press(page, 'More options');
  await press(page, 'Mark all read');
  await card(page, 'Post 120.').getByText('Post 120.').click();
  await expect(page).toHaveURL(/\/post\//);

  publish(network, 131, 210);
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('80 new')).toBeAttached();
  await press(page, 'Back');
  await expectAt(page, 'Post 120.', 230);

  await page.reload();
  await expectAt(page, 'Post 120.', 230);
  await expect(badge(page)).toHaveText(/80/);
  await press(page, '80 new');
  await expect(card(page, 'Post 210.')).toBeInViewport();
  await expect(page.getByText(/\d+ new/)).toBeHidden();
});

test('new posts do not move the list even at its very top', async ({ page, network }) => {
  publish(network, 1, 20);
  await signIn(page);
  const top = await topOf(page, 'Post 20.');
  publish(network, 21, 23);
  await press(page, 'Refresh');
  await expect(page.getByRole('button', { name: '3 new' })).toBeVisible();
  await expectAt(page, 'Post 20.', top);

  // The margin under post 21 is in view, and must not count as seeing it.
  await press(page, 'Mentions', 'tab');
  await press(page, 'Home', 'tab');
  await expect(page.getByRole('button', { name: '3 new' })).toBeVisible();
});

test('the place survives another feed, a filter that hides it, and rotation', async ({
  page,
  network,
}) => {
  publish(network, 1, 29);
  network.addPost({ author: 'ada', text: 'Post 30. https://example.org/a', at: START + 30_000 });
  publish(network, 31, 60);
  await signIn(page);
  await scrollTo(page, 'Post 30.', 150);
  await expect(dot(page, 'Post 30.')).toBeHidden();

  await press(page, 'Mentions', 'tab');
  await expect(page.getByText('No mentions')).toBeVisible();
  await press(page, 'Home', 'tab');
  await expectAt(page, 'Post 30.', 150);

  await applyFilters(page, 'Hide posts with links');
  await expect.poll(async () => (await numbersInView(page))[0]).toBe(29);
  await applyFilters(page, 'Hide posts with links');
  await expectAt(page, 'Post 30.', 150);

  await press(page, 'Diary', 'tab');
  await press(page, 'Timeline', 'tab');
  await expectAt(page, 'Post 30.', 150);

  for (const size of [
    { width: 740, height: 390 },
    { width: 1024, height: 768 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(size);
    await scrollBy(page, 0);
    await expectAt(page, 'Post 30.', 150);
  }
});

test('Case (Timeline): a gap survives a restart and a 429, and fills on a tap', async ({
  page,
  network,
}) => {
  publish(network, 1, 50);
  await signIn(page);
  await expect(card(page, 'Post 50.')).toBeVisible();
  publish(network, 51, 400);
  await press(page, 'Refresh');
  await expect(page.getByRole('button', { name: '100 new' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: '100 new' })).toBeVisible();
  await scrollBy(page, -260);
  await expect.poll(async () => (await numbersInView(page)).join()).toContain('301,50,49');

  const lift = network.fail('home', { status: 429, resetAt: Date.now() + 2000 });
  await press(page, 'Load missing posts');
  await expect(page.getByText(/Feed paused until/).first()).toBeVisible();
  lift();
  await expect(page.getByText(/Feed paused until/)).toHaveCount(0);
  const top = await topOf(page, 'Post 50.');
  await press(page, 'Load missing posts');
  // The reader came up from post 50, so the posts that follow it are what they see next.
  await expect.poll(async () => (await numbersInView(page)).join()).toContain('201,50,49');
  await expectAt(page, 'Post 50.', top);
});

test('scrolling to the end loads older posts, until the network has none', async ({
  page,
  network,
}) => {
  publish(network, 1, 115);
  await signIn(page);
  await scrollTo(page, 'Post 6.');
  await scrollBy(page, 2000);
  await expect(page.getByText("That's as far back as X goes.")).toBeInViewport();
});

test('offline, cached posts stay and Refresh says why it cannot', async ({ page, network }) => {
  publish(network, 1, 3);
  await signIn(page);
  await expect(card(page)).toHaveCount(3);
  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(card(page)).toHaveCount(3);
  await press(page, 'Refresh');
  await expect(page.getByText("You're offline")).toBeVisible();
});

test('j and k move, a archives, r replies, and Escape closes a sheet', async ({
  page,
  network,
}) => {
  const posts = publish(network, 1, 20);
  await signIn(page);
  await press(page, 'Filters');
  await expect(page.getByRole('button', { name: 'Apply' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Apply' })).toBeHidden();
  await expect(card(page, 'Post 20.')).toBeVisible();

  await page.keyboard.type('jjjjka', { delay: 100 });
  await expect(card(page, 'Post 18.').getByRole('button', { name: /Archived/ })).toBeVisible();
  await page.keyboard.press('r');
  await expect(page).toHaveURL(`/compose?replyTo=${posts[17].id}`);
});

test('Case (Text): an Arabic post aligns right, and its handle still reads @layla_q', async ({
  page,
  network,
}) => {
  network.addUser({ handle: 'layla_q', name: 'ليلى', followed: true });
  network.addPost({ author: 'layla_q', text: 'صباح الخير' });
  await signIn(page);
  await expect(card(page).getByText('صباح الخير')).toHaveCSS('direction', 'rtl');
  await expect(card(page).getByText('صباح الخير')).toHaveCSS('text-align', 'start');
  await expect(card(page).getByText('@layla_q')).toHaveCSS('direction', 'ltr');
});

test.describe('filters', () => {
  test('Acceptance 6: hiding posts with images, and showing them again', async ({
    page,
    network,
  }) => {
    network.addPost({ text: 'With a picture', photos: 1 });
    network.addPost({ text: 'Words alone' });
    await signIn(page);
    await expect(page.getByTestId('post-media')).toBeVisible();

    await applyFilters(page, 'Hide posts with images');
    await expect(card(page)).toHaveText([/Words alone/]);
    await page.reload();
    await expect(page.getByRole('button', { name: 'Filters' })).toHaveText(/No images/);
    await expect(card(page)).toHaveText([/Words alone/]);

    await applyFilters(page, 'Hide posts with images');
    await expect(card(page)).toHaveCount(2);
  });

  test('Acceptance 7: oldest first ascends, and opens at the oldest unread post', async ({
    page,
    network,
  }) => {
    publish(network, 1, 30);
    await signIn(page);
    await expect(card(page, 'Post 30.')).toBeVisible();
    await press(page, 'More options');
    await press(page, 'Mark all read');
    publish(network, 31, 50);
    await press(page, 'Refresh');
    await expect(page.getByRole('button', { name: '20 new' })).toBeVisible();

    await applyFilters(page, 'Oldest first');
    await expect.poll(async () => (await numbersInView(page)).slice(0, 3)).toEqual([31, 32, 33]);
  });

  test('grouping sorts by handle and then by time, and an emptied list says why', async ({
    page,
    network,
  }) => {
    ['zoe', 'Ada', 'zoe'].forEach((author, index) =>
      network.addPost({ author, text: `Post ${index}. Café`, at: START + index * 1000 }),
    );
    await signIn(page);
    await press(page, 'Filters');
    await press(page, 'By screen name', 'radio');
    await press(page, 'Apply');
    await expect.poll(() => numbersInView(page)).toEqual([1, 2, 0]);
    await expect(page.getByRole('heading', { name: '@zoe' })).toBeVisible();

    await press(page, 'Filters');
    await page.getByRole('dialog').getByRole('textbox').fill(' CAFE ');
    await press(page, 'Apply');
    await expect(page.getByText('Your filters hide all 3 posts here.')).toBeVisible();
  });
});

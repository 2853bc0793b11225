import { card, expect, signIn, test } from '../support/browser';
import { applyFilters, press, scrollBy, topOf } from '../support/browser/feed';
import { publish } from '../support/numbered';

test('recycled rows stand edge to edge in reading order, and the focus stays on its post', async ({
  page,
  network,
}) => {
  publish(network, 1, 60);
  await signIn(page);
  const spacings = () =>
    card(page).evaluateAll((cards) => {
      const boxes = cards.map((element) => element.getBoundingClientRect());
      return [...new Set(boxes.slice(1).map(({ top }, at) => Math.round(top - boxes[at].bottom)))];
    });

  await card(page, 'Post 57.').focus();
  for (const distance of [500, -300]) {
    await scrollBy(page, distance);
    await expect.poll(spacings).toEqual([8]);
    await expect(card(page, 'Post 57.')).toBeFocused();
  }
  for (const distance of [3000, -700, -5000]) {
    await scrollBy(page, distance);
    await expect.poll(spacings).toEqual([8]);
  }
  await expect(card(page).first()).toContainText('Post 60.');
  expect(await card(page).count()).toBeLessThan(12);
});

test('a second press of its tab takes a list to the top', async ({ page, network }) => {
  publish(network, 1, 60);
  await signIn(page);
  await scrollBy(page, 4000);
  await expect(card(page, 'Post 60.')).toHaveCount(0);
  await press(page, 'Timeline', 'tab');
  await expect(card(page, 'Post 60.')).toBeInViewport({ ratio: 1 });
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test("a recycled row does not show another author's picture while its own loads", async ({
    page,
    network,
  }) => {
    const author = network.addUser({ handle: 'slow_picture' });
    network.addPost({ author, text: 'Far down' });
    for (let count = 0; count < 30; count++) network.addPost({ text: `Filler ${count}` });
    await signIn(page);
    await expect(card(page).first().locator('img')).toHaveCSS('object-position', '50% 50%');

    const waiting = [];
    await page.route('**/profile_images/**', (route) => waiting.push(route));
    await scrollBy(page, 100_000);
    const avatar = card(page, 'Far down').locator('img');
    await expect(avatar).toHaveCSS('object-position', /^-/);
    await expect.poll(() => waiting.length).toBeGreaterThan(0);
    await Promise.all(waiting.map((route) => route.continue()));
    await expect(avatar).toHaveCSS('object-position', '50% 50%');
  });
});

test('on a tablet, the keys act on the post that is open', async ({ page, network }) => {
  publish(network, 1, 10);
  await page.setViewportSize({ width: 1024, height: 900 });
  await signIn(page);
  await card(page, 'Post 10.').waitFor();
  await page.keyboard.press('j');
  await card(page, 'Post 8.').getByText('Post 8.').click();
  await expect(page.getByTestId('opened-post')).toContainText('Post 8.');
  await page.keyboard.press('a');
  await press(page, 'Diary', 'tab');
  await expect(card(page)).toHaveText([/Post 8\./]);
});

test('with oldest first, the new posts pill leaves "Load older posts" clear', async ({
  page,
  network,
}) => {
  publish(network, 1, 150);
  await signIn(page);
  await applyFilters(page, 'Oldest first');
  publish(network, 151, 153);
  await press(page, 'Refresh');
  await expect(page.getByRole('button', { name: /^\d+ new/ })).toBeVisible();
  await scrollBy(page, -100_000);
  const top = await topOf(page, 'Post 51.');
  await press(page, 'Load older posts');
  await expect(card(page, 'Post 50.')).toBeVisible();
  await expect.poll(() => topOf(page, 'Post 51.')).toBe(top);
});

import { card, expect, signIn, test } from '../support/browser';
import { scrollBy } from '../support/browser/feed';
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

import { expect, type Locator, type Page } from '@playwright/test';
import { LOGINS } from '@/dev/network';

export const button = (within, name) => within.getByRole('button', { name, exact: true });

/** Goes from Welcome through the network's sign-in page to the Timeline. */
export async function signIn(page: Page, login: keyof typeof LOGINS = 'full') {
  await page.goto('/');
  await page.getByRole('button', { name: 'Connect account' }).click();
  await page.getByRole('button', { name: LOGINS[login].label }).click();
  await expect(page).toHaveURL('/timeline');
}

/** The visible cards that hold this text, or all of them. */
export const card = (page: Page, text?: string | RegExp) =>
  page.getByTestId('listed-post').filter({ hasText: text, visible: true });

export async function swipe(row: Locator, direction: 'left' | 'right') {
  const { mouse } = row.page();
  const { width } = await row.boundingBox();
  const [from, to] = direction === 'right' ? [0.2, 0.85] : [0.8, 0.15];
  // Hovering waits until the row is in view, at rest and uncovered.
  await row.hover({ position: { x: width * from, y: 12 } });
  const { x, y } = await row.boundingBox();
  await mouse.down();
  await mouse.move(x + width * to, y + 12, { steps: 6 });
  await mouse.up();
}

/** Cuts the connection once the app has installed itself, so that the page can still reload. */
export async function goOffline(page: Page) {
  // A page that loads just as the worker activates is never claimed, so its controller is no sign.
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).active.state))
    .toBe('activated');
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);

/** Turns the wheel, wherever the mouse is, until this shows. */
export const wheelTo = (target: Locator, step: number) =>
  expect(async () => {
    await target.page().mouse.wheel(0, step);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });

export async function openFirstPost(page: Page) {
  await card(page)
    .first()
    .click({ position: { x: 150, y: 20 } });
  await expect(page.getByTestId('opened-post')).toBeVisible();
}

import { expect, type Page } from '@playwright/test';
import { button, card, signIn } from './actions';

export const press = (
  page: Page,
  name: string,
  role: 'button' | 'tab' | 'switch' | 'radio' = 'button',
) => page.getByRole(role, { name, exact: true }).click();

/** Scrolls the list that holds the cards, and waits for it to draw. */
export const scrollBy = (page: Page, pixels: number) =>
  card(page)
    .first()
    .evaluate(async (element, distance) => {
      let scroller: Element = element;
      while (!/auto|scroll/.test(getComputedStyle(scroller).overflowY))
        scroller = scroller.parentElement;
      scroller.scrollTop += distance;
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    }, pixels);

/** The texts of the cards in the window, from the top. Recycling leaves the DOM in another order. */
export const cardsInView = (page: Page) =>
  card(page).evaluateAll((cards) =>
    cards
      .map((element) => ({ text: element.textContent, box: element.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > 175 && box.top < innerHeight)
      .sort((a, b) => a.box.top - b.box.top)
      .map(({ text }) => text),
  );

export const topOf = async (page: Page, text: string) => (await card(page, text).boundingBox())?.y;

/** Scrolls down until the card with this text stands `top` pixels from the top of the window. */
export async function scrollTo(page: Page, text: string, top = 200) {
  await expect(async () => {
    const y = (await card(page, text).count()) > 0 ? await topOf(page, text) : top + 900;
    await scrollBy(page, y - top);
    expect(Math.abs(y - top)).toBeLessThan(1);
  }).toPass({ intervals: [0] });
}

export async function applyFilters(page: Page, ...switches: string[]) {
  await press(page, 'Filters');
  for (const name of switches) await press(page, name, 'switch');
  await press(page, 'Apply');
}

/** Signs in, reads down to this text, and syncs that place. */
export async function leaveOffAt(page: Page, text: string) {
  await signIn(page);
  await card(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(card(page, text)).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  await button(page, 'Settings').click();
  await button(page, 'Sync now').click();
  await expect(button(page, 'Sync now')).toBeEnabled();
}

import type { Page } from '@playwright/test';

/** Waits until the page's pictures have loaded and its animations have ended. */
export const settle = (page: Page) =>
  page.evaluate(async () => {
    // A list measures its rows over several frames after a resize.
    for (let frame = 0; frame < 8; frame++) await new Promise(requestAnimationFrame);
    const pictures = [...document.images]
      .filter((image) => image.checkVisibility() && image.getBoundingClientRect().top < innerHeight)
      .map((image) => image.decode());
    const animations = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
      .map(({ finished }) => finished);
    await Promise.race([
      Promise.allSettled([document.fonts.ready, ...pictures, ...animations]),
      new Promise((resolve) => setTimeout(resolve, 3000)),
    ]);
  });

import type { Page } from '@playwright/test';

/** From now until the page reloads, the database's worker never answers, or refuses every query. */
export const breakStorage = (page: Page, how: 'loading' | 'failed') =>
  page.evaluate((state) => {
    Worker.prototype.postMessage = () => {
      if (state === 'failed') throw new Error('disk I/O error');
    };
  }, how);

/** Follows a link as the browser's Forward button would, with no reload. */
export const follow = (page: Page, path: string) =>
  page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

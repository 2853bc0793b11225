import type { Page } from '@playwright/test';

/**
 * From now until the page reloads, the database's worker never answers, or refuses, every query or
 * those that start with `only`.
 */
export const breakStorage = (page: Page, how: 'loading' | 'failed', only = '') =>
  page.evaluate(
    ([state, start]) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message) {
        if (!(message.data?.source ?? '').startsWith(start)) postMessage.call(this, message);
        else if (state === 'failed') throw new Error('disk I/O error');
      };
    },
    [how, only],
  );

/** Follows a link as the browser's Forward button would, with no reload. */
export const follow = (page: Page, path: string) =>
  page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

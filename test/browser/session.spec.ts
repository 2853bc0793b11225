import { button, card, expect, goOffline, goOnline, signIn, swipe, test } from '../support/browser';

const sessionsOn = (backend) => backend.store.selectFrom('sessions').selectAll().execute();
const EMPTY_DIARY = 'Swipe right on any post to keep it here.';

async function signInAndKeepPost(page, network) {
  network.addPost({ author: 'ada', text: 'The kiln is warm', photos: 1 });
  await signIn(page);
  await swipe(card(page, 'The kiln is warm'), 'right');
  await page.getByRole('tab', { name: 'Diary' }).click();
  await expect(page).toHaveURL('/diary');
  await expect(card(page, 'The kiln is warm').filter({ hasText: 'Archived' })).toBeVisible();
}

async function ask(page, action) {
  await page.goto('/settings');
  await button(page, action).click();
  return page.getByRole('dialog');
}

async function leave(page, action) {
  await button(await ask(page, action), action).click();
  await expect(button(page, 'Connect account')).toBeVisible();
}

test('a sign-in outlasts a reload, and leaves no token that a script can read', async ({
  page,
  network,
}) => {
  await signIn(page);
  network.addPost({ author: 'ada', text: 'Fetched with a new token' });
  network.expireTokens();
  await page.reload();
  await expect(card(page, 'Fetched with a new token')).toBeVisible();

  const readable = await page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage, document.cookie]),
  );
  expect(readable).not.toMatch(/token|verifier|tuckbird_refresh/i);
});

test('Cancel and Back each say that sign-in did not complete, and Retry completes it', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Connect account').click();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('alert')).toContainText("Sign-in didn't complete");
  await expect(page).toHaveURL('/');

  await button(page, 'Retry').click();
  await expect(button(page, 'Cancel')).toBeVisible();
  await page.evaluate(() => history.back());
  await expect(page.getByRole('alert')).toContainText("Sign-in didn't complete");

  await button(page, 'Retry').click();
  await button(page, /Full access/).click();
  await expect(page).toHaveURL('/timeline');
});

test.describe(() => {
  test.use({ backendOptions: { env: { ALLOWED_USERS: 'sam' } } });
  test('someone who is not on the list is told why', async ({ page }) => {
    await page.goto('/');
    await button(page, 'Connect account').click();
    await button(page, /Full access/).click();
    await expect(page.getByRole('alert')).toContainText("isn't on this server's list");
  });
});

test('a lost session returns to Welcome, which still opens the diary', async ({
  page,
  network,
}) => {
  await signInAndKeepPost(page, network);
  network.revokeTokens();
  await page.goto('/timeline');
  await button(page, 'Open diary').click();
  await expect(page).toHaveURL('/diary');
  await expect(card(page, 'The kiln is warm')).toBeVisible();

  network.addPost({ author: 'ada', text: 'Good to see you again' });
  await signIn(page);
  await expect(card(page, 'Good to see you again')).toBeVisible();
});

test('signing out offline keeps the diary for that account alone', async ({
  page,
  network,
  backend,
}) => {
  await page.context().route('**/sync/**', (route) => route.abort());
  await signInAndKeepPost(page, network);
  await goOffline(page);
  await leave(page, 'Sign out');
  await goOnline(page);
  await page.reload();
  await expect.poll(() => sessionsOn(backend)).toEqual([]);

  await signIn(page, 'selfServe');
  await page.goto('/diary');
  await expect(page.getByText(EMPTY_DIARY)).toBeVisible();

  await leave(page, 'Sign out');
  await signIn(page);
  await page.goto('/diary');
  await expect(card(page, 'The kiln is warm')).toBeVisible();
});

test('Case (Session): Delete local data names the unsynced count first', async ({
  page,
  network,
}) => {
  await page.context().route('**/sync/**', (route) => route.abort());
  await signInAndKeepPost(page, network);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await expect(await ask(page, 'Delete local data')).toContainText('1 change has not synced');
  await page.goto('/timeline');
  const hasSeenPictures = () => page.evaluate(() => caches.has('pictures'));
  await expect.poll(hasSeenPictures).toBe(true);
  await leave(page, 'Delete local data');
  expect(await hasSeenPictures()).toBe(false);

  const filesHoldingIt = await page.evaluate(async () => {
    async function search(handle) {
      if (handle.kind === 'file')
        return Number((await (await handle.getFile()).text()).includes('kiln'));
      let count = 0;
      for await (const child of handle.values()) count += await search(child);
      return count;
    }
    return search(await navigator.storage.getDirectory());
  });
  expect(filesHoldingIt).toBe(0);

  await signIn(page);
  await page.goto('/diary');
  await expect(page.getByText(EMPTY_DIARY)).toBeVisible();
});

test('a second tab waits, can take over, and hands back when it closes', async ({
  page,
  context,
  network,
}) => {
  await signInAndKeepPost(page, network);
  const second = await context.newPage();
  await second.goto('/diary');
  await button(second, 'Use here').click();
  await expect(card(second, 'The kiln is warm')).toBeVisible();
  await expect(button(page, 'Use here')).toBeVisible();

  await second.close();
  await expect(card(page, 'The kiln is warm')).toBeVisible();
});

test('the tab that signs in is the one that opens, though another was waiting', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(button(page, 'Connect account')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(button(second, 'Use here')).toBeVisible();

  await button(page, 'Connect account').click();
  await button(page, /Full access/).click();
  await expect(page).toHaveURL('/timeline');
});

import { expect, goOffline, goOnline, signIn, test, wheelTo } from '../support/browser';

const DAY = 86_400_000;
const button = (page, name) => page.getByRole('button', { name, exact: true });
const tab = (page) => page.getByRole('tab', { name: 'Messages' });
const field = (page) => page.getByRole('textbox', { name: 'Message text' });

async function send(page, text) {
  await field(page).fill(text);
  await button(page, 'Send').click();
}

async function openFirstConversation(page) {
  await signIn(page);
  await tab(page).click();
  await page.getByTestId('conversation').first().click();
}

test('messages are counted, read by day, and answered, offline too', async ({ page, network }) => {
  network.addMessage({
    from: 'ben',
    text: 'Friday? https://example.com/menu',
    at: Date.now() - 3 * DAY,
  });
  network.addMessage({ from: 'ben', text: 'The view', photo: { alt: 'A harbour' } });
  await signIn(page);
  await expect(tab(page)).toContainText('2');
  await tab(page).click();
  await page.getByRole('button', { name: /2 unread.*The view/ }).click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveCount(2);
  await expect(page.getByRole('link', { name: 'example.com/menu' })).toBeVisible();
  await expect(button(page, 'A harbour').locator('img')).toHaveJSProperty('naturalWidth', 1600);
  await send(page, 'Count me in');
  await expect(page.getByTestId('message')).toHaveCount(3);

  await goOffline(page);
  await send(page, 'In a tunnel');
  await expect(page.getByTestId('unsent-message')).toContainText('Queued');
  await field(page).fill('Not yet');
  await button(page, 'Back').click();
  await expect(tab(page)).not.toContainText('2');
  await page.getByTestId('conversation').click();
  await expect(field(page)).toHaveValue('Not yet');
  await page.reload();
  await expect(page.getByTestId('message')).toHaveCount(3);

  await goOnline(page);
  await expect(page.getByTestId('message')).toHaveCount(4);
  await expect(field(page)).toHaveValue('Not yet');
  expect(network.calls('sendMessage').map(({ body }) => body.text)).toEqual([
    'Count me in',
    'In a tunnel',
  ]);
});

test('a long conversation opens at its end, goes back on request and returns on Send', async ({
  page,
  network,
}) => {
  for (let count = 1; count <= 90; count++)
    network.addMessage({ from: 'ben', text: `Line ${count}.` });
  await openFirstConversation(page);
  const line = (text) => page.getByTestId('message').filter({ hasText: text });

  await expect(line('Line 90.')).toBeInViewport();
  await line('Line 90.').hover();
  await wheelTo(button(page, 'Load earlier messages'), -1500);
  await button(page, 'Load earlier messages').click();
  await wheelTo(line('Line 1.'), -1500);
  await send(page, 'Caught up');
  await expect(line('Caught up')).toBeInViewport();
});

test('Case (Messages): with no events, it says that encrypted chats do not appear', async ({
  page,
  network,
}) => {
  network.addUser({ handle: 'hermit' }).inbox = 'closed';
  network.addUser({ handle: 'ben', name: 'Ben Moreau' });
  await signIn(page);
  await tab(page).click();
  await expect(page.getByText('Encrypted chats do not appear here')).toBeVisible();

  await button(page, 'New message').click();
  await page.getByRole('textbox', { name: 'Handle' }).fill('hermit');
  await button(page, 'Start conversation').click();
  await expect(page.getByText("doesn't accept messages from you")).toBeVisible();
  await page.getByRole('textbox', { name: 'Handle' }).fill(' @Ben');
  await page.keyboard.press('Enter');
  await send(page, 'Hello');
  await button(page, 'Back').click();
  await expect(page.getByTestId('conversation')).toHaveText(/Ben Moreau.*You: Hello/);
});

test('a refused message keeps its text, gives the reason and can be edited', async ({
  page,
  network,
}) => {
  network.addMessage({ from: 'ben', text: 'Moving to chat' });
  network.user('ben').inbox = 'encrypted';
  await openFirstConversation(page);
  await send(page, 'Still there?');
  await expect(page.getByText('This chat is encrypted')).toBeVisible();
  await expect(button(page, 'Continue on X')).toBeInViewport();
  await button(page, 'Edit').click();
  await expect(field(page)).toHaveValue('Still there?');
  await expect(page.getByTestId('unsent-message')).toHaveCount(0);
});

test('without message access, the tab explains it and calls nothing', async ({ page, network }) => {
  await signIn(page, 'noMessages');
  await tab(page).click();
  await expect(page.getByRole('heading', { name: 'No message access' })).toBeVisible();
  expect(network.calls('messages')).toEqual([]);
});

test('the list follows what is read, over it on a phone and beside it on a tablet', async ({
  page,
  network,
}) => {
  for (const from of ['ben', 'cleo', 'dev']) network.addMessage({ from, text: `From ${from}` });
  const unread = page.getByRole('button', { name: /1 unread/ });
  await signIn(page);
  await tab(page).click();
  await unread.nth(1).click();
  await expect(page.getByTestId('message')).toBeVisible();
  await button(page, 'Back').click();
  await expect(unread).toHaveCount(2);

  await unread.first().click();
  await expect(page.getByTestId('message')).toBeVisible();
  await page.setViewportSize({ width: 1112, height: 844 });
  await expect(page.getByTestId('conversation').first()).toBeVisible();
  await expect(unread).toHaveCount(1);
  await unread.click();
  await expect(page.getByTestId('message')).toContainText('From ben');
  await expect(unread).toHaveCount(0);
});

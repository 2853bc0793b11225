import { button, expect, goOffline, signIn, test, wheelTo } from '../support/browser/screens';

const conversation = (page, hasText) => page.getByTestId('conversation').filter({ hasText });

test('the inbox and its conversations', async ({ page, network, shoot }) => {
  await signIn(page);
  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(conversation(page, 'Odile')).toBeVisible();
  await shoot('inbox');

  await conversation(page, 'Callum').click();
  await expect(page.getByTestId('message').first()).toBeVisible();
  await shoot('group');
  await button(page, 'Back').click();

  network.user('odile_clay').inbox = 'encrypted';
  await conversation(page, 'Odile').click();
  await page.getByRole('textbox', { name: 'Message text' }).fill('The lopsided one, obviously.');
  await shoot('conversation');
  await button(page, 'Send').click();
  await expect(button(page, 'Continue on X')).toBeVisible();
  await shoot('not-sent');
  await button(page, 'Back').click();

  await button(page, 'New message').click();
  await page.getByRole('textbox', { name: 'Handle' }).fill('@bea_grows');
  await shoot('new');
});

test('a photo that fails to load', async ({ page, network, shoot }) => {
  network.fail('messagePhoto', { status: 503 });
  await signIn(page);
  await page.getByRole('tab', { name: 'Messages' }).click();
  await conversation(page, 'Odile').click();
  await expect(page.getByText("This photo didn't load")).toBeVisible();
  await shoot('photo-failed');
});

test('no message access', async ({ page, shoot }) => {
  await signIn(page, 'noMessages');
  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(page.getByText('No message access')).toBeVisible();
  await shoot('no-access');
});

test('a long conversation, and an answer that waits', async ({ page, network, shoot }) => {
  const from = network.addUser({ handle: 'tam', name: 'Tam Reyes' });
  for (let mile = 1; mile <= 90; mile++) network.addMessage({ from, text: `Mile ${mile}.` });
  await signIn(page);
  await page.getByRole('tab', { name: 'Messages' }).click();
  await conversation(page, 'Tam').click();
  await page.getByTestId('message').getByText('Mile 90.').hover();
  await wheelTo(button(page, 'Load earlier messages'), -1500);
  await shoot('earlier');
  await goOffline(page);
  await page.getByRole('textbox', { name: 'Message text' }).fill('Stop for tea.');
  await button(page, 'Send').click();
  await expect(page.getByText('Queued', { exact: true })).toBeInViewport();
  await shoot('queued');
});

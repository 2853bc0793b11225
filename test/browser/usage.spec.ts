import { card, expect, signIn, test } from '../support/browser';

const MINUTE = 60_000;
const refresh = (page) => page.getByRole('button', { name: 'Refresh', exact: true }).click();
const apiCalls = (network) =>
  network.calls().filter((call) => call.path.startsWith('/2/') && call.route !== 'token');

test('Acceptance 11: a 429 shows its reset time, and no call is made until then', async ({
  page,
  network,
}) => {
  const post = network.addPost({ text: 'Before the limit' });
  await page.clock.install();
  await signIn(page);
  await expect(card(page, 'Before the limit')).toBeVisible();

  const resetAt = (Math.floor(Date.now() / MINUTE) + 10) * MINUTE;
  const clock = { hour: '2-digit', minute: '2-digit', timeZone: 'UTC' };
  const time = new Date(resetAt).toLocaleTimeString('en-US', clock).slice(0, 5);
  const banner = page.getByText(`Feed paused until ${time}`).filter({ visible: true });
  const lift = network.fail('home', { status: 429, resetAt });
  await refresh(page);
  await expect(banner).toBeVisible();

  lift();
  network.addPost({ text: 'After the limit' });
  network.clearCalls();
  for (const path of [`/post/${post.id}`, '/search?query=limit', '/timeline']) {
    await page.goto(path);
    await expect(banner).toBeVisible();
  }
  await refresh(page);
  await page.clock.fastForward(7 * MINUTE);
  await refresh(page);
  await expect(banner).toBeVisible();
  expect(apiCalls(network)).toEqual([]);

  await page.clock.fastForward(3 * MINUTE);
  await expect(banner).toBeHidden();
  await refresh(page);
  await expect(card(page, 'After the limit')).toBeAttached();
});

test('running out of credit is explained until a call succeeds', async ({ page, network }) => {
  network.addPost({ text: 'Paid for' });
  await signIn(page);
  await expect(card(page, 'Paid for')).toBeVisible();
  const lift = network.fail('api', { problem: 'noCredit' });
  await refresh(page);
  await expect(page.getByText('credit has run out')).toBeVisible();
  lift();
  await refresh(page);
  await expect(page.getByText('credit has run out')).toBeHidden();
});

test("Settings shows today's cost, and keeps a budget as it was typed", async ({
  page,
  network,
}) => {
  network.addPosts(18, () => ({ author: 'ada' }));
  await signIn(page);
  await expect(card(page).first()).toBeVisible();
  await page.goto('/settings');
  await page.getByText('About $0.10 today').click();
  await expect(page.getByText('18 at $0.005 each')).toBeVisible();

  const field = page.getByRole('textbox', { name: 'Daily budget' });
  await field.fill('lots');
  await field.press('Enter');
  await expect(page.getByText('Type an amount in dollars')).toBeVisible();
  await field.fill(' $1,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('$0.00 of $1.50 today')).toBeVisible();
  await page.reload();
  await expect(field).toHaveValue('1.50');
});

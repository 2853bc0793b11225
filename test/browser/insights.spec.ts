import { card, expect, goOffline, goOnline, signIn, test } from '../support/browser';
import { chart, chooseAccount, openInsights } from '../support/browser/insights';
import { settle } from '../support/browser/settle';
import { addHabits } from '../support/habits';

const SIX = ['hours', 'weekdays', 'kinds', 'hashtags', 'mentions', 'attachments'];
const button = (area, name) => area.getByRole('button', { name });

/** Hana's own posts, without the parents and originals that come along with them. */
function postsRead(network) {
  const own = new Set(network.postsBy('hana').map((post) => post.id));
  return network
    .calls('userPosts')
    .flatMap((call) => call.returned.posts)
    .filter((id) => own.has(id));
}

test('Acceptance 12: with five posts, every chart shows "Not enough activity"', async ({
  page,
  network,
}) => {
  const write = (count) => network.addPosts(count, () => ({ author: 'finn', at: Date.now() }));
  async function expectTooFew() {
    for (const name of SIX) await expect(chart(page, name)).toContainText('Not enough activity');
  }
  write(5);
  await signIn(page, 'fivePosts');
  await openInsights(page);
  await expectTooFew();
  await button(page, /^Open profile of/).click();
  await expect(card(page).first()).toBeVisible();
  await openInsights(page);
  await expectTooFew();

  write(4);
  await button(page, 'Refresh').click();
  await expect(page.getByText('Last 9 posts').last()).toBeVisible();
  await expectTooFew();
  write(1);
  await button(page, 'Refresh').click();
  await expect(chart(page, 'kinds')).toContainText('Originals make up 100%');
  await expect(page.getByText('Not enough activity')).toHaveCount(0);
});

test.describe('in Kolkata', () => {
  test.use({ timezoneId: 'Asia/Kolkata', hasTouch: true });

  test('charts are in local time, and open their posts by touch and keyboard', async ({
    page,
    network,
  }) => {
    const write = (count, time, text) =>
      network.addPosts(count, (n) => ({
        author: 'wren',
        at: Date.parse(time) + n,
        text: `${text} ${n}`,
      }));
    write(8, '2025-01-05T18:45Z', 'Midnight #kiln');
    write(2, '2025-01-07T06:45Z', 'Noon #陶芸');
    await signIn(page);
    await openInsights(page);
    await expect(
      page.getByText(/Last 10 posts, Jan 6, 2025 – Jan 7, 2025\s+Time zone: Asia/),
    ).toBeVisible();
    await expect(chart(page, 'hours')).toContainText('Most active 00:00–01:00');
    await expect(chart(page, 'weekdays')).toContainText('Busiest on Monday');
    await expect(chart(page, 'hours').getByRole('img').first()).toHaveAccessibleName(
      '00:00–01:00: 8 posts, 80%. 12:00–13:00: 2 posts, 20%',
    );

    await chart(page, 'hours').getByTestId('mark-12').tap();
    await expect(card(page)).toHaveText([/Noon/, /Noon/]);
    await button(page, 'Next: 00:00–01:00').click();
    await expect(page.getByText('8 of the last 10 posts')).toBeVisible();
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/insights');

    await button(page, 'Show Week by hour as a list').press('Enter');
    await page.keyboard.press('Tab');
    await expect(button(page, 'Monday 00:00–01:00: 8 posts, 80%')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(card(page, 'Midnight').first()).toBeVisible();
    await button(page, 'Back').click();

    await button(page, '#陶芸: 2 posts, 20%').click();
    await expect(card(page)).toHaveCount(2);
    await page.reload();
    await expect(card(page)).toHaveText([/Noon/, /Noon/]);
  });
});

test('a profile reads no post twice, and its charts work offline', async ({ page, network }) => {
  addHabits(network, network.addUser({ handle: 'hana', followed: false }), 230);
  network.addPost({ text: 'Ask @Hana' });
  await signIn(page);
  await page.getByRole('link', { name: '@Hana' }).click();
  await expect(card(page).first()).toContainText(/Firing|Notice/);
  expect(postsRead(network)).toHaveLength(20);
  await openInsights(page);
  await expect(page.getByText('Last 200 posts')).toBeVisible();

  network.addPost({ author: 'hana', text: 'Out of the kiln' });
  await page.goto('/profile/hana');
  await expect(card(page, 'Out of the kiln')).toBeVisible();
  await goOffline(page);
  await page.reload();
  await openInsights(page);
  await expect(chart(page, 'hours')).toContainText('Most active 21:00–23:00');
  expect(postsRead(network)).toHaveLength(201);
  expect(new Set(postsRead(network)).size).toBe(201);

  await goOnline(page);
  await button(page, 'Message').click();
  await expect(page).toHaveURL(new RegExp(`/messages/.*${network.user('hana').id}`));
});

test('the picker takes any handle, explains refusals, and compares', async ({ page, network }) => {
  addHabits(network, network.addUser({ handle: 'hana', name: 'Hana Weiss' }), 60);
  network.addPosts(10, (n) => ({ author: 'wren', at: Date.parse('2025-03-03T07:10Z') + n }));
  network.protect(network.addUser({ handle: 'rosa', followed: false }));
  network.suspend(network.addUser({ handle: 'spam' }));
  await signIn(page);
  await openInsights(page);

  await chooseAccount(page, ' https://x.com/Hana?s=21 ');
  await page.getByRole('switch', { name: 'Compare with me' }).click();
  await expect(chart(page, 'hours')).toContainText('You: Most active 07:00–08:00');
  await expect(button(page, /^Originals: .* You: 100%$/)).toBeVisible();

  for (const [typed, reason] of [
    ['@nobody', 'There is no account with that handle.'],
    ['rosa', 'This account is protected.'],
    ['SPAM', 'X has suspended this account.'],
    ['who is this?', 'A handle is up to 15 letters'],
  ]) {
    await chooseAccount(page, typed);
    await expect(page.getByText(reason)).toBeVisible();
  }
  await page.getByLabel('Name, handle or profile link').fill('weiss');
  await button(page, /Hana Weiss/).click();
  await expect(page.getByText('Last 60 posts')).toBeVisible();
});

test('a failed read never passes for an inactive account', async ({ page, network }) => {
  addHabits(network, 'wren', 150);
  network.fail('userPosts', { status: 503 });
  await signIn(page);
  await openInsights(page);
  await expect(page.getByText("That didn't work")).toBeVisible();

  network.clearFaults();
  network.fail('userPosts', { status: 503, when: (call) => 'until_id' in call.query });
  await button(page, 'Retry').click();
  await expect(page.getByText('Only part of the sample is here.')).toBeVisible();
  await expect(page.getByText('Last 100 posts')).toBeVisible();

  network.clearFaults();
  await button(page, 'Retry').click();
  await expect(page.getByText('Last 150 posts')).toBeVisible();
});

test('a tablet shows a grid, which narrows as posts open beside it', async ({ page, network }) => {
  addHabits(network, 'wren', 40);
  await page.setViewportSize({ width: 1112, height: 834 });
  await signIn(page);
  await openInsights(page);
  const topOf = async (name) => (await chart(page, name).boundingBox()).y;
  expect(await topOf('weekdays')).toBe(await topOf('hours'));

  await button(page, /^#clay:/).click();
  await expect(card(page, '#clay').first()).toBeVisible();
  await expect
    .poll(async () => (await topOf('weekdays')) - (await topOf('hours')))
    .toBeGreaterThan(0);
  await expect(button(page, /^#clay:/)).toBeInViewport();
  await button(page, 'Back').click();
  await expect.poll(async () => (await topOf('weekdays')) - (await topOf('hours'))).toBe(0);
  await expect(button(page, /^#clay:/)).toBeInViewport();
});

for (const path of ['/insights', '/profile/wren']) {
  test(`${path} stays at its chart as the grid folds and unfolds`, async ({ page, network }) => {
    const LARGE = { width: 1366, height: 834 };
    const expectAtTop = (name) =>
      expect
        .poll(async () => Math.abs((await chart(page, name).boundingBox()).y - 80))
        .toBeLessThan(20);
    addHabits(network, 'wren', 40);
    await page.clock.install();
    await signIn(page);
    await page.goto(path);
    await expect(page.getByText('@wren').last()).toBeVisible();
    await openInsights(page);
    await expect(chart(page, 'week')).toBeAttached();
    await chart(page, 'weekdays').evaluate((element) => element.scrollIntoView());
    for (const size of [LARGE, page.viewportSize(), LARGE]) {
      await settle(page);
      await page.clock.runFor(1000);
      await page.setViewportSize(size);
      await settle(page);
      await expectAtTop('weekdays');
    }
    await button(page, /^#clay:/).click();
    await expect(page.getByRole('heading', { name: 'Top hashtags' }).last()).toBeVisible();
    await expectAtTop('hashtags');
  });
}

import { chooseAccount, openInsights } from '../support/browser/insights';
import {
  button,
  card,
  expect,
  openFirstPost,
  signIn,
  test,
  wheelTo,
} from '../support/browser/screens';
import { addHabits } from '../support/habits';

const toTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test('insights', async ({ page, network, shoot }) => {
  addHabits(network, network.addUser({ handle: 'hana_throws', name: 'Hana Weiss' }), 200);
  const dawn = new Date().setUTCHours(6, 10) - 86_400_000;
  network.addPosts(10, (n) => ({ author: 'dawn_bell', at: dawn - n * 86_400_000 }));
  await signIn(page);
  await openInsights(page);
  await expect(page.getByTestId('chart-week')).toBeVisible();
  await shoot('own');
  await page.getByRole('button', { name: 'Choose account' }).click();
  await expect(page.getByText('From your reading')).toBeVisible();
  await shoot('picker');
  await page.getByLabel('Name, handle or profile link').fill('far_away');
  await expect(page.getByText('Look up @far_away')).toBeVisible();
  await shoot('look-up');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await chooseAccount(page, 'dawn_bell');
  await expect(page.getByText('Most active 06:00–07:00')).toBeVisible();
  await toTop(page.getByTestId('chart-hours'));
  await shoot('one-hour');
  await button(page, 'Show Posts by weekday as a list').click();
  await toTop(page.getByTestId('chart-weekdays'));
  await shoot('as-list');
  await button(page, 'Show Posts by weekday as a chart').click();

  await chooseAccount(page, 'hana_throws');
  await page.getByRole('switch', { name: 'Compare with me' }).click();
  await expect(page.getByText(/Thin marks/)).toBeVisible();
  for (const chart of ['hours', 'kinds', 'hashtags', 'week']) {
    await toTop(page.getByTestId(`chart-${chart}`));
    await shoot(`compared-${chart}`);
  }
  await page.getByRole('button', { name: /^#clay:/ }).click();
  await expect(card(page).first()).toBeVisible();
  await shoot('posts-behind');
  await openFirstPost(page);
  await shoot('post-behind-opened');
});

test('profiles', async ({ page, network, shoot }) => {
  network.user('odile_clay').verified = true;
  await signIn(page);
  await page.goto('/profile/odile_clay');
  await expect(card(page).first()).toBeVisible();
  await shoot('profile');
  await openFirstPost(page);
  await shoot('profile-opened');
  await page.goto('/insights');
  await expect(page.getByText('Last 200 posts')).toBeVisible();
  await page.goto('/profile/wren');
  await card(page).first().hover();
  await wheelTo(button(page, 'Older posts on X'), 9000);
  await shoot('profile-end');
  await page.goto('/profile/finn');
  await openInsights(page);
  await toTop(page.getByText('Posts counted'));
  await shoot('too-few');
  await page.goto('/profile/quiet_rosa');
  await expect(page.getByText('Protected posts')).toBeVisible();
  await shoot('protected');
  await page.goto('/profile/free_watches');
  await expect(page.getByText('Account suspended')).toBeVisible();
  await shoot('suspended');
});

test('a sample and a comparison that are not whole', async ({ page, network, shoot }) => {
  addHabits(network, network.addUser({ handle: 'hana_throws', name: 'Hana Weiss' }), 200);
  network.fail('userPosts', {
    status: 503,
    when: ({ query }) => Boolean(query.pagination_token ?? query.until_id),
  });
  await signIn(page, 'fivePosts');
  await openInsights(page);
  await chooseAccount(page, 'hana_throws');
  await expect(page.getByText('Only part of the sample')).toBeVisible();
  await page.getByRole('switch', { name: 'Compare with me' }).click();
  await expect(page.getByText('of your own to compare')).toBeVisible();
  await shoot('partial');
});

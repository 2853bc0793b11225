import { applyFilters, press, scrollBy, scrollTo } from '../support/browser/feed';
import {
  button,
  card,
  expect,
  goOffline,
  shown,
  signIn,
  swipe,
  test,
} from '../support/browser/screens';

test('the timeline', async ({ page, shoot }) => {
  await signIn(page);
  await expect(page.getByTestId('listed-post').first()).toBeVisible();
  await shoot('home');
  await press(page, 'Filters');
  await press(page, 'Hide posts with links', 'switch');
  await press(page, 'By screen name', 'radio');
  await shoot('filters');
  await press(page, 'Apply');
  await shoot('grouped');
  await press(page, 'More options');
  await shoot('menu');
  await press(page, 'Cancel');
  await goOffline(page);
  await swipe(page.getByTestId('listed-post').nth(2), 'right');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await shoot('offline');
});

test('a gap and new posts', async ({ page, network, shoot }) => {
  await signIn(page);
  await expect(page.getByTestId('listed-post').first()).toBeVisible();
  network.addPosts(120, (index) => ({ author: 'ada', text: `Update ${index}` }));
  await press(page, 'Refresh');
  await expect(page.getByRole('button', { name: '100 new' })).toBeVisible();
  await scrollBy(page, -260);
  await shoot('gap');
  network.fail('home', { status: 503 });
  await page.reload();
  await expect(page.getByText('Showing saved posts')).toBeVisible();
  await shoot('stale');
});

test.describe('with nothing to read', () => {
  test.use({ networkOptions: { world: 'empty' } });

  test('loading, failed and empty', async ({ page, network, shoot }) => {
    let answer;
    const lift = network.fail('home', {
      status: 503,
      delay: new Promise((resolve) => (answer = resolve)),
    });
    await signIn(page);
    await shoot('loading');
    answer();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await shoot('failed');
    lift();
    await press(page, 'Retry');
    await expect(page.getByText('No posts yet')).toBeVisible();
    await shoot('empty');
    await press(page, 'Mentions', 'tab');
    await expect(page.getByText('No mentions')).toBeVisible();
    await shoot('no-mentions');
  });

  test('all filtered out', async ({ page, network, shoot }) => {
    network.addPosts(3, () => ({ author: 'ada', photos: 1 }));
    await signIn(page);
    await applyFilters(page, 'Hide posts with images');
    await expect(page.getByText('All filtered out')).toBeVisible();
    await shoot('filtered-out');
  });
});

test('the less usual posts, and mentions', async ({ page, network, shoot }) => {
  const gone = network.addPost({ author: 'bea_grows' });
  const original = network.addPost({
    author: network.addUser({ handle: 'tam', name: 'Tam Reyes', followed: false }),
    text: 'First frost.',
    at: Date.now() - 86_400_000,
  });
  network.addPost({ author: 'odile_clay', text: 'A glaze is only glass that stayed. '.repeat(40) });
  network.addPost({ author: 'bea_grows', text: 'On a loop.', video: { type: 'animated_gif' } });
  network.addPost({ author: 'odile_clay', text: 'I wish she had left this up.', quote: gone });
  network.addPost({ author: 'odile_clay', repost: original });
  network.deletePost(gone);
  await signIn(page);
  for (const action of ['Like', 'Repost']) await button(card(page, 'First frost'), action).click();
  await shown(button(page, 'Undo repost'));
  await shoot('reposted');
  await scrollTo(page, 'only glass');
  await shoot('long');
  await press(page, 'Mentions', 'tab');
  await shown(card(page, '@wren'));
  await shoot('mentions');
});

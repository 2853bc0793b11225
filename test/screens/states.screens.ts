import { press } from '../support/browser/feed';
import { expect, goOffline, signIn, test } from '../support/browser/screens';

test.use({ networkOptions: { world: 'empty' } });

async function open(page, path) {
  await page.goto(path);
  if (path !== '/search') return;
  await page.getByLabel('Search X').fill('celadon');
  await page.keyboard.press('Enter');
}

const shown = (locator) => expect(locator.filter({ visible: true }).first()).toBeVisible();

/** The screens that have nothing to show until X answers. */
const FETCHED = ['/messages', '/insights', '/profile/sam', '/post/20', '/search'];

const READS = ['messages', 'userPosts', 'userByHandle', 'post', 'posts', 'search', 'searchAll'];
const FAULTS = { loading: { delay: 120_000 }, failed: { status: 503 }, offline: { drop: true } };

for (const [state, fault] of Object.entries(FAULTS)) {
  test(state, async ({ page, network, shoot }) => {
    network.fail(READS, fault);
    await signIn(page);
    if (state === 'offline') await goOffline(page);
    for (const path of FETCHED) {
      await open(page, path);
      await shown(
        state === 'loading'
          ? page.getByRole('progressbar')
          : page.getByRole('button', { name: 'Retry' }),
      );
      await shoot(`${path.split('/')[1]}-${state}`);
    }
  });
}

const BARE = {
  'no-messages': ['/messages', 'No messages'],
  'no-drafts': ['/drafts', 'No drafts'],
  'no-insights': ['/insights', 'Not enough activity'],
  'no-results': ['/search', 'Nothing found'],
  'entry-gone': ['/diary/20', 'Not in your diary'],
  'collection-gone': ['/collections/gone', 'Collection not found'],
};

test('empty and gone', async ({ page, shoot }) => {
  await signIn(page);
  for (const [name, [path, title]] of Object.entries(BARE)) {
    await open(page, path);
    await shown(page.getByText(title));
    await shoot(name);
  }
});

test('a crash, and a second tab', async ({ page, context, shoot }) => {
  await signIn(page);
  await press(page, 'Settings');
  await shown(page.getByText('Up to date'));
  // Usage asks for a date format as it draws.
  await page.evaluate(() => delete Intl.DateTimeFormat);
  await press(page, 'Usage and budget');
  await shown(page.getByText('This screen stopped'));
  await shoot('crashed');

  await page.goto('about:blank');
  const other = await context.newPage();
  await other.goto('/timeline');
  await shown(other.getByText('No posts yet'));
  await page.goto('/');
  await shown(page.getByText('Open in another tab'));
  await shoot('other-tab');
});

import { press } from '../support/browser/feed';
import { expect, goOffline, shown, signIn, test } from '../support/browser/screens';

test.use({ networkOptions: { world: 'empty' } });

async function open(page, path) {
  await page.goto(path);
  if (path !== '/search') return;
  await page.getByLabel('Search X').fill('celadon');
  await page.keyboard.press('Enter');
}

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

test('a failed refresh, over what was saved', async ({ page, network, shoot }) => {
  const { id } = network.addPost({ author: 'sam', text: 'Has anyone had luck with celadon?' });
  const { conversationId } = network.addMessage({ from: 'sam', text: 'Any luck with celadon?' });
  const saved = [`/post/${id}`, '/profile/sam', '/search', `/messages/${conversationId}`];
  await signIn(page);
  for (const path of saved) {
    await open(page, path);
    await shown(page.getByText('luck with'));
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    const lift = network.fail(READS, FAULTS.failed);
    await press(page, 'Refresh');
    await shown(page.getByRole('button', { name: 'Retry' }));
    await shoot(`${path.split('/')[1]}-stale`);
    lift();
  }
});

const BARE = {
  'no-messages': ['/messages', 'No messages'],
  'no-drafts': ['/drafts', 'No drafts'],
  'no-insights': ['/insights', 'Not enough activity'],
  'no-results': ['/search', 'Nothing found'],
  'no-posts': ['/profile/sam', 'What this account posts'],
  'none-behind': ['/insights/sam/kinds/reply', 'No posts here'],
  'no-conversation': ['/messages/new?handle=sam', 'Say hello'],
  'account-gone': ['/profile/nobody_at_all', 'Account not found'],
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

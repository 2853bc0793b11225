import { card, expect, goOffline, signIn, swipe, test } from '../support/browser';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function draft(page, name, terms) {
  await openTab(page, 'Collections');
  await button(page, 'New collection').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Add term').fill(terms);
  await field(page, 'Add term').press('Enter');
}

test('Acceptance 1: a fresh install shows Welcome, then an empty Diary and Collections', async ({
  page,
}) => {
  await page.goto('/');
  await expect(button(page, 'Connect account')).toBeVisible();
  await signIn(page);
  await openTab(page, 'Diary');
  await expect(page.getByText('Swipe right on any post to keep it here.')).toBeVisible();
  await openTab(page, 'Collections');
  await expect(page.getByText('No collections yet')).toBeVisible();
});

test('Acceptance 4: a saved smart collection shows the matching post with #rust highlighted', async ({
  page,
  network,
}) => {
  network.addPost({ author: 'ada', text: '🦀 Shipping it in #Rust today' });
  network.addPost({ author: 'bo', text: 'The gate has rust on it' });
  await signIn(page);
  await draft(page, 'Crabs', '#rust');
  await expect(page.getByText('1 post in your timeline or diary matches.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Crabs' })).toBeVisible();
  await expect(page.getByTestId('highlight')).toHaveText(['#Rust']);

  await goOffline(page);
  await page.reload();
  await button(page, 'Remove from collection').click();
  await expect(page.getByText('No posts yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('Matched #rust')).toBeVisible();
});

test('Acceptance 5: in all mode a post with only one of the terms is not added', async ({
  page,
  network,
}) => {
  await signIn(page);
  await draft(page, 'Cafés', ' Coffee,  "Paris" , COFFEE');
  await page.getByRole('radio', { name: 'All' }).click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  network.addPost({ author: 'ada', text: 'Only coffee here' });
  network.addPost({ author: 'bo', text: 'Paris’s best coffee' });
  await button(page, 'Refresh').click();
  await page.getByRole('button', { name: /Cafés.*1 post/ }).click();
  await expect(page.getByRole('article')).toHaveText([/Paris’s best coffee/]);

  network.addPosts(2, (n) => ({ text: n === 1 ? 'More coffee' : 'More coffee in Paris' }));
  await button(page, 'More options').click();
  await button(page, 'Refresh').click();
  await expect(page.getByRole('article')).toHaveText([/More coffee in Paris/, /best coffee/]);
});

test('a hashtag becomes a collection, and its post can start a manual one', async ({
  page,
  network,
}) => {
  network.addPost({ author: 'ada', text: 'Unloading the #kiln' });
  await signIn(page);
  await page.getByRole('link', { name: '#kiln' }).click();
  await button(page, 'Collect this').click();
  await button(page, 'Save').click();
  await page.getByText('Matched #kiln').click();
  await button(page, 'Add to collection').click();
  await field(page, 'New collection').fill('Favourites');
  await button(page, 'Done').click();
  await expect(button(page, 'Done')).toBeHidden();
  await page.goto('/collections');
  await page.getByRole('button', { name: /Favourites.*Manual · 1 post/ }).click();
  await expect(card(page, 'Unloading')).toContainText('Added by hand');
});

test('the editor names each mistake, and asks before it drops changes', async ({ page }) => {
  await signIn(page);
  await draft(page, ' ', '');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Give the collection a name.',
    'Add at least one term.',
  ]);

  await field(page, 'Add term').fill(Array.from({ length: 21 }, (_, n) => `w${n + 1}`).join('\n'));
  await field(page, 'Add term').press('Enter');
  await expect(page.getByRole('button', { name: /^Remove w/ })).toHaveCount(20);
  await expect(field(page, 'Add term')).toHaveValue('w21');
  await expect(page.getByText('There is room for 20 terms.')).toBeVisible();

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('No collections yet')).toBeVisible();
});

test('a network search reports its failure and what it skipped, and catches up on Resume', async ({
  page,
  network,
}) => {
  const author = network.addUser({ handle: 'stranger', followed: false });
  network.addPosts(105, (n) => ({ author, text: `Firing ${n} #kiln` }));
  const mend = network.fail('search', { status: 503 });
  network.addPost({ author: 'ada', text: 'Good morning' });
  await signIn(page);
  await expect(card(page, 'Good morning')).toBeVisible();
  await draft(page, 'Pots', '#kiln');
  await page.getByRole('switch', { name: 'Also search network' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('The last search of X failed.')).toBeVisible();
  mend();
  await button(page, 'Retry').click();
  await expect(page.getByText('100 posts', { exact: true })).toBeVisible();
  await expect(page.getByText('Some posts were skipped')).toBeVisible();

  await button(page, 'Pause').click();
  await expect(page.getByText('Paused. Nothing is gathered')).toBeVisible();
  network.addPost({ author, text: 'Cooling down #kiln' });
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /Pots.*Paused · 100 posts/ }).click();
  await button(page, 'Resume').click();
  await expect(card(page, 'Cooling down')).toBeVisible();
});

test('deleting a collection with its gathered posts spares the one that was swiped', async ({
  page,
  network,
}) => {
  for (const text of ['Gathered tea', 'Chosen tea']) network.addPost({ author: 'ada', text });
  await signIn(page);
  await swipe(card(page, 'Chosen tea'), 'right');
  await draft(page, 'Tea', 'tea');
  await button(page, 'Save').click();
  await button(page, 'Edit collection').click();
  await field(page, 'Name').fill('Leaves');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Leaves' })).toBeVisible();
  await button(page, 'More options').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete its gathered posts too').click();
  await expect(page.getByText('No collections yet')).toBeVisible();
  await openTab(page, 'Diary');
  await expect(page.getByRole('article')).toHaveText([/Chosen tea/]);
});

test.describe(() => {
  test.use({ backendOptions: { env: { DAILY_BUDGET: '0.045' } } });

  test('a hidden tab refreshes every 15 minutes, until the budget is spent', async ({
    page,
    network,
  }) => {
    await page.clock.install();
    network.addPost({ author: 'ada', text: 'Before' });
    await signIn(page);
    await expect(card(page, 'Before')).toBeVisible();
    await draft(page, 'Pots', 'kiln');
    await button(page, 'Save').click();
    await expect(page.getByText('No posts yet')).toBeVisible();
    await page.addInitScript(() => {
      Object.defineProperties(document, {
        hidden: { value: true },
        visibilityState: { value: 'hidden' },
      });
    });
    await page.goto('/settings/background');
    await expect(page.getByText('The web app refreshes only while it is open')).toBeVisible();

    network.addPost({ author: 'ada', text: 'Kiln day' });
    await page.clock.fastForward('15:00');
    await expect(page.getByText('1 new post, 1 added to collections.')).toBeVisible();
    await page.goto('/collections');
    await page.getByRole('button', { name: /Pots/ }).click();
    await expect(page.getByText("Too little of today's budget is left")).toBeVisible();
  });
});

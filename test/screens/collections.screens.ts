import { button, card, expect, signIn, test } from '../support/browser/screens';

test('collections', async ({ page, shoot, network }) => {
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  const fill = (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
  async function draft(name, terms) {
    await press('New collection');
    await fill('Name', name);
    await fill('Add term', `${terms},`);
  }

  await signIn(page);
  await page.getByRole('tab', { name: 'Collections' }).click();
  await expect(page.getByText('No collections yet')).toBeVisible();
  await shoot('empty');

  await press('New collection');
  await press('Save');
  await expect(page.getByText('Add at least one term.')).toBeVisible();
  await shoot('invalid');
  await press('Close');

  await draft('Things to read on the long train ride home this winter', '');
  await page.getByRole('radio', { name: 'Manual' }).click();
  await press('Save');
  await expect(page.getByText('No posts yet')).toBeVisible();
  await shoot('manual');
  await press('Back');

  const author = network.addUser({ handle: 'night_kiln', name: 'Night Kiln', followed: false });
  network.addPosts(101, (n) => ({ author, text: `Hour ${n} of the wood firing. #anagama` }));
  await draft('Wood firing', '#anagama');
  await page.getByRole('switch', { name: 'Also search network' }).click();
  await press('Save');
  await expect(page.getByText('Some posts were skipped')).toBeVisible();
  await shoot('skipped');
  await press('Pause');
  await press('Back');

  await draft('Code and coffee', '#rust, coffee, borrow checker, espresso');
  await fill('Leave out posts with', 'decaf,');
  await expect(page.getByText('in your timeline or diary match')).toBeAttached();
  await shoot('editor');
  await page.getByTestId('highlight').last().scrollIntoViewIfNeeded();
  await shoot('preview');
  await press('Close');
  await shoot('discard');
  await press('Cancel');
  await press('Save');
  await expect(page.getByText(/^Matched/).first()).toBeVisible();
  await shoot('detail');
  await press('Back');
  await expect(page.getByTestId('collection')).toHaveCount(3);
  await shoot('list');

  await page.getByTestId('collection').filter({ hasText: 'Code and coffee' }).click();
  await page
    .getByText(/^Matched/)
    .first()
    .click();
  await expect(page.getByTestId('snapshot')).toBeVisible();
  await shoot('opened');
  await press('Add to collection');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  await shoot('assign');

  await page.goto('/collections');
  await page.getByTestId('collection').filter({ hasText: 'Code and coffee' }).click();
  await press('More options');
  await shoot('menu');
  await press('Delete');
  await shoot('delete');
  await press('Delete its gathered posts too');
  await expect(page.getByText('Collection deleted')).toBeVisible();
  await page.goto('/collections/edit?term=coffee');
  await press('Save');
  await expect(page.getByText('more posts match')).toBeVisible();
  await shoot('offer');
  await press('Add them');
  await expect(page.getByText('Matched coffee').first()).toBeVisible();

  await page.goto('/diary');
  await page.getByRole('radio', { name: 'By collection' }).click();
  await shoot('choose-filter');
  await page.goto('/settings/transfer');
  await page.getByRole('button', { name: 'Export a collection' }).click();
  await shoot('choose-export');

  await page.goto('/settings/background');
  await expect(page.getByText('No run yet')).toBeVisible();
  await shoot('background');
});

test('a search that waits, fails and is paused', async ({ page, network, shoot }) => {
  let answer;
  network.fail('search', { status: 503, delay: new Promise((resolve) => (answer = resolve)) });
  await signIn(page);
  await page.goto('/collections/edit?term=saggar');
  const term = page.getByRole('textbox', { name: 'Add term' });
  await term.fill('https://example.org,');
  await expect(page.getByText('Links are not matched')).toBeVisible();
  await shoot('bad-term');
  await term.fill('seaweed,');
  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByRole('switch', { name: 'Also search network' }).click();
  await page.getByText('Nothing in your timeline or diary matches').hover();
  await shoot('no-preview');
  await button(page, 'Save').click();
  await expect(page.getByText('Waiting for results')).toBeVisible();
  await shoot('searching');
  answer();
  await expect(page.getByText('The last search of X failed')).toBeVisible();
  await shoot('search-failed');
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await shoot('paused');
});

test('a collection filled by hand', async ({ page, network, shoot }) => {
  network.addPost({ author: 'odile_clay', text: 'Wedge twice as long as you think.' });
  await signIn(page);
  for (const action of ['Archive', 'Archived: open in diary'])
    await button(card(page, 'Wedge twice'), action).click();
  await button(page, 'Add to collection').click();
  await expect(page.getByText('You have no collections yet')).toBeVisible();
  await shoot('assign-first');
  await page.getByRole('dialog').getByRole('textbox').fill('Advice');
  await button(page, 'Create').click();
  await button(page, 'Done').click();
  await button(page, 'Advice').click();
  await expect(page.getByText('Added by hand')).toBeVisible();
  await shoot('by-hand');
  await button(page, 'Edit collection').click();
  await expect(page.getByText('Edit its details')).toBeVisible();
  await shoot('editing');
});

test('after a background run', async ({ page, network, shoot }) => {
  await page.clock.install();
  await signIn(page);
  await expect(card(page).first()).toBeVisible();
  await page.goto('/settings/background');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect(page.getByText('Notifications are not allowed')).toBeVisible();
  network.addPost({ author: 'odile_clay' });
  await page.clock.fastForward('15:00');
  await expect(page.getByText('1 new post,')).toBeVisible();
  await shoot('background-ran');
});

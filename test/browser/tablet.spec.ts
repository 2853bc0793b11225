import { card, expect, signIn, test } from '../support/browser';
import { button } from '../support/browser/diary';
import { press, scrollTo } from '../support/browser/feed';

const LANDSCAPE = { width: 1024, height: 768 };
const PORTRAIT = { width: 768, height: 1024 };
const SPLIT_VIEW = { width: 375, height: 768 };

test.use({ viewport: LANDSCAPE });

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** The row stays beside its detail through a rotation, and through a spell in a narrow window. */
async function expectBeside(row, detail) {
  for (const size of [LANDSCAPE, PORTRAIT, SPLIT_VIEW, LANDSCAPE]) {
    await row.page().setViewportSize(size);
    await expect(detail).toBeInViewport();
    if (size === SPLIT_VIEW) {
      await expect(row).toBeHidden();
      continue;
    }
    await expect(row).toBeInViewport();
    await expect(async () => {
      const { x, width } = await row.boundingBox();
      expect((await detail.boundingBox()).x).toBeGreaterThan(x + width);
    }).toPass();
  }
}

test('each tab keeps its list, place and detail through rotation and split view', async ({
  page,
  network,
}) => {
  const openTab = (name) => page.getByRole('tab', { name }).click();
  network.addPosts(60, (n) => ({ text: `Firing ${n}. ${'The kiln is warm. '.repeat(n % 7)}` }));
  network.addMessage({ from: 'ben', text: 'Friday?' });
  await signIn(page);

  await expect(card(page).first()).toBeVisible();
  await scrollTo(page, 'Firing 30.', 260);
  await card(page).getByText('Firing 30.').click();
  await expectBeside(card(page, 'Firing 30.'), heading(page, 'Post'));

  await openTab('Collections');
  await press(page, 'New collection');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Firings');
  await page.getByRole('textbox', { name: 'Add term' }).fill('firing');
  await press(page, 'Save');
  await expectBeside(page.getByRole('button', { name: /^Firings/ }), heading(page, 'Firings'));

  await openTab('Diary');
  await expect(page.getByText('60 entries')).toBeVisible();
  await scrollTo(page, 'Firing 40.', 260);
  await card(page).getByText('Firing 40.').click();
  await expectBeside(card(page, 'Firing 40.'), button(page, 'Add note'));

  await openTab('Messages');
  const conversation = page.getByRole('button', { name: /Friday\?/ });
  const answer = page.getByRole('textbox', { name: 'Message text' });
  await conversation.click();
  await answer.fill('Count me');
  await expectBeside(conversation, answer);
  await expect(answer).toHaveValue('Count me');

  await openTab('Settings');
  await press(page, 'Appearance');
  await expectBeside(button(page, 'Appearance'), heading(page, 'Appearance'));
});

test('a list that opens something moves beside it, and keeps its place', async ({
  page,
  network,
}) => {
  network.addPosts(20, (n) => ({
    author: 'ada',
    text: `Firing ${n}. ${'The kiln is warm. '.repeat(n % 7)}`,
  }));
  await signIn(page);
  await expect(card(page).first()).toBeVisible();
  await page.goto('/collections/edit?term=firing');
  await press(page, 'Save');
  await expect(page.getByText('Matched firing').first()).toBeVisible();

  const post = page.getByTestId('opened-post');
  const lists = [
    [page.url(), page.getByTestId('snapshot')],
    ['/search?query=firing', post],
    ['/profile/ada', post],
    ['/insights/ada/kinds/original', post],
  ];
  // The timeline's own cards would be taken for those of the list.
  await page.goto('/timeline');
  await press(page, 'Filters');
  await page.getByRole('textbox', { name: 'Muted words' }).fill('firing,');
  await press(page, 'Apply');
  await expect(page.getByText('All filtered out')).toBeVisible();

  for (const [path, detail] of lists) {
    await page.goto(path);
    await expect(card(page).first()).toBeVisible();
    await scrollTo(page, 'Firing 8.', 260);
    await card(page).getByText('Firing 7.').click();
    await expect(detail).toContainText('Firing 7.');
    await card(page).getByText('Firing 8.').click();
    await expect(detail).toContainText('Firing 8.');
    await expectBeside(card(page, 'Firing 8.'), detail);

    // The second choice took the place of the first, so one step leads back.
    await button(page, 'Back').last().click();
    await expect(detail).toBeHidden();
    await expect(page).toHaveURL(path);
    await expect(card(page, 'Firing 8.')).toBeInViewport();
  }
});

test("a list in a tab's place leaves by its own Back or by the rail", async ({ page }) => {
  const editor = page.getByRole('textbox', { name: 'Post text' });
  const draft = page.getByTestId('draft');
  await signIn(page);
  await press(page, 'Compose');
  await editor.fill('Half a thought');
  await press(page, 'Close');
  await press(page, 'Compose');
  await press(page, 'Drafts');
  await draft.getByText('Half a thought').click();
  await editor.fill('Half a thought about glazes');
  await expectBeside(draft, editor);
  await expect(draft).toContainText('about glazes');
  await expect(button(draft, 'Discard')).toBeDisabled();
  await expect(heading(page, 'Timeline')).toBeHidden();

  for (const exit of [button(page, 'Back'), page.getByRole('tab', { name: 'Timeline' })]) {
    await page.goto('/drafts');
    await draft.getByText('Half a thought').click();
    await expect(editor).toHaveValue('Half a thought about glazes');
    await exit.click();
    await expect(page).toHaveURL('/timeline');
    await expect(draft.or(editor)).toHaveCount(0);
  }
});

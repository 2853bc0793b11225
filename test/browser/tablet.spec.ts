import { card, expect, signIn, test } from '../support/browser';
import { button } from '../support/browser/diary';
import { press, scrollTo } from '../support/browser/feed';

const LANDSCAPE = { width: 1024, height: 768 };
const PORTRAIT = { width: 768, height: 1024 };
const SPLIT_VIEW = { width: 375, height: 768 };

test.use({ viewport: LANDSCAPE });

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
  const heading = (name) => page.getByRole('heading', { name, exact: true });
  const openTab = (name) => page.getByRole('tab', { name }).click();
  network.addPosts(60, (n) => ({ text: `Firing ${n}. ${'The kiln is warm. '.repeat(n % 7)}` }));
  network.addMessage({ from: 'ben', text: 'Friday?' });
  await signIn(page);

  await expect(card(page).first()).toBeVisible();
  await scrollTo(page, 'Firing 30.', 260);
  await card(page).getByText('Firing 30.').click();
  await expectBeside(card(page, 'Firing 30.'), heading('Post'));

  await openTab('Collections');
  await press(page, 'New collection');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Firings');
  await page.getByRole('textbox', { name: 'Add term' }).fill('firing');
  await press(page, 'Save');
  await expectBeside(page.getByRole('button', { name: /^Firings/ }), heading('Firings'));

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
  await expectBeside(button(page, 'Appearance'), heading('Appearance'));
});

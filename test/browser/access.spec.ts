import { card, expect, signIn, test } from '../support/browser';
import { accessFaults, layoutFaults } from '../support/browser/audit';
import { button } from '../support/browser/diary';
import { press } from '../support/browser/feed';
import { settle } from '../support/browser/settle';

const TABLET = { width: 1024, height: 768 };

test('the main screens pass axe and fit a small phone', async ({ page, network }) => {
  network.addPost({ text: 'The kiln is cooling #pottery https://example.org/kiln', photos: 1 });
  network.addPosts(12, (n) => ({ author: 'wren', text: `Firing ${n}`, at: Date.now() - n * 9e6 }));
  await page.setViewportSize({ width: 320, height: 568 });
  let colorScheme = 'light';
  async function check(landmark) {
    await expect(landmark.first()).toBeVisible();
    colorScheme = colorScheme === 'light' ? 'dark' : 'light';
    await page.emulateMedia({ colorScheme });
    await settle(page);
    expect.soft(await layoutFaults(page), `${landmark}`).toEqual([]);
    expect.soft(await accessFaults(page, colorScheme), `${landmark}`).toEqual([]);
  }

  await page.goto('/');
  await check(button(page, 'Connect account'));
  await signIn(page);
  await check(card(page));
  await press(page, 'Filters');
  await check(page.getByRole('dialog'));
  await press(page, 'Cancel');
  await press(page, 'Compose');
  await check(page.getByRole('textbox', { name: 'Post text' }));
  await press(page, 'Close');
  await press(page, 'Settings');
  await check(button(page, 'Appearance'));
  await press(page, 'Messages', 'tab');
  await check(button(page, 'New message'));
  await press(page, 'Diary', 'tab');
  await check(page.getByText('Nothing kept yet'));
  await press(page, 'Insights', 'tab');
  await check(page.getByTestId('chart-hours'));
  await press(page, 'Collections', 'tab');
  await press(page, 'New collection');
  await check(button(page, 'Save'));

  // The checks must be able to fail.
  await page.getByText('Save', { exact: true }).evaluate((label) => {
    label.style.color = 'gray';
  });
  expect(String(await accessFaults(page, colorScheme))).toContain('color-contrast (amber)');
  await button(page, 'Save').evaluate((save) => {
    save.role = 'slider';
    Object.assign(save.style, { minHeight: '0', height: '8px', padding: '0' });
  });
  expect(String(await layoutFaults(page))).toMatch(/"Save" is a target of.*"Save" is .* too tall/);
  expect(String(await accessFaults(page, colorScheme))).toContain('aria-required-attr');
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });

  test('the focus follows a detail in and out, and its row is marked', async ({ page }) => {
    await signIn(page);
    await press(page, 'Settings', 'tab');
    const row = button(page, 'Appearance');
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(row).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0] });
    await expect(row).toHaveCSS('outline-style', 'solid');

    await page.keyboard.press('Enter');
    await expect(row).toHaveAttribute('aria-current', 'true');
    await expect(page.locator(':focus').getByRole('heading')).toHaveText('Appearance');
    await page.keyboard.press('Shift+Tab');
    await page.keyboard.press('Enter');
    await expect(row).toBeFocused();
    await expect(row).toHaveAttribute('aria-current', 'false');
  });

  test('nothing opens while an editor asks whether to discard', async ({ page }) => {
    const name = page.getByRole('textbox', { name: 'Name', exact: true });
    await signIn(page);
    await press(page, 'Collections', 'tab');
    await press(page, 'New collection');
    await name.fill('Glazes');

    await press(page, 'Diary', 'tab');
    await press(page, 'Cancel');
    await press(page, 'New collection');
    await press(page, 'Cancel');
    await expect(name).toHaveValue('Glazes');

    await press(page, 'New collection');
    await press(page, 'Discard');
    await expect(name).toHaveValue('');
    await name.fill('Kilns');
    await press(page, 'Diary', 'tab');
    await press(page, 'Discard');
    await expect(page).toHaveURL('/diary');
  });
});

test('nothing moves when motion is reduced', async ({ page }) => {
  const countMoving = () =>
    page
      .locator('[role="dialog"] *')
      .evaluateAll(
        (all) =>
          all
            .map((element) => getComputedStyle(element))
            .filter((style) => `${style.animationDuration}${style.transitionDuration}` !== '0s0s')
            .length,
      );
  await signIn(page);
  await press(page, 'Filters');
  await expect.poll(countMoving).toBeGreaterThan(0);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(countMoving).toBe(0);
});

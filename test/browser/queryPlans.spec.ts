import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { card, expect, signIn, test } from '../support/browser';
import { press } from '../support/browser/feed';
import { connect } from '../support/connection';
import { scansIn } from '../support/queryPlans';

test.use({ networkOptions: { world: 'sample', arrivals: false } });

/** Runs in the page: notes each statement on its way to SQLite's worker. */
function recordStatements() {
  const post = Worker.prototype.postMessage;
  window.statements = [];
  Worker.prototype.postMessage = function (message) {
    if (message.type === 'prepare') window.statements.push(message.data.source);
    post.call(this, message);
  };
}

async function visitEveryScreen(page) {
  const shown = (testId) => page.getByTestId(testId).filter({ visible: true }).first();
  async function open(row, detail) {
    await shown(row).click({ position: { x: 6, y: 40 } });
    await expect(shown(detail)).toBeVisible();
    await press(page, 'Back');
  }

  await card(page).first().getByRole('button', { name: 'Archive' }).click();
  await open('listed-post', 'opened-post');
  await press(page, 'Messages', 'tab');
  await open('conversation', 'message');
  await press(page, 'Insights', 'tab');
  await expect(shown(/^mark-/)).toBeVisible();

  await press(page, 'Collections', 'tab');
  await page.getByRole('button', { name: 'New collection' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Paris');
  await press(page, 'Smart', 'radio');
  await page.getByRole('textbox', { name: 'Add term' }).fill('paris');
  await press(page, 'Save');
  await expect(page).toHaveURL(/collections\/[\da-f-]{36}/);
  await expect(shown('listed-post')).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Diary', 'tab');
  for (const chip of ['Has notes', 'Kept by me', 'All']) await press(page, chip, 'radio');
  await page.getByRole('textbox', { name: 'Search diary' }).fill('par');
  await expect(shown('highlight')).toBeVisible();
  await open('listed-post', 'snapshot');

  await press(page, 'Timeline', 'tab');
  await press(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Sync now' })).toBeVisible();
}

test('no query behind a screen scans a table that grows with use', async ({ page }) => {
  await page.addInitScript(recordStatements);
  await signIn(page);
  await visitEveryScreen(page);
  const statements = new Set(await page.evaluate(() => window.statements));

  const database = connect();
  for (const file of globSync('drizzle/*.sql').sort())
    await database.exec(readFileSync(file, 'utf8'));
  expect(statements.size).toBeGreaterThan(50);
  expect(scansIn(database, statements)).toEqual([]);
});

import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { card, expect, goOffline, signIn, swipe, test } from '../support/browser';
import { addNote, addPhoto, button, openDiary } from '../support/browser/diary';
import { chooseZip, download, openExport } from '../support/browser/files';
import { photosMadeWith } from '../support/photos';
import { archivedLike, archivedTweet, pack, unpack, xArchive } from '../support/zips';

const FORMAT_1 = readFileSync('test/fixtures/export-format-1.zip');

const heading = (page, name) => page.getByRole('heading', { name });
const brokenImagesIn = (page) =>
  page.evaluate(() => [...document.images].filter((image) => image.naturalWidth === 0).length);

async function openTransfer(page, login) {
  await signIn(page, login);
  await page.goto('/settings/transfer');
}

/** An export's records and image bytes. */
function substanceOf(zip) {
  const { 'data/tuckbird.json': manifest, ...files } = unpack(zip);
  const kept = Object.entries(files).filter(([name]) => /^(data|images)\//.test(name));
  return { collections: JSON.parse(manifest).collections, ...Object.fromEntries(kept) };
}

test('an export made offline gives back the same diary on a new device with an empty server', async ({
  page,
  network,
  openDevice,
}) => {
  test.slow();
  const photo = await photosMadeWith(sharp).small();
  network.addPost({ author: 'ada', text: 'Low tide at the pier', photos: 1 });
  await openTransfer(page);
  await chooseZip(page, 'Restore', FORMAT_1);
  await expect(heading(page, 'Restore finished')).toBeVisible();
  await page.goto('/timeline');
  await swipe(card(page, 'Low tide'), 'right');
  await openDiary(page);
  await card(page, 'Archived').getByText('Low tide').click();
  await addNote(page, 'Bring the <wide> lens');
  await addPhoto(page, photo);
  await expect(page.getByTestId('annotation')).toHaveCount(2);
  await expect(page.getByTestId('snapshot').locator('img[src^="blob:"]')).toHaveCount(2);
  const entry = page.url();

  await goOffline(page);
  await page.goto('/settings/transfer');
  const { name, bytes } = await download(page, 'Export diary');
  expect(name).toMatch(/^tuckbird-diary-[\d-]+\.zip$/);
  expect(Object.values(unpack(bytes))).toContainEqual(new Uint8Array(photo));

  const fresh = await openDevice();
  await openTransfer(fresh, 'selfServe');
  await chooseZip(fresh, 'Restore', bytes);
  for (const count of ['4 posts', '4 notes', '9 images', '2 collections'])
    await expect(fresh.getByText(count, { exact: true })).toBeVisible();
  await button(fresh, 'Done').click();
  await chooseZip(fresh, 'Restore', bytes);
  await expect(fresh.getByText('There was nothing new to add.')).toBeVisible();
  await button(fresh, 'Done').click();
  expect(substanceOf((await download(fresh, 'Export diary')).bytes)).toEqual(substanceOf(bytes));

  await fresh.goto(entry);
  await expect(fresh.getByTestId('annotation').first()).toContainText('Bring the <wide> lens');
  await expect(fresh.getByAltText('Your photo')).toHaveJSProperty('naturalWidth', 320);
});

test('after a lost session the diary still exports, and opens and searches from a folder', async ({
  page,
  network,
}, info) => {
  await openTransfer(page);
  await chooseZip(page, 'Restore', FORMAT_1.subarray(0, 5000));
  await expect(page.getByRole('alert')).toContainText('This ZIP is cut off');
  await expect(page.getByText('Your diary is as it was.')).toBeVisible();
  await button(page, 'Done').click();
  await chooseZip(page, 'Restore', FORMAT_1);
  await expect(heading(page, 'Restore finished')).toBeVisible();

  network.revokeTokens();
  await page.goto('/timeline');
  await button(page, 'Open diary').click();
  await button(page, 'More options').click();
  await page.getByRole('button', { name: /^Export/ }).click();
  await expect(page).toHaveURL('/settings/transfer');
  await button(page, 'Export a collection').click();
  expect((await download(page, 'Pottery')).name).toMatch(/^tuckbird-pottery-/);
  await expect(page.getByText('1 post', { exact: true })).toBeVisible();
  await button(page, 'Done').click();
  await openExport(page, (await download(page, 'Export diary')).bytes, info.outputPath('export'));

  const results = page.getByRole('listitem');
  await page.getByRole('combobox').selectOption('Pottery (1)');
  await expect(results).toHaveText([/Raku day/]);
  await page.getByRole('combobox').selectOption('Whole diary');
  await page.getByRole('searchbox').fill('ETE 東京 mira');
  await expect(results).toHaveText([/Été, 東京 & <more>/]);
  await results.click();
  await expect(page.locator('article:target')).toContainText('Été, 東京 & <more>');
  await expect(page.getByAltText('A blue bowl')).toHaveCount(2);
  await expect.poll(() => brokenImagesIn(page)).toBe(0);
  await page.evaluate(() => history.back());
  await expect(results).toHaveCount(1);
});

test('an X archive costs nothing, can be cancelled, and goes on where it stopped', async ({
  page,
  network,
}) => {
  const tweets = Array.from({ length: 1500 }, (_, index) => archivedTweet(`Firing ${index}`));
  const archive = pack(
    xArchive({ tweets, likes: [archivedLike('20', 'Liked'), archivedLike('21')] }),
  );
  await openTransfer(page);
  await button(page, 'Import an X archive').click();
  // Pressed from inside the page, since the import could end before a click from outside arrives.
  const cancelled = page.waitForFunction(() => {
    const adding = document.querySelector(
      '[role=progressbar][aria-label^=Adding]:not([aria-valuenow="0"])',
    );
    if (adding) document.querySelector('[aria-label=Cancel]').click();
    return Boolean(adding);
  });
  await chooseZip(page, 'Posts and likes', archive);
  await cancelled;
  await expect(page.getByText('What was added stays.')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Import an X archive').click();
  await chooseZip(page, 'Posts and likes', archive);
  await expect(heading(page, 'Import finished')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText(/posts already in your diary/)).toBeVisible();
  await expect(page.getByText('1 liked post whose text X withheld')).toBeVisible();
  await page.goto('/collections');
  await expect(page.getByRole('button', { name: /Posts by @mira/ })).toContainText('1,500');
  expect([...network.calls('post'), ...network.calls('posts')]).toEqual([]);
});

test('bookmarks show their cost before any is read, and a pasted link is kept', async ({
  page,
  network,
}) => {
  const stranger = network.addUser({ handle: 'ben', followed: false });
  network.addBookmark(network.addPost({ author: stranger, text: 'Saved long ago' }));
  const { id } = network.addPost({ author: stranger, text: 'Sent by a friend' });
  await openTransfer(page);
  await button(page, 'Import X bookmarks').click();
  await expect(button(page, 'The latest 100')).toContainText('$0.50');
  expect(network.calls('bookmarks')).toEqual([]);
  await button(page, 'The latest 100').click();
  await expect(page.getByText('1 post', { exact: true })).toBeVisible();
  await button(page, 'Done').click();

  const link = page.getByRole('textbox', { name: 'Post link' });
  await link.fill('https://x.com/ben');
  await link.press('Enter');
  await expect(page.getByRole('alert')).toContainText("That isn't a link to a post");
  await link.fill(`https://mobile.twitter.com/ben/status/${id}/photo/1?s=20`);
  await button(page, 'Add to diary').click();
  await button(page, 'Open').click();
  await expect(page.getByTestId('snapshot')).toContainText('Sent by a friend');
  await page.goto('/diary');
  await expect(card(page)).toHaveText([/Sent by a friend/, /Saved long ago/]);
});

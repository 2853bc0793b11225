import sharp from 'sharp';
import { card, expect, goOffline, goOnline, signIn, swipe, test } from '../support/browser';
import { addNote, addPhoto, button, openDiary, pushOf } from '../support/browser/diary';
import { press, scrollTo, topOf } from '../support/browser/feed';
import { photosMadeWith } from '../support/photos';

const EMPTY = 'Swipe right on any post to keep it here.';
const photos = photosMadeWith(sharp);

const noteField = (page) => page.getByRole('textbox', { name: 'Note', exact: true });
const sizeOf = (image) =>
  image.evaluate((img) => img.decode().then(() => [img.naturalWidth, img.naturalHeight]));
const copiesIn = (page) => page.getByTestId('snapshot').locator('img[src^="blob:"]');

async function openEntry(page, text) {
  await openDiary(page);
  await card(page, 'Archived').getByText(text).click();
  await expect(page.getByTestId('snapshot')).toContainText(text);
}

async function startEntry(page, network, post = {}) {
  network.addPost({ author: 'ada', text: 'Low tide at the pier', ...post });
  await signIn(page);
  await swipe(card(page, 'Low tide'), 'right');
  await openEntry(page, 'Low tide');
}

test('Acceptance 1: a fresh install shows Welcome, and an empty Diary after sign-in', async ({
  page,
}) => {
  await signIn(page);
  await openDiary(page);
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('Acceptance 2: a swipe shows a toast, and the post is in the Diary with its archived time', async ({
  page,
  network,
}) => {
  network.addPost({ author: 'ada', text: 'Low tide at the pier' });
  network.addPost({ author: 'ben', text: 'A slip of the thumb' });
  await signIn(page);

  await swipe(card(page, 'A slip'), 'right');
  await button(page, 'Undo').click();
  await swipe(card(page, 'Low tide'), 'right');
  await expect(page.getByText('Archived to your diary')).toBeVisible();

  await swipe(card(page, 'Low tide'), 'right');
  await expect(page.getByTestId('snapshot')).toContainText('Low tide');
  await button(page, 'Back').click();
  await openDiary(page);
  await expect(card(page, /Archived \w+ \d+, \d{4}, \d+:\d\d/)).toHaveText([/Low tide/]);
});

test('Acceptance 3: a note and a photo are still there after a relaunch with no connection', async ({
  page,
  network,
}) => {
  await startEntry(page, network, { photos: 1 });
  await addNote(page, 'Bring the wide lens');
  await addPhoto(page, await photos.small());
  await expect(page.getByTestId('annotation')).toHaveCount(2);
  await expect(copiesIn(page)).toHaveCount(2);

  await goOffline(page);
  await page.reload();
  await expect(page.getByTestId('annotation').first()).toContainText('Bring the wide lens');
  expect(await sizeOf(page.getByAltText('Your photo'))).toEqual([320, 240]);
  await expect(copiesIn(page)).toHaveCount(2);
  expect(JSON.stringify(network.log)).not.toContain('lens');
});

test('a half-written note survives leaving and reloading, and is discarded only on request', async ({
  page,
  network,
}) => {
  await startEntry(page, network);
  await button(page, 'Add note').click();
  await noteField(page).pressSequentially('Half a thou');
  await button(page, 'Back').click();
  await openEntry(page, 'Low tide');
  await expect(noteField(page)).toHaveValue('Half a thou');
  await page.reload();
  await expect(noteField(page)).toHaveValue('Half a thou');

  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(noteField(page)).toBeHidden();
  await page.reload();
  await expect(button(page, 'Add note')).toBeVisible();
});

test('annotations are edited and deleted, and the entry goes after a confirmation', async ({
  page,
  network,
}) => {
  const annotations = page.getByTestId('annotation');
  const dialog = page.getByRole('dialog');
  await startEntry(page, network);
  await addNote(page, 'First <b>thought</b>');
  await addPhoto(page, Buffer.from('not a picture'));
  await expect(page.getByText("That file can't be read as a picture")).toBeVisible();
  await addPhoto(page, await photos.small());

  await button(page, 'Edit note').click();
  await expect(noteField(page)).toHaveValue('First <b>thought</b>');
  await noteField(page).fill('Second thought');
  await button(page, 'Save').click();
  await expect(noteField(page)).toBeHidden();
  await button(page, 'Edit photo').click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('The pier');
  await button(page, 'Save').click();
  await expect(annotations).toHaveText([/Second thought/, /The pier/]);

  await button(page, 'Delete photo').click();
  await button(dialog, 'Delete photo').click();
  await expect(annotations).toHaveText([/Second thought/]);
  await button(page, 'Delete entry').click();
  await button(dialog, 'Cancel').click();
  await button(page, 'Delete entry').click();
  await button(dialog, 'Delete entry').click();
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('search narrows as it is typed, and highlights posts and notes', async ({ page, network }) => {
  network.addPost({ author: 'ben', text: 'Tidy desks are a myth' });
  network.addPost({ author: 'ada', text: 'Low tide at the pier' });
  await signIn(page);
  await swipe(card(page, 'Tidy'), 'right');
  await swipe(card(page, 'Low tide'), 'right');
  await openEntry(page, 'Low tide');
  await addNote(page, '明日は東京へ行く c++ ÉTÉ');
  await button(page, 'Back').click();

  const search = page.getByRole('textbox', { name: 'Search diary' });
  const highlights = page.getByTestId('highlight').filter({ visible: true });
  await search.pressSequentially('tid');
  await expect(highlights).toHaveCount(2);
  await page.getByRole('radio', { name: 'Has notes' }).click();
  await expect(highlights).toHaveText(['tide']);
  await search.fill('東京 ete');
  await expect(highlights).toHaveText(['東京', 'ÉTÉ']);
  await search.fill('myth');
  await button(page, 'Search the whole diary').click();
  await expect(highlights).toHaveText(['myth']);
});

test('Case (Images): pictures archived offline are copied on reconnect, and outlive their addresses on two devices', async ({
  page,
  network,
  openDevice,
}) => {
  const post = network.addPost({ author: 'ada', text: 'Low tide at the pier', photos: 2 });
  const lift = network.fail('picture', { drop: true });
  await signIn(page);
  await expect(card(page, 'Low tide')).toBeVisible();
  await goOffline(page);
  await swipe(card(page, 'Low tide'), 'right');
  await openEntry(page, 'Low tide');
  lift();
  const pushed = pushOf(page, 'Low tide');
  await goOnline(page);
  await expect(copiesIn(page)).toHaveCount(3);

  network.fail(['picture', 'avatar'], { status: 404 });
  await pushed;
  const tablet = await openDevice();
  await signIn(tablet);
  for (const device of [page, tablet]) {
    await device.goto(`/diary/${post.id}`);
    await expect(copiesIn(device)).toHaveCount(3);
    for (const copy of await copiesIn(device).all()) expect(await sizeOf(copy)).not.toContain(0);
  }
});

test('Case (Images): a 12 MB photo stored on its side is kept upright at 1536 × 2048', async ({
  page,
  network,
}) => {
  const photo = await photos.largeAndSideways();
  expect(photo.length).toBeGreaterThan(11e6);
  await startEntry(page, network);
  await addPhoto(page, photo);
  expect(await sizeOf(page.getByAltText('Your photo'))).toEqual([1536, 2048]);
});

test('gathered entries show at the top, but never move the one being read further down', async ({
  page,
  network,
}) => {
  let total = 0;
  const post = (count) => network.addPosts(count, () => ({ text: `Firing ${++total}.` }));
  async function gather(count) {
    await goOffline(page);
    await expect(page.getByText('Offline', { exact: true }).last()).toBeAttached();
    post(count);
    await goOnline(page);
    await expect(page.getByText(`${total} entries`)).toBeVisible();
  }
  post(40);
  await signIn(page);
  await expect(card(page).first()).toBeVisible();
  await press(page, 'Collections', 'tab');
  await press(page, 'New collection');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Firings');
  await page.getByRole('textbox', { name: 'Add term' }).fill('firing');
  await press(page, 'Save');
  await expect(button(page, 'Pause')).toBeVisible();
  await page.goto('/diary');
  await expect(card(page, 'Firing 40.')).toBeVisible();
  await gather(5);
  await expect(card(page, 'Firing 45.')).toBeInViewport();

  await scrollTo(page, 'Firing 30.', 300);
  const length = () => page.locator('.list:visible').evaluate((list) => list.scrollHeight);
  // More than the pages that are loaded can hold.
  const before = await length();
  await gather(100);
  await expect.poll(length).toBeGreaterThan(before * 2);
  await expect.poll(() => topOf(page, 'Firing 30.')).toBeCloseTo(300, -1);
});

import { subYears } from 'date-fns';
import { addNote, addPhoto, button, openDiary, pushOf } from '../support/browser/diary';
import { card, expect, signIn, swipe, test } from '../support/browser/screens';
import { breakStorage } from '../support/browser/storage';

test.use({ networkOptions: { world: 'empty' } });

test('diary', async ({ page, network, shoot, shootSheet }) => {
  network.addUser({ handle: 'ines_clay', name: 'Inês Barros' });
  network.addUser({ handle: 'tomwalks', name: 'Tom Okafor' });
  network.addPost({
    author: 'tomwalks',
    text: 'Walk the same street in every season before you say that you know it.',
  });
  network.addPost({
    author: 'ines_clay',
    text: 'Opened the kiln at dawn. The celadon finally broke green, on the ninth try. #pottery',
    photos: 1,
    counts: { likes: 214, reposts: 18 },
  });
  await signIn(page);
  const picture = await page.getByTestId('post-media').locator('img').getAttribute('src');
  await openDiary(page);
  await expect(page.getByText('Swipe right on any post')).toBeVisible();
  await shoot('empty');
  await page.getByRole('radio', { name: 'Has notes' }).click();
  await expect(page.getByText('No notes yet')).toBeVisible();
  await shoot('no-notes');
  await page.getByRole('radio', { name: 'All' }).click();
  await shootSheet('menu', button(page, 'More options'));

  await page.getByRole('tab', { name: 'Timeline' }).click();
  await page.clock.setSystemTime(subYears(Date.now(), 1));
  await swipe(card(page, 'Walk the same'), 'right');
  await expect(button(page, 'Undo')).toBeHidden();
  await page.clock.setSystemTime(Date.now());
  await swipe(card(page, 'Opened the kiln'), 'right');
  await openDiary(page);
  await card(page, 'Opened the kiln')
    .getByText(/^Archived/)
    .click();
  await addNote(
    page,
    'Nine tries. Remember this when my third glaze test comes out the colour of soup.',
  );
  await addPhoto(page, await (await page.request.get(picture)).body());
  await expect(button(page, 'Undo')).toBeHidden();
  await expect(page.getByTestId('annotation')).toHaveCount(2);
  await page.getByTestId('snapshot').getByText('@ines_clay').hover();
  await shoot('entry');
  await shootSheet('delete-note', button(page, 'Delete note'));
  await shootSheet('delete-photo', button(page, 'Delete photo'));
  await shootSheet('photo', button(page, 'View photo'));
  await button(page, 'Edit photo').click();
  await expect(button(page, 'Save')).toBeInViewport();
  await shoot('caption');
  await button(page, 'Cancel').click();

  await button(page, 'Add note').click();
  await page
    .getByRole('textbox', { name: 'Note', exact: true })
    .fill('Ask her how slowly she cools it');
  await expect(button(page, 'Save')).toBeInViewport();
  await shoot('writing');
  await shootSheet('discard', button(page, 'Cancel'));
  await shootSheet('delete', button(page, 'Delete entry'));

  await page.goto('/diary');
  await expect(button(page, 'On this day')).toBeVisible();
  await shoot('list');
  await page.getByRole('textbox', { name: 'Search diary' }).fill('cela glaze');
  await expect(page.getByTestId('highlight')).toHaveCount(2);
  await shoot('search');
  await page.getByRole('radio', { name: 'Has notes' }).click();
  await page.getByRole('textbox', { name: 'Search diary' }).fill('street');
  await expect(page.getByText('No matches')).toBeVisible();
  await shoot('no-matches');
});

test('an entry that another device changes', async ({ page, network, openDevice, shoot }) => {
  const { id } = network.addPost({ author: 'ines_clay', text: 'The ninth try.', photos: 1 });
  const other = await openDevice();
  await signIn(other);
  const picture = await other.getByTestId('post-media').locator('img').getAttribute('src');
  for (const action of ['Archive', 'Archived: open in diary']) await button(other, action).click();
  await addPhoto(other, await (await other.request.get(picture)).body());
  await pushOf(other, 'imageSyncKey');

  await page
    .context()
    .route(`${new URL(other.url()).origin}/media/*`, (route) => route.fulfill({ status: 404 }));
  await signIn(page);
  await page.goto(`/diary/${id}`);
  await page.getByTestId('annotation').hover();
  await shoot('photo-missing');

  await button(page, 'Add note').click();
  await page.keyboard.type('Cone ten');
  await button(other, 'Delete entry').click();
  await button(other.getByRole('dialog'), 'Delete entry').click();
  await expect(page.getByText('deleted on another device')).toBeVisible({ timeout: 45_000 });
  await shoot('deleted-elsewhere');
});

test('a search ahead of its index', async ({ page, network, shoot }) => {
  network.addPost({ author: 'ines_clay', text: 'The ninth try.' });
  await signIn(page);
  await breakStorage(page, 'failed', 'delete from "search_backlog"');
  await button(card(page), 'Archive').click();
  await openDiary(page);
  await page.getByRole('textbox', { name: 'Search diary' }).fill('ninth');
  await expect(page.getByText('Search is still reading')).toBeVisible();
  await shoot('catching-up');
});

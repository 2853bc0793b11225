import { addNote, button, pushOf } from '../support/browser/diary';
import { chooseZip, download, openExport } from '../support/browser/files';
import { expect, signIn, test } from '../support/browser/screens';
import { archivedLike, archivedTweet, pack, xArchive } from '../support/zips';

const DAY = 86_400_000;

test('export and import', async ({ page, network, shoot }, info) => {
  const finished = (name) => expect(page.getByRole('heading', { name })).toBeVisible();
  const quote = network.addPost({ author: 'tomwalks', text: 'Has anyone had luck with celadon?' });
  const { id } = network.addPost({
    author: 'ines_clay',
    text: 'It broke green on the ninth try. #pottery',
    photos: 2,
    quote,
  });
  await signIn(page);
  await page.goto('/settings/transfer');
  await page.getByRole('textbox', { name: 'Post link' }).fill(`x.com/i/status/${id}`);
  await button(page, 'Add to diary').click();
  await button(page, 'Open').click();
  await addNote(page, 'Nine tries. Remember this when my third glaze test is the colour of soup.');

  await page.goto('/settings/transfer');
  await button(page, 'Import X bookmarks').click();
  await shoot('cost');
  let answer;
  network.fail('bookmarks', { delay: new Promise((resolve) => (answer = resolve)) });
  await button(page, 'The latest 100').click();
  await shoot('running');
  answer();
  await button(page, 'Done').click();
  await shoot('choices');

  const tweets = Array.from({ length: 40 }, (_, index) =>
    archivedTweet(`${index % 9 ? '' : 'RT @ada: '}Firing ${index}`, {
      at: Date.now() - (index ** 2 * DAY) / 2,
    }),
  );
  const archive = pack(
    xArchive({ tweets, likes: [archivedLike(quote.id, quote.text), archivedLike('21')] }),
  );
  await chooseZip(page, 'Restore', archive);
  await finished('Restore stopped');
  await shoot('refused');
  await button(page, 'Done').click();
  await button(page, 'Import an X archive').click();
  await shoot('archive');
  await chooseZip(page, 'Posts and likes', archive);
  await finished('Import finished');
  await shoot('imported');
  await button(page, 'Done').click();

  const { bytes } = await download(page, 'Export diary');
  await shoot('exported');
  await button(page, 'Done').click();
  await chooseZip(page, 'Restore', bytes);
  await finished('Restore finished');
  await shoot('restored');
  await page.goto('/collections');
  await page.getByTestId('collection').filter({ hasText: 'Liked by' }).click();
  await expect(page.getByText('Imported from X').first()).toBeVisible();
  await shoot('imported-posts');
  await button(page, 'More options').click();
  await button(page, 'Export').click();
  await expect(page.getByText('Export “Liked by')).toBeVisible();
  await shoot('one-collection');
  await openExport(page, bytes, info.outputPath('export'));
  await shoot('book');
  await page.getByRole('searchbox').fill('soup');
  await page.getByRole('listitem').click();
  await expect(page.locator('article:target')).toBeVisible();
  await shoot('book-page');
});

test('a book in two parts, with pictures that it hides or lacks', async ({
  page,
  network,
  shoot,
}, info) => {
  const tweets = Array.from({ length: 200 }, (_, index) =>
    archivedTweet(`Firing ${index}`, { at: Date.now() - (200 - index) * DAY }),
  );
  await signIn(page);
  await page.goto('/settings/transfer');
  await button(page, 'Import an X archive').click();
  await chooseZip(page, 'Posts only', pack(xArchive({ tweets })));
  await button(page, 'Done').click();
  async function keep(post) {
    const { id } = network.addPost({ author: 'odile_clay', ...post });
    await page.getByRole('textbox', { name: 'Post link' }).fill(`x.com/i/status/${id}`);
    await button(page, 'Add to diary').click();
    await pushOf(page, post.text);
  }
  await keep({ text: 'The tide, turning.', video: true });
  await keep({ text: 'What the wheel did to my thumb.', photos: 1, sensitive: true });
  network.fail('picture', { status: 404 });
  await keep({ text: 'The one that cracked.', photos: [{ alt: 'A cracked bowl' }] });

  const { bytes } = await download(page, 'Export diary');
  await shoot('exported-in-part');
  await openExport(page, bytes, info.outputPath('export'));
  await page.getByRole('link', { name: 'Latest entries' }).click();
  await shoot('book-part');
  await page.getByText('not in this export').scrollIntoViewIfNeeded();
  await shoot('book-lacking');
});

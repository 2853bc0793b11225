import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { goOffline, press, renderApp, swipe } from '../support/native';
import { moveDocuments, setDiskFull } from '../support/native/fakes/fileSystem';
import { cameraPermission, choosePhotos } from '../support/native/fakes/imagePicker';
import { photosMadeWith } from '../support/photos';
import { makePost } from '../support/posts';

const mockOpenSettings = jest.fn();
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: mockOpenSettings,
}));

const photos = photosMadeWith(host.require('sharp'));

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function shownPhoto() {
  const [{ uri }] = (await screen.findByLabelText('Your photo')).props.source;
  return Buffer.from(await new File(uri).bytes());
}

async function openEntry() {
  const app = await renderApp();
  const post = app.network.addPost({ author: 'ada', text: 'Low tide at the pier' });
  await app.signIn();
  await press('Archive');
  await press('Archived: open in diary');
  return { app, post };
}

test('Acceptance 1, 2 and 3: a post is kept and annotated, and shows after a relaunch in airplane mode', async () => {
  const app = await renderApp();
  const post = app.network.addPost({ author: 'ada', text: 'Low tide at the pier' });
  await app.signIn();
  await press('Diary', 'tab');
  await screen.findByText('Swipe right on any post to keep it here.');

  await press('Timeline', 'tab');
  await swipe(post.id, 'right');
  await screen.findByText('Archived to your diary');
  await press('Diary', 'tab');
  fireEvent.press(await screen.findByText(/^Archived .*\d:\d\d/));

  const photo = await photos.small();
  await press('Add note');
  await type('Note', 'Bring the wide lens');
  await press('Save');
  await screen.findByTestId('annotation');
  choosePhotos(photo);
  await press('Add photo');
  await shownPhoto();
  await press('Add note');
  await type('Note', 'And a half-writ');
  await waitFor(async () => {
    const { openEntry } = require('@/services/diary/entry');
    const { entry } = await openEntry(app.context(), post.id);
    expect(entry.drafts).toHaveLength(1);
    expect(entry.post.author.avatarUrl).toMatch(/^file:/);
  });

  goOffline();
  await app.relaunch(`tuckbird://diary/${post.id}`);
  await screen.findByText('Bring the wide lens');
  expect((await shownPhoto()).equals(photo)).toBe(true);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('And a half-writ');
});

test('Case (Images): photos still show after the document folder moves', async () => {
  const { app, post } = await openEntry();
  const photo = await photos.small();
  choosePhotos(photo);
  await press('Take photo');
  await shownPhoto();
  expect(Paths.cache.list()).toEqual([]);

  goOffline();
  await moveDocuments();
  await app.relaunch(`tuckbird://diary/${post.id}`);
  expect((await shownPhoto()).equals(photo)).toBe(true);
});

test('a denied camera offers the system settings, and a full disk is named', async () => {
  await openEntry();
  cameraPermission.answer = 'denied';
  await press('Take photo');
  await press('Open settings');
  expect(mockOpenSettings).toHaveBeenCalled();

  choosePhotos(await photos.small());
  setDiskFull(true);
  await press('Add photo');
  await screen.findByText(/out of storage/);
  expect(screen.queryByTestId('annotation')).toBeNull();
});

test('unarchiving asks first only when there is a note to lose', async () => {
  await openEntry();
  await press('Open discussion');
  await press('Unarchive');
  await screen.findByText('Removed from your diary');
  await press('Undo');
  await press('Back');
  await press('Add note');
  await type('Note', 'Mine');
  await press('Save');
  await screen.findByTestId('annotation');

  await press('Open discussion');
  await press('Unarchive');
  await screen.findByText('Delete this entry?');
  await press('Delete entry');
  await press('Back');
  await screen.findByText('Not in your diary');
});

test('after a bulk write, old entries come back on their day and search catches up by itself', async () => {
  const app = await renderApp();
  await app.signIn();
  goOffline();
  await press('Diary', 'tab');
  await type('Search diary', 'needle');

  const { putEntries } = require('@/db/diary/write');
  const { newEntry } = require('@/services/diary/newEntry');
  const context = app.context();
  const then = new Date();
  then.setFullYear(then.getFullYear() - 4);
  const rows = ['A needle', ...Array(700).fill('Hay')].map((text) =>
    newEntry(context, makePost({ text }), 'kept'),
  );
  rows[0].archivedAt = then.getTime();
  await context.db.write((tx) => putEntries(tx, rows));
  expect(await screen.findByTestId('highlight')).toHaveTextContent('needle');
  expect(screen.queryByText(/still reading/)).toBeNull();

  await press('Clear');
  await press('On this day');
  await screen.findByRole('heading', { name: new RegExp(String(then.getFullYear())) });
  expect(within(screen.getByTestId('listed-post')).getByText('A needle')).toBeVisible();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { goOffline, goOnline, renderApp } from '../support/native';
import { makePost } from '../support/posts';

const PHOTO = [0xff, 0xd8, 0, 0x80];

/** Keeps a post with a photo, while offline. */
async function keepOffline(app) {
  await app.signIn();
  goOffline();
  const post = makePost();
  await require('@/services/diary/archive').archivePost(app.context(), { post, holdMs: 0 });
  const photo = { postId: post.id, bytes: Uint8Array.from(PHOTO) };
  await require('@/services/diary/annotations').savePhoto(app.context(), photo);
}

const uploadsTo = ({ store }) => store.selectFrom('sync_images').select(['key', 'size']).execute();

test('changes wait through a relaunch, show in Settings, and go on reconnecting', async () => {
  const app = await renderApp();
  await keepOffline(app);
  await app.relaunch('tuckbird://settings');
  fireEvent.press(await screen.findByRole('button', { name: 'Sync now' }));
  expect(await screen.findByText(/You're offline\s2 changes waiting/)).toBeOnTheScreen();

  goOnline();
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(await uploadsTo(app.backend)).toMatchObject([{ size: PHOTO.length }]);
});

test('a background run uploads a photo from the document folder, and downloads one into it', async () => {
  const app = await renderApp();
  await keepOffline(app);
  await Promise.all([app.runInBackground(), goOnline()]);
  const [{ key }] = await uploadsTo(app.backend);

  goOffline();
  await app.relaunch();
  await app.context().images.remove(key);
  await app.context().db.write((tx) => require('@/db/sync/images').markVanished(tx, [key]));
  await Promise.all([app.runInBackground(), goOnline()]);

  goOffline();
  await app.relaunch();
  expect([...(await app.context().images.read(key))]).toEqual(PHOTO);
});

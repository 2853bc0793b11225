import { screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { press, renderApp } from '../support/native';
import { chooseFile } from '../support/native/fakes/documentPicker';
import { sharedFiles } from '../support/native/fakes/sharing';
import { archivedLike, archivedTweet, pack, unpack, xArchive } from '../support/zips';

// A phone has Expo's streams and no compression of its own, where Node has both built in.
require('expo/virtual/streams');
delete globalThis.CompressionStream;
delete globalThis.DecompressionStream;

const PHOTO = Uint8Array.from({ length: 200_000 }, (_, index) => (index * index) % 251);

test('an X archive comes in through the picker, and an export goes out through the share sheet and back', async () => {
  const app = await renderApp();
  await app.signIn();
  await app.relaunch('tuckbird://settings/transfer');
  const pier = archivedTweet('🌊 pier', { photo: `${app.network.url}/media/pier.jpg` });
  const likes = Array.from({ length: 500 }, (_, index) =>
    archivedLike(String(index + 1), '東京 '.repeat(60)),
  );
  chooseFile(
    pack(
      xArchive({
        tweets: [pier],
        likes,
        [`data/tweets_media/${pier.tweet.id_str}-pier.jpg`]: PHOTO,
      }),
    ),
  );
  await press('Import an X archive');
  await press('Posts and likes');
  await screen.findByText('Import finished');
  expect(screen.getByText('501 posts')).toBeOnTheScreen();
  await press('Done');

  await press('Export diary');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  const [{ name, mimeType, bytes }] = sharedFiles;
  expect(`${name} ${mimeType}`).toMatch(/^tuckbird-diary-[\d-]+\.zip application\/zip$/);
  expect(unpack(bytes)['pages/0003.html']).toContain('🌊 pier');

  await require('@/runtime').accounts.signOut();
  await app.signIn('selfServe');
  await app.relaunch('tuckbird://settings/transfer');
  chooseFile(bytes.slice(0, -100));
  await press('Restore');
  await screen.findByText(/This ZIP is cut off/);
  await press('Done');
  chooseFile(bytes);
  await press('Restore');
  await screen.findByText('Restore finished');
  expect(screen.getByText('501 posts')).toBeOnTheScreen();

  const { db, images } = app.context();
  const { pictures } = await db.read((reader) =>
    require('@/db/diary/read').findEntry(reader, pier.tweet.id_str),
  );
  expect((await images.read(pictures[0].key)).join()).toBe(PHOTO.join());
  // Neither the picker's copies nor the first account's export are left behind.
  await waitFor(() => expect(Paths.cache.list()).toEqual([]));
});

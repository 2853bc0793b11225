import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { renderApp } from '../support/native';
import { chooseFile } from '../support/native/fakes/documentPicker';
import { makeAuthor, makePhoto, makePost } from '../support/posts';
import { archivedTweet, listFile, pack, xArchive } from '../support/zips';

// Images and the player are fakes here: they keep their source, and load nothing.
const STRANGER = 'https://stranger.example';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

/** The address of every picture and video on the screen. */
const sources = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ props }) => props.source ?? props.player?.source ?? [])
    .map((source) => source.uri ?? source)
    .filter((source) => typeof source === 'string');

async function expectNothingForeign(text) {
  await screen.findAllByText(text);
  expect(sources().filter((source) => source.includes(STRANGER))).toEqual([]);
}

async function visitEveryScreen(app, id, text) {
  for (const path of ['diary', `post/${id}`, `compose?replyTo=${id}`, `diary/${id}`]) {
    await app.relaunch(`tuckbird://${path}`);
    await expectNothingForeign(text);
  }
}

async function openTransfer() {
  const app = await renderApp();
  await app.signIn();
  await app.relaunch('tuckbird://settings/transfer');
  return app;
}

test('a restored post shows the export’s own copies, and loads nothing from the hosts that it names', async () => {
  const app = await openTransfer();
  const author = { ...makeAuthor(), avatarUrl: `${STRANGER}/face.jpg` };
  const clip = { ...makePhoto(`${STRANGER}/still.jpg`), kind: 'video', videoUrl: `${STRANGER}/v` };
  const copied = makePhoto(`${STRANGER}/copied.jpg`);
  const genuine = makePhoto(`${app.network.url}/gone.jpg`);
  const quoted = makePost({ author, media: [makePhoto(`${STRANGER}/quoted.jpg`)] });
  const media = [clip, copied, genuine];
  const post = makePost({ text: 'Low tide', author, media, quoted, quotedId: quoted.id });
  const pictures = [{ url: copied.url, size: 'full', key: 'copy', file: 'images/copy.jpg' }];
  const times = { archivedAt: 1, keptAt: 1, updatedAt: 1 };
  chooseFile(
    pack({
      'data/tuckbird.json': JSON.stringify({
        format: 'tuckbird-diary',
        version: 1,
        entryFiles: ['entries-0001.json'],
        collections: [],
      }),
      'data/entries-0001.json': JSON.stringify([
        { post, pictures, ...times, notes: [], collections: [] },
      ]),
      'images/copy.jpg': Uint8Array.of(1, 2, 3),
    }),
  );
  await press('Restore');
  await screen.findByText('Restore finished');

  await visitEveryScreen(app, post.id, 'Low tide');
  await waitFor(() =>
    expect(sources()).toEqual(
      expect.arrayContaining([expect.stringMatching(/^file:.*copy/), genuine.url]),
    ),
  );
  const pictured = within(screen.getAllByTestId('post-media').at(-1));
  fireEvent.press(pictured.getAllByRole('button')[0]);
  await expectNothingForeign(/can't be played/);

  const { findEntry } = require('@/db/diary/read');
  const entry = await app.context().db.read((reader) => findEntry(reader, post.id));
  expect(entry.postSnapshot).toEqual(post);
});

test('an imported X archive loads nothing from the hosts that it names', async () => {
  const app = await openTransfer();
  const own = archivedTweet('High tide', { photo: `${STRANGER}/media/pier.jpg` });
  const profile = listFile('profile', [{ profile: { avatarMediaUrl: `${STRANGER}/face.jpg` } }]);
  chooseFile(pack(xArchive({ tweets: [own], 'data/profile.js': profile })));
  await press('Import an X archive');
  await press('Posts and likes');
  await screen.findByText('Import finished');

  await visitEveryScreen(app, own.tweet.id_str, 'High tide');
});

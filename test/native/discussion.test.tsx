import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Share } from 'react-native';
import { goOffline, renderApp } from '../support/native';

const press = async (name, area = screen) =>
  fireEvent.press(await area.findByRole('button', { name }));
const opened = async () => within(await screen.findByTestId('opened-post'));

test('a discussion is read again offline, and shared through the system', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const app = await renderApp();
  const stranger = app.network.addUser({ handle: 'ben', followed: false });
  const post = app.network.addPost({ author: 'ada', text: 'Stoneware, always' });
  app.network.addPost({ author: stranger, text: 'Not porcelain?', replyTo: post });
  await app.signIn();
  fireEvent.press(await screen.findByText('Stoneware, always'));
  await screen.findByText(/Not porcelain/);

  goOffline();
  await app.relaunch(`tuckbird://post/${post.id}`);
  expect(await screen.findByText(/Not porcelain/)).toBeOnTheScreen();
  await press('Post options', await opened());
  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: `${app.network.url}/ada/status/${post.id}` });
});

test('the viewer pages through pictures with their descriptions, and plays a video', async () => {
  const app = await renderApp();
  app.network.addPost({ photos: [{ alt: 'A pier' }, { alt: 'A gull' }] });
  app.network.addPost({ video: true });
  await app.signIn();
  await press('A pier');
  expect(await screen.findByText('A pier')).toBeOnTheScreen();
  await press('Next');
  expect(await screen.findByText('A gull')).toBeOnTheScreen();
  await press('Close');

  await waitFor(() => expect(screen.queryByText('2 of 2')).toBeNull());
  fireEvent.press(within(screen.getAllByTestId('post-media')[0]).getByRole('button'));
  await waitFor(() =>
    expect(screen.UNSAFE_getByType('VideoView').props.player).toMatchObject({
      source: expect.stringMatching(/\.mp4/),
      playing: true,
    }),
  );
});

test('Acceptance 11: a pause holds through a relaunch and a background run', async () => {
  const app = await renderApp();
  app.network.addPost({ text: 'Before the limit' });
  await app.signIn();
  await screen.findByText('Before the limit');
  const lift = app.network.fail('home', { status: 429, resetAt: Date.now() + 600_000 });
  await waitFor(async () => {
    await press('Refresh');
    screen.getByText(/^Feed paused until \d\d:\d\d/);
  });

  lift();
  app.network.clearCalls();
  await app.runInBackground();
  await app.relaunch('tuckbird://search?query=limit');
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByText(/^Feed paused until/)).toBeOnTheScreen();
  expect(app.network.calls()).toEqual([]);
});

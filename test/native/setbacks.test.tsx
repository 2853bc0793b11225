import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { goOffline, goOnline, renderApp } from '../support/native';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

async function openTimeline() {
  const app = await renderApp();
  app.network.addPost({ text: 'The kiln is warm' });
  await app.signIn();
  await screen.findByText('The kiln is warm');
  return app;
}

test('when the app cannot catch up on opening, the saved posts say so', async () => {
  const app = await openTimeline();
  const lift = app.network.fail('home', { status: 503 });
  await app.relaunch();
  await screen.findByText(/Showing saved posts. X is having trouble/);

  lift();
  await press('button', 'Retry');
  await waitFor(() => expect(screen.queryByText(/Showing saved posts/)).not.toBeOnTheScreen());
});

test('a screen reader hears that a post is queued, and later that it was sent', async () => {
  await openTimeline();
  const heard = (text) =>
    waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(text),
    );
  goOffline();
  await press('button', 'Compose');
  fireEvent.changeText(await screen.findByLabelText('Post text'), 'Firing tonight');
  await press('button', 'Post');
  await heard("You're offline. It will be sent when you reconnect.");
  goOnline();
  await heard('Your waiting post was sent');
});

test('a screen that crashes leaves the others working, and can be tried again', async () => {
  await openTimeline();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const chips = jest.spyOn(require('@/components/diary/FilterChips'), 'FilterChips');
  chips.mockImplementation(() => {
    throw new Error('A bad row');
  });
  await press('tab', 'Diary');
  await screen.findByText('This screen stopped');
  await press('tab', 'Collections');
  await screen.findByText('No collections yet');

  chips.mockRestore();
  await press('tab', 'Diary');
  await press('button', 'Try again');
  expect(await screen.findByText('Nothing kept yet')).toBeOnTheScreen();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MINUTE } from '@/lib/time';
import { renderApp } from '../support/native';
import { changeAppState } from '../support/native/fakes/appState';
import { screenLock } from '../support/native/fakes/localAuthentication';
import { privacy } from '../support/native/fakes/screenCapture';

const LOCKED = 'Tuckbird is locked';
const setting = (checked) => screen.findByRole('switch', { name: 'App lock', checked });
const isHiddenInSwitcher = () =>
  Platform.OS === 'ios' ? privacy.blursInSwitcher : privacy.blocksCapture;

async function leaveFor(ms) {
  await act(async () => changeAppState('background'));
  expect(screen.queryByRole('switch', { name: 'App lock' })).toBeNull();
  await act(async () => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + ms);
    changeAppState('active');
    clock.mockRestore();
  });
}

test('the app lock keeps out all but the owner, at launch and after time away', async () => {
  const app = await renderApp();
  await app.signIn();
  await app.relaunch('tuckbird://settings');

  screenLock.enrolled = false;
  fireEvent.press(await setting(false));
  await screen.findByText(/Set a passcode/);
  screenLock.enrolled = true;
  fireEvent.press(await setting(false));
  await setting(true);
  await waitFor(() => expect(isHiddenInSwitcher()).toBe(true));

  Object.assign(screenLock, { passes: false, prompts: 0 });
  await leaveFor(0);
  await setting(true);
  expect(screenLock.prompts).toBe(0);

  await leaveFor(MINUTE);
  await leaveFor(0);
  expect(screenLock.prompts).toBe(1);
  expect(screen.getByText(LOCKED)).toBeVisible();

  await app.relaunch('tuckbird://settings');
  await screen.findByText(LOCKED);
  await waitFor(() => expect(screenLock.prompts).toBe(2));
  screenLock.passes = true;
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  fireEvent.press(await setting(true));
  await setting(false);
  await waitFor(() => expect(isHiddenInSwitcher()).toBe(false));
});

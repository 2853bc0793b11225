import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { renderApp } from '../support/native';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

async function openAppearance() {
  await press('button', 'Settings');
  await press('button', 'Appearance');
}

test("the look outlasts a relaunch, and the system's own controls follow its theme", async () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  const choices = ['Dark', 'Rose', 'Largest'];
  const app = await renderApp();
  await app.signIn();
  await openAppearance();
  for (const name of choices) await press('radio', name);
  expect(setScheme).toHaveBeenLastCalledWith('dark');
  const storage = require('@react-native-async-storage/async-storage');
  await waitFor(async () => expect(await storage.getItem('persist:device')).toContain('largest'));

  await app.relaunch();
  await openAppearance();
  for (const name of choices) expect(await screen.findByRole('radio', { name })).toBeChecked();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { press, renderApp } from '../support/native';

const onAndroid = Platform.OS === 'android' ? test : test.skip;
const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress', {}));

onAndroid('Back closes a sheet, a screen and a tab in turn, and only then the app', async () => {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await (await renderApp()).signIn();
  await press('Collections', 'tab');
  await press('New collection');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Glazes');

  pressBack();
  await screen.findByText('Discard changes?');
  // Android gives the button to an open modal, and not to the app's listeners.
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await waitFor(() => expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen());
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Glazes');

  pressBack();
  await press('Discard');
  await screen.findByRole('tab', { name: 'Collections', selected: true });

  pressBack();
  await screen.findByRole('tab', { name: 'Timeline', selected: true });
  expect(exit).not.toHaveBeenCalled();
  pressBack();
  expect(exit).toHaveBeenCalledTimes(1);
});

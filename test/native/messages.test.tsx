import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/native';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('an unread conversation is read and answered', async () => {
  const app = await renderApp();
  app.network.addMessage({ from: 'ben', text: 'Friday?' });
  await app.signIn();
  await press('tab', 'Messages');
  await press('button', /1 unread.*Friday\?/);
  fireEvent.changeText(await screen.findByLabelText('Message text'), 'Count me in');
  await press('button', 'Send');
  await waitFor(() => expect(screen.getAllByTestId('message')).toHaveLength(2));
  expect(app.network.messages().at(-1).text).toBe('Count me in');

  await press('button', 'Back');
  expect(await screen.findByText('You: Count me in')).toBeOnTheScreen();
  expect(screen.queryByText('1 unread')).toBeNull();
});

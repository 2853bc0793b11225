import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { goOffline, goOnline, renderApp } from '../support/native';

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

test("a message's photo says why it is missing, is asked for again on reconnecting, and shows from the device", async () => {
  const app = await renderApp();
  app.network.addMessage({ from: 'ben', text: 'The view', photo: { alt: 'A harbour' } });
  app.network.fail('messagePhoto', { status: 503, times: 1 });
  await app.signIn();
  await press('tab', 'Messages');
  await screen.findByText('The view');
  goOffline();
  await press('button', /The view/);
  await screen.findByText("This photo didn't load. You're offline");
  goOnline();
  await screen.findByText(/This photo didn't load. X is having trouble/);
  await press('button', 'Retry');
  const photo = await screen.findByRole('button', { name: 'A harbour' });
  expect(photo.find(({ props }) => props.uri).props.uri).toMatch(/^file:.*-messages\//);
});

test('someone is picked by name, and gets the message even after their handle changed hands', async () => {
  const app = await renderApp();
  const odile = app.network.addUser({ handle: 'clay_77', name: 'Odile Mensah' });
  app.network.addPost({ author: odile, text: 'The kiln is warm' });
  await app.signIn();
  await screen.findByText('The kiln is warm');
  odile.handle = 'odile';
  app.network.addUser({ handle: 'clay_77' });

  await press('tab', 'Messages');
  await press('button', 'New message');
  fireEvent.changeText(await screen.findByLabelText('Handle'), 'mens');
  await press('button', '@clay_77');
  fireEvent.changeText(await screen.findByLabelText('Message text'), 'Hello');
  await press('button', 'Send');
  await waitFor(() => expect(app.network.messages()[0]?.conversationId).toContain(odile.id));
});

import { screen } from '@testing-library/react-native';
import { goOffline, renderApp } from '../support/native';

test('a signed-in phone relaunches offline into its cached timeline', async () => {
  const app = await renderApp();
  app.network.addPost({ author: 'ada', text: 'The kiln is cooling' });
  await app.signIn();
  expect(await screen.findByText('The kiln is cooling')).toBeOnTheScreen();
  const { db } = app.context();

  goOffline();
  await app.relaunch();

  expect(await screen.findByText('The kiln is cooling')).toBeOnTheScreen();
  expect(app.context().db).not.toBe(db);
});

test('the next test starts on a new phone', async () => {
  await renderApp();
  expect(await screen.findByRole('button', { name: 'Connect account' })).toBeOnTheScreen();
});

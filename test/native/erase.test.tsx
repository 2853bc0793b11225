import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../support/native';
import { makePost } from '../support/posts';

test('Erase account asks first, empties the server, and leaves the diary open on the phone', async () => {
  const app = await renderApp();
  const onServer = () => app.backend.store.selectFrom('accounts').select('id').execute();
  await app.signIn();
  const post = makePost({ text: 'Low tide' });
  await require('@/services/diary/archive').archivePost(app.context(), { post, holdMs: 0 });
  await app.relaunch('tuckbird://settings');

  await press('Erase account');
  await screen.findByText(/Each device keeps its copy/);
  expect(await onServer()).toHaveLength(1);
  await press('Erase account');
  await screen.findByText(/Your account is erased from the server/);
  expect(await onServer()).toHaveLength(0);

  await app.relaunch();
  await press('Open diary');
  expect(await screen.findByText('Low tide')).toBeOnTheScreen();
});

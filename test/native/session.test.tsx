import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../support/native';
import { changeAppState } from '../support/native/fakes/appState';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, keychain } from '../support/native/fakes/secureStore';
import { browser } from '../support/native/fakes/webBrowser';

const status = () => require('@/runtime').accounts.state.get().status;

async function signedInApp() {
  const app = await renderApp();
  app.network.addPost({ author: 'ada', text: 'The kiln is warm' });
  await app.signIn();
  await screen.findByText('The kiln is warm');
  return app;
}

test('closing the browser, or an answer to another request, does not sign in; Retry does', async () => {
  const { network } = await renderApp();
  await press('Connect account');
  await screen.findByText("Sign-in didn't complete");

  browser.answerSignIn = async (url) => (await network.authorize(url)).replace('state=', 'state=x');
  await require('@/runtime').accounts.signIn();
  expect([status(), network.calls('token').length]).toEqual(['signedOut', 0]);

  browser.answerSignIn = (url) => network.authorize(url);
  await press('Retry');
  await screen.findByRole('tab', { name: 'Diary' });
});

test('tokens go to the secure store, are renewed after a 401, and leave with Sign out', async () => {
  const app = await signedInApp();
  const stored = () => JSON.parse(keychain.items.get('account').value);
  const before = stored();

  app.network.expireTokens();
  await app.relaunch('tuckbird://settings');
  await app.context().session.callNetwork('/2/users/me');
  expect(stored().accessToken).not.toBe(before.accessToken);
  expect(stored().sessionToken).not.toBe(before.sessionToken);

  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await screen.findByRole('button', { name: 'Connect account' });
  await waitFor(() => expect([...keychain.items.keys()]).toEqual(['deviceId']));
});

test('a lost session returns to Welcome, which opens the diary and signs in again', async () => {
  const app = await signedInApp();
  app.network.revokeTokens();
  await app.relaunch();
  await press('Open diary');
  await screen.findByText('Swipe right on any post to keep it here.');

  await press('Sign in');
  await app.signIn();
  await screen.findByText('The kiln is warm');
});

test('Case (Session): a background run on a locked phone is skipped, with no sign-out', async () => {
  const app = await signedInApp();
  for (const { options } of keychain.items.values()) {
    expect(options.keychainAccessible).toBe(AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  }

  keychain.locked = true;
  const { id } = app.network.addPost({
    author: 'ada',
    text: 'Posted overnight',
    visibleAt: Infinity,
  });
  const run = app.runInBackground();
  app.network.revealPost(id);
  await run;
  expect(status()).toBe('failed');

  keychain.locked = false;
  changeAppState('active');
  await waitFor(() => expect(status()).toBe('signedIn'));
  const { findPost } = require('@/db/posts');
  expect(await app.context().db.read((reader) => findPost(reader, id))).toBeNull();
});

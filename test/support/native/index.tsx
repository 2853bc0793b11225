import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { forgetAppModules, killApp } from './appProcess';
import { changeAppState } from './fakes/appState';
import { runTasks } from './fakes/backgroundTask';
import { radio } from './fakes/network';
import { browser } from './fakes/webBrowser';

let servers;
let view;

function quit() {
  view?.unmount();
  view = undefined;
  killApp();
  forgetAppModules();
}

afterEach(async () => {
  quit();
  await servers?.close();
  servers = undefined;
});

/** Starts the app's process, as `index.ts` does. */
async function launch(url = null) {
  changeAppState('active');
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  // Real servers and a real database answer when they are ready, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  require('@/background');
  const { accounts, store, ready } = require('@/runtime');
  const { App } = require('@/app/App');
  view = render(<App accounts={accounts} store={store} ready={ready} />);
  await ready;
}

/**
 * Launches the whole app on a new phone, against a real backend and a stand-in network. It takes
 * their options as `{ network, backend }`.
 */
export async function renderApp(options) {
  servers = await host.startServers(options);
  const { network, backend } = servers;
  process.env.EXPO_PUBLIC_SERVER_URL = backend.url;
  const account = () => require('@/runtime').accounts.state.get();
  await launch();

  return {
    network,
    backend,
    /** The open account, for calling a service or reading the database. */
    context: () => account().context,

    async signIn(login = 'full') {
      browser.answerSignIn = (url) => network.authorize(url, network.logins[login].handle);
      fireEvent.press(await screen.findByRole('button', { name: 'Connect account' }));
      await waitFor(() => expect(account().status).toBe('signedIn'));
    },

    /** Ends the app's process and starts another, at a link if one is given. Storage is kept. */
    async relaunch(url) {
      quit();
      await launch(url);
    },

    /** Ends the app's process and starts one with no screen, which runs the registered tasks. */
    runInBackground() {
      quit();
      changeAppState('background');
      require('@/background');
      return runTasks();
    },
  };
}

/** Of several with one name, it presses the last, which is the one in an open sheet. */
export const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

export const goOffline = () => radio.turn(false);
export const goOnline = () => radio.turn(true);

/** Drags the card of the post with this id past the threshold, and lets go. */
export async function swipe(postId, direction) {
  const translationX = direction === 'right' ? 200 : -200;
  const gesture = await waitFor(() => getByGestureTestId(postId));
  await act(async () => {
    fireGestureHandler(gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX },
    ]);
  });
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { createObservable } from '@/lib/observable';
import { send } from '@/services/session/send';
import { goOffline, renderApp } from '../support/native';
import { changeAppState } from '../support/native/fakes/appState';
import { radio } from '../support/native/fakes/network';
import { keychain } from '../support/native/fakes/secureStore';
import { browser } from '../support/native/fakes/webBrowser';

describe("a reply through Expo's fetch", () => {
  const link = { online: createObservable(true), fetch: (url, init) => fetch(url, init) };
  let server;
  afterEach(() => {
    server.closeAllConnections();
    server.close();
  });

  /** Asks for a photo of four bytes. The server sends two, and then does as `finish` says. */
  async function download(finish, timeoutMs) {
    server = host.require('node:http').createServer((_, reply) => {
      reply.writeHead(200, { 'content-type': 'application/octet-stream', 'content-length': 4 });
      reply.write('ab', () => setTimeout(() => finish(reply), 50));
    });
    await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
    return send(link, `http://127.0.0.1:${server.address().port}`, { timeoutMs });
  }

  test('arrives whole', async () => {
    const reply = await download((rest) => rest.end('cd'));
    expect(String.fromCharCode(...new Uint8Array(await reply.arrayBuffer()))).toBe('abcd');
  });

  test('fails when the connection drops halfway', async () => {
    await expect(download((rest) => rest.destroy())).rejects.toThrow('unreachable');
  });

  test('times out when it stalls halfway', async () => {
    await expect(download(() => {}, 300)).rejects.toThrow('timeout');
  });
});

test('signing in works although Android cut the app off while the browser was open', async () => {
  const { network } = await renderApp();
  browser.answerSignIn = async (url) => {
    changeAppState('background');
    goOffline();
    const callback = await network.authorize(url);
    radio.on = true;
    return callback;
  };
  const { accounts } = require('@/runtime');
  await accounts.signIn();
  expect(accounts.state.get().status).toBe('signedIn');
});

test('Acceptance 1: a reinstall starts at Welcome, although iOS keeps the keychain', async () => {
  const app = await renderApp();
  await app.signIn();
  await AsyncStorage.clear();
  await app.relaunch();
  expect(await screen.findByRole('button', { name: 'Connect account' })).toBeOnTheScreen();
  expect(keychain.items.has('account')).toBe(false);
});

test.each(['signOut', 'deleteLocalData'])(
  '%s leaves no picture or export in a cache',
  async (leave) => {
    const cleared = ['clearDiskCache', 'clearMemoryCache'].map((name) =>
      jest.spyOn(Image, name).mockClear().mockResolvedValue(true),
    );
    const app = await renderApp();
    await app.signIn();
    const left = ['ImagePicker', 'export'].map((folder) => new File(Paths.cache, folder, 'file'));
    left.forEach((file) => file.create({ intermediates: true }));
    await require('@/runtime').accounts[leave]();
    expect(left.map((file) => file.exists)).toEqual([false, false]);
    cleared.forEach((clear) => expect(clear).toHaveBeenCalledTimes(1));
  },
);

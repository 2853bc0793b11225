import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { AbortController, AbortSignal } from 'abort-controller';
import { installAbortSignalPatch } from 'expo/src/winter/AbortSignal';
import { readdirSync } from 'node:fs';

// The mocks that these libraries ship.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: require('./fakes/fetch'),
}));
jest.mock('expo-background-task', () => require('./fakes/backgroundTask'));
jest.mock('expo-clipboard', () => require('./fakes/clipboard'));
jest.mock('expo-constants', () => require('./fakes/constants'));
jest.mock('expo-crypto', () => require('./fakes/crypto'));
jest.mock('expo-document-picker', () => require('./fakes/documentPicker'));
jest.mock('expo-image-manipulator', () => require('./fakes/imageManipulator'));
jest.mock('expo-image-picker', () => require('./fakes/imagePicker'));
jest.mock('expo-local-authentication', () => require('./fakes/localAuthentication'));
jest.mock('expo-location', () => require('./fakes/location'));
jest.mock('expo-network', () => require('./fakes/network'));
jest.mock('expo-notifications', () => require('./fakes/notifications'));
jest.mock('expo-screen-capture', () => require('./fakes/screenCapture'));
jest.mock('expo-secure-store', () => require('./fakes/secureStore'));
jest.mock('expo-sharing', () => require('./fakes/sharing'));
jest.mock('expo-sqlite', () => require('./fakes/sqlite'));
jest.mock('expo-task-manager', () => require('./fakes/taskManager'));
jest.mock('expo-video', () => require('./fakes/video'));
jest.mock('expo-web-browser', () => require('./fakes/webBrowser'));

// A phone's signals are React Native's polyfill, which has less than Node's.
Object.assign(globalThis, { AbortController, AbortSignal: installAbortSignalPatch(AbortSignal) });

// Each fake resets itself in a hook, and hooks cannot be added once a test is running.
for (const fake of readdirSync(`${__dirname}/fakes`)) require(`./fakes/${fake}`);
beforeEach(() => AsyncStorage.clear());

configure({ asyncUtilTimeout: 20_000 });

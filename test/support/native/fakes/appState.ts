import { AppState } from 'react-native';
import { systemEvent } from '../appProcess';

const changes = systemEvent();

// The preset's mock is made anew at each relaunch, which would leave the new app deaf to this one.
const pinned = { __esModule: true, default: AppState };
jest.doMock('react-native/Libraries/AppState/AppState', () => pinned);

AppState.addEventListener = (type, listener) =>
  changes.addListener((state) => type === 'change' && listener(state));
beforeEach(() => void (AppState.currentState = 'active'));

export function changeAppState(state) {
  AppState.currentState = state;
  changes.emit(state);
}

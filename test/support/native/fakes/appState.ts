import { AppState } from 'react-native';
import { systemEvent } from '../appProcess';

const changes = systemEvent();

AppState.addEventListener = (type, listener) =>
  changes.addListener((state) => type === 'change' && listener(state));
beforeEach(() => void (AppState.currentState = 'active'));

export function changeAppState(state) {
  AppState.currentState = state;
  changes.emit(state);
}

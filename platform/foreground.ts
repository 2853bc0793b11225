import { AppState } from 'react-native';
import { createObservable, type Observable } from '@/lib/observable';

// iOS reports `inactive` behind a system prompt, when the app is still on screen.
const state = createObservable(AppState.currentState !== 'background');
AppState.addEventListener('change', (next) => state.set(next !== 'background'));

export const foreground: Observable<boolean> = state;

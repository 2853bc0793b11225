import { AppState } from 'react-native';
import { createObservable, type Observable } from '@/lib/observable';

// iOS reports `inactive` behind a system prompt, when the app is still on screen.
const isShown = (status: string) => status === 'active' || status === 'inactive';

const state = createObservable(isShown(AppState.currentState));
AppState.addEventListener('change', (next) => state.set(isShown(next)));

export const foreground: Observable<boolean> = state;
